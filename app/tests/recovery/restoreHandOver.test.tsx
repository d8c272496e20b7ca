import { screen } from '@testing-library/react-native';

import { addJob } from '../../src/storage/work/jobs';
import { photoPath } from '../../src/storage/work/photos';
import { deleteSheetEntry, saveSheetEntry } from '../../src/storage/work/serviceSheets';
import { aFullStore } from '../fixtures/backup';
import { check, FEBRUARY, foundInJanuary, JANUARY, MARCH } from '../fixtures/findingStory';
import { handOver } from '../fixtures/handOver';
import { aJob } from '../fixtures/job';
import { anLmra, storeLmra } from '../fixtures/lmra';
import { aPart } from '../fixtures/part';
import { aTimeEntry } from '../fixtures/timeEntry';
import { aPhone, openApp } from '../phone/TestPhone';
import { anotherPhoneWithJob, goToOffer, openOffer, restoreAndGoToJobs } from '../phone/twoPhones';
import { tap, type } from '../phone/user';

test('Restore calls a hand-over by its name, and never a backup', async () => {
  await openOffer(await aPhone(), await handOver(await aFullStore()));

  expect(screen.getByText(/^Hand-over of /)).toBeVisible();
  expect(screen.queryByText(/backup/i)).toBeNull();
});

test('Restore says when a hand-over has arrived', async () => {
  await openOffer(await aPhone(), await handOver(await aFullStore()));

  await tap('Restore');

  expect(screen.getByText('The hand-over is on this phone')).toBeVisible();
});

test('a hand-over changes no setting, even on a phone with no work', async () => {
  const phone = await openApp();
  await tap('Settings');
  await type('Wind limit', '9');
  await tap('Back');
  await goToOffer(phone, await handOver(await aFullStore()));

  await tap('Restore');
  await tap('Done');

  expect(screen.getByLabelText('Wind limit')).toHaveDisplayValue('9');
});

test('Restore names a photo that a hand-over lacks', async () => {
  const store = await aFullStore();
  await store.files.remove(store.files.uriOf(photoPath('first')));

  await openOffer(await aPhone(), await handOver(store));

  expect(screen.getByText('1 file of this hand-over is damaged or missing')).toBeVisible();
});

test('Restore says that a colleague has deleted all parts', async () => {
  const colleague = await aFullStore();
  const phone = await aPhone();
  await openOffer(phone, await handOver(colleague));
  await restoreAndGoToJobs();
  await deleteSheetEntry(colleague.workDb, aJob().id, 'parts', aPart().id);

  await goToOffer(phone, await handOver(colleague));

  expect(screen.getByRole('radio', { name: 'In the file · All entries deleted' })).toBeVisible();
});

test('Restore names a finding whose check differs in a job that this phone lacks', async () => {
  const sender = await foundInJanuary();
  await check(sender, FEBRUARY, null);
  const phone = await aPhone();
  await openOffer(phone, await handOver(sender, { jobIds: [JANUARY.id] }));
  await restoreAndGoToJobs();
  await check(sender, FEBRUARY, 'fixed');
  await addJob(sender.workDb, MARCH);

  await goToOffer(phone, await handOver(sender, { jobIds: [MARCH.id] }));

  expect(screen.getByText('Bearing noise · WEA 07')).toBeVisible();
});

test('Finish job does not put the sender’s name under a colleague’s signature', async () => {
  const sender = await anotherPhoneWithJob();
  await storeLmra(sender.workDb, anLmra());
  await openOffer(await aPhone(), await handOver(sender));
  await restoreAndGoToJobs();
  await tap(new RegExp(aJob().title));

  await tap('Finish job');

  expect(screen.getByLabelText('Technician’s name')).toHaveDisplayValue('');
});

test('a new user’s first time entry is not booked to the sender’s crew', async () => {
  const sender = await anotherPhoneWithJob();
  await storeLmra(sender.workDb, anLmra());
  await saveSheetEntry(sender.workDb, aJob().id, 'times', aTimeEntry({ day: aJob().date }));
  await openOffer(await aPhone(), await handOver(sender));
  await restoreAndGoToJobs();
  await tap(new RegExp(aJob().title));
  await tap(/^Times/);

  await tap('Add time');

  expect(screen.getByRole('checkbox', { name: /Jana Brandt/ })).not.toBeChecked();
});
