import { expect, test } from 'vitest';

import { readConfig } from './config.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.example/turmlog',
  OPEN_METEO_URL: 'https://weather.example',
};

test('the database and the weather address are all that is needed', () => {
  expect(readConfig(REQUIRED)).toMatchObject({ port: 3000, scheduledImports: true });
});

test.each([
  ['DATABASE_URL', undefined],
  ['OPEN_METEO_URL', ''],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'everyone'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['SCHEDULED_IMPORTS', 'maybe'],
])('a bad %s is named', (name, value) => {
  expect(() => readConfig({ ...REQUIRED, [name]: value })).toThrow(name);
});

test('the error does not repeat a password', () => {
  expect(() => readConfig({ ...REQUIRED, DATABASE_URL: 'mysql://me:hunter2@db' })).toThrow(
    /^(?!.*hunter2)/s,
  );
});
