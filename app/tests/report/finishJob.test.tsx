import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findJob } from '../../src/storage/work/jobs';
import { saveSheetEntry } from '../../src/storage/work/serviceSheets';
import { listSignatures } from '../../src/storage/work/signatures';
import { aJob } from '../fixtures/job';
import { aTimeEntry } from '../fixtures/timeEntry';
import { drawStroke, openAndSign, signAsCustomer } from '../phone/signing';
import type { TestPhone } from '../phone/TestPhone';
import { settle, tap, waitMinutes } from '../phone/user';
import { aPhoneWithJob, failWrites, goToJob, openJob } from '../phone/work';

async function savedStrokeCounts({ databases }: TestPhone): Promise<number[]> {
  return (await listSignatures(databases.workDb, aJob().id)).map(({ strokes }) => strokes.length);
}

test('a job can be finished without a subscription and without signatures', async () => {
  const phone = await aPhoneWithJob();
  phone.billing.setStatus('none');
  await phone.openApp();
  await goToJob();
  await tap('Finish job');

  await tap('Finish job');

  expect(await findJob(phone.databases.workDb, aJob().id)).toMatchObject({ status: 'done' });
  expect(phone.sharing.previewed).toEqual([]);
});

test('Finish job names a time entry without an end', async () => {
  const phone = await aPhoneWithJob();
  await saveSheetEntry(phone.databases.workDb, aJob().id, 'times', aTimeEntry({ to: null }));
  await phone.openApp();
  await goToJob();

  await tap('Finish job');

  expect(screen.getByText('1 time entry without an end')).toBeVisible();
});

test('a signature without a name gets a message beside its field', async () => {
  await openJob();
  await tap('Finish job');
  await drawStroke('technician');

  await tap('Finish and create PDF');

  expect(screen.getByText('Enter the name that goes with this signature.')).toBeVisible();
});

test('a signature outlives an app that is killed', async () => {
  const phone = await openAndSign();

  await phone.restartApp();
  await goToJob();
  await tap('Finish job');

  expect(screen.getByLabelText('Technician’s signature · Signed')).toBeVisible();
});

test('a failed PDF leaves the job done and signed', async () => {
  const phone = await openAndSign();
  phone.printer.failsOn = aJob().title;

  await tap('Finish and create PDF');
  await tap('Back');

  expect(screen.getByRole('button', { name: /^State left and signatures.*Sina/ })).toBeVisible();
});

test('a stroke that could not be saved is saved by Retry', async () => {
  const phone = await openAndSign();
  const allowWrites = failWrites(phone);
  await drawStroke('technician');
  allowWrites();

  await tap('Retry');

  expect(await savedStrokeCounts(phone)).toEqual([2]);
});

test('Back asks before it drops a stroke that could not be saved', async () => {
  const phone = await openAndSign();
  failWrites(phone);
  await drawStroke('technician');
  phone.dialogs.userConfirms = false;

  await tap('Back');

  expect(screen.getByLabelText('Technician’s signature · Signed')).toBeVisible();
});

test('after Back, a signature is still there and takes no more strokes', async () => {
  const phone = await openAndSign();
  await tap('Back');
  await tap('Finish job');

  await drawStroke('technician');

  expect(await savedStrokeCounts(phone)).toEqual([1]);
});

test('a state left that is saved slowly does not outdate the signature drawn after it', async () => {
  const phone = await openJob();
  await tap('Finish job');
  void phone.databases.workDb.transaction(
    () => new Promise((resolve) => setTimeout(resolve, 10_000)),
  );

  await tap('Stopped', 'radio');
  await drawStroke('technician');
  await waitMinutes(1);

  expect(screen.getByLabelText('Technician’s signature · Signed')).toBeVisible();
});

test('a stray stroke can be undone', async () => {
  const phone = await openAndSign();
  await drawStroke('technician');

  await tap('Undo the last stroke');

  expect(await savedStrokeCounts(phone)).toEqual([1]);
});

test('a tap on an empty pad is no signature', async () => {
  const phone = await openJob();
  await tap('Finish job');

  await act(() => fireGestureHandler(getByGestureTestId('dot-technician'), [{ x: 50, y: 50 }]));
  await settle();

  expect(await savedStrokeCounts(phone)).toEqual([]);
});

test('"Customer not on site" asks before it replaces a signature', async () => {
  const phone = await openAndSign();
  await signAsCustomer();
  phone.dialogs.userConfirms = false;

  await tap('Customer not on site', 'radio');

  expect(await savedStrokeCounts(phone)).toEqual([1, 1]);
});
