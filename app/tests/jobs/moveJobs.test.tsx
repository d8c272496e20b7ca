import { screen } from '@testing-library/react-native';

import { texts } from '../../src/i18n/texts';
import { PLANNED_VESTAS } from '../fixtures/turbine';
import type { TestPhone } from '../phone/TestPhone';
import { tap, type } from '../phone/user';
import { aPhoneWithJob, failWrites, openJob, storeWork } from '../phone/work';

const MOVE_TODAY = 'Move: Today · Windpark Nordfeld';

async function aPhoneWithFarmDay(): Promise<TestPhone> {
  const phone = await aPhoneWithJob();
  await storeWork(phone, { job: { id: 'lift', title: 'Lift', activity: 'crane', liftLimitMs: 6 } });
  await storeWork(phone, { job: { id: 'far', title: 'Elsewhere', turbine: PLANNED_VESTAS } });

  return phone;
}

async function openMove(phone: TestPhone): Promise<void> {
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap(MOVE_TODAY);
}

test('two taps move a farm’s day, and no other farm’s jobs', async () => {
  await openMove(await aPhoneWithFarmDay());

  await tap(/^Tomorrow/);

  expect(screen.getByText('Tomorrow · Windpark Nordfeld')).toBeVisible();
  expect(screen.getByText(/^2 jobs moved to Fri/)).toBeVisible();
});

test('Undo brings the jobs back', async () => {
  await openMove(await aPhoneWithFarmDay());
  await tap(/^Tomorrow/);

  await tap('Undo');

  expect(screen.getByText('Today · Windpark Nordfeld')).toBeVisible();
  expect(screen.queryByText(/^Tomorrow/)).toBeNull();
});

test('a day has no window if one of the jobs has none', async () => {
  const phone = await aPhoneWithFarmDay();
  phone.server.weather = { always: { gustHubMs: 7 } };

  await openMove(phone);

  expect(screen.getByRole('button', { name: /^Tomorrow/ })).toHaveTextContent(/No window/);
});

test('a locked day shows no window', async () => {
  const phone = await aPhoneWithJob();
  phone.billing.setStatus('expired');

  await openMove(phone);

  expect(screen.getByRole('button', { name: /^Wed/ })).toHaveTextContent(
    texts.en.windows.noPlan.locked,
    { exact: false },
  );
});

test('a move that cannot be saved says so, and Move stays open', async () => {
  const phone = await aPhoneWithFarmDay();
  await openMove(phone);
  failWrites(phone);

  await tap(/^Tomorrow/);

  expect(screen.getByText(/That could not be saved/)).toBeVisible();
  expect(screen.getByText('Move 2 jobs')).toBeVisible();
});

test('a job is moved from its own screen to a day from the calendar', async () => {
  await openJob();

  await tap('Move');
  await tap('Another day');
  await type('Calendar', '2027-03-01');
  await tap(/^Move to Mon/);
  await tap('Back');

  expect(screen.getByText(/1 Mar · Windpark Nordfeld/)).toBeVisible();
});
