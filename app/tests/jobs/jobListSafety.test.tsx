import { screen } from '@testing-library/react-native';

import { texts } from '../../src/i18n/texts';
import { handOver } from '../fixtures/handOver';
import { anLmra, aReading, storeLmra } from '../fixtures/lmra';
import { aPhone } from '../phone/TestPhone';
import { anotherPhoneWithJob, openOffer, restoreAndGoToJobs } from '../phone/twoPhones';
import { tap, type } from '../phone/user';
import { aPhoneWithJob, failWrites, openJob, storeWork } from '../phone/work';

test('a go for the tower does not hide that a crane job has no window', async () => {
  const phone = await aPhoneWithJob({
    job: { activity: 'crane', liftLimitMs: 6 },
    lmras: [anLmra()],
  });
  phone.server.weather = { always: { gustHubMs: 7 } };
  await phone.openApp();

  await tap('Jobs', 'tab');

  expect(screen.getByTestId('job-status')).toHaveTextContent(/No window/);
});

test('a job shows no go once its lift limit is below the wind', async () => {
  const go = anLmra({ activity: 'crane', liftLimit: '12', reading: aReading('5', 'crane') });

  await openJob({ job: { activity: 'crane', liftLimitMs: 4 }, lmras: [go] });

  expect(screen.getByText(texts.en.lmra.worsenedBy.limit)).toBeVisible();
  expect(screen.queryByText(texts.en.lmra.result.go)).toBeNull();
});

test('the row of a go that was handed over names its crew', async () => {
  const sender = await anotherPhoneWithJob();
  await storeLmra(sender.workDb, anLmra());
  await openOffer(await aPhone(), await handOver(sender));

  await restoreAndGoToJobs();

  expect(screen.getByTestId('job-status')).toHaveTextContent(/Jana Brandt, Murat Yilmaz/);
});

test('a job that was ticked in an earlier search is not sent', async () => {
  const phone = await aPhoneWithJob({ job: { customer: 'Nordwind' } });
  await storeWork(phone, { job: { id: 'other', customer: 'Müller' } });
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Search jobs');
  await type('Search jobs', 'Nordwind');
  await tap('Select');
  await tap(/Select all/, 'checkbox');

  await type('Search jobs', 'Müller');

  expect(screen.getByRole('button', { name: /^Send PDF/ })).toBeDisabled();
});

test('a search finds its job while nothing can be saved', async () => {
  const phone = await aPhoneWithJob({ job: { status: 'done' } });
  await phone.openApp();
  await tap('Jobs', 'tab');
  failWrites(phone);

  await tap('Search jobs');
  await type('Search jobs', 'flange');

  expect(screen.getByText('Flange bolt check')).toBeVisible();
});
