import { listJobFindings } from './jobFindings';
import { anEmptyStore } from '../../../../tests/fixtures/backup';
import {
  check,
  FEBRUARY,
  findingsIn,
  JANUARY,
  MARCH,
  openOn,
  record,
} from '../../../../tests/fixtures/findingStory';
import { addJob } from '../jobs';

const IN_APRIL = new Date('2027-04-13T11:00:00Z');

async function foundInMarch() {
  const phone = await anEmptyStore();
  await record(phone, MARCH);

  return phone;
}

test('an overdue job can fix what was found after its planned day', async () => {
  const phone = await foundInMarch();

  await check(phone, JANUARY, 'fixed', IN_APRIL);

  expect(await openOn(phone)).toEqual([]);
});

test('a check in an overdue job does not change the day of the finding', async () => {
  const phone = await foundInMarch();

  await check(phone, JANUARY, 'stillThere', IN_APRIL);

  expect(await listJobFindings(phone.workDb, MARCH)).toMatchObject([{ foundOn: MARCH.date }]);
});

test('a check in an overdue job adds nothing to a report from before the finding', async () => {
  const phone = await foundInMarch();
  await addJob(phone.workDb, FEBRUARY);

  await check(phone, JANUARY, 'stillThere', IN_APRIL);

  expect(await findingsIn(phone, FEBRUARY)).toEqual([]);
});
