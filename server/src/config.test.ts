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
  ['PHOTON_URL', 'photon.example'],
  ['OVERPASS_URL', 'ftp://overpass.example'],
  ['NEWS_FEED_URLS', 'https://a.example/feed, b.example'],
])('a bad %s is named', (name, value) => {
  expect(() => readConfig({ ...REQUIRED, [name]: value })).toThrow(name);
});

test('news feeds are listed with commas', () => {
  const NEWS_FEED_URLS = ' https://a.example/feed , https://b.example/feed,';

  expect(readConfig({ ...REQUIRED, NEWS_FEED_URLS }).newsFeedUrls).toEqual([
    'https://a.example/feed',
    'https://b.example/feed',
  ]);
});

test('the error does not repeat a password', () => {
  expect(() => readConfig({ ...REQUIRED, DATABASE_URL: 'mysql://me:hunter2@db' })).toThrow(
    /^(?!.*hunter2)/s,
  );
});
