import { screen } from '@testing-library/react-native';

import { someTurbines } from '../fixtures/turbine';
import { minutesLater } from '../fixtures/weather';
import { aPhone } from '../phone/TestPhone';
import { search } from '../phone/user';

/**
 * Returns a phone that downloaded 3 turbines `days` ago, while the server now has `serverCount`.
 */
async function anOutdatedPhone({ days, serverCount }: { days: number; serverCount: number }) {
  const phone = await aPhone(someTurbines(3));
  phone.server.publish(someTurbines(serverCount));
  jest.setSystemTime(minutesLater(days * 24 * 60));

  return phone;
}

test('within a week no request goes to the server', async () => {
  const phone = await anOutdatedPhone({ days: 6, serverCount: 8 });

  await phone.openApp();

  expect(phone.server.requests).toEqual([]);
});

test('after a week new turbines arrive', async () => {
  const phone = await anOutdatedPhone({ days: 8, serverCount: 8 });

  await phone.openApp();
  await search('nordfeld');

  expect(screen.getByText('8 turbines')).toBeVisible();
});

test('after a week removed turbines are gone', async () => {
  const phone = await anOutdatedPhone({ days: 8, serverCount: 2 });

  await phone.openApp();
  await search('nordfeld');

  expect(screen.getByText('2 turbines')).toBeVisible();
});

test('the directory works in the middle of a refresh', async () => {
  const phone = await anOutdatedPhone({ days: 8, serverCount: 8 });
  phone.server.responsesLeft = 2;

  await phone.openApp();
  await search('nordfeld');

  expect(screen.getByText('3 turbines')).toBeVisible();
});

test('the next start finishes a refresh that was cut short', async () => {
  const phone = await anOutdatedPhone({ days: 8, serverCount: 8 });
  phone.server.responsesLeft = 2;
  await phone.openApp();

  phone.server.responsesLeft = Infinity;
  await phone.restartApp();
  await search('nordfeld');

  expect(screen.getByText('8 turbines')).toBeVisible();
});
