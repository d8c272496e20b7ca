import { deleteFinding } from './changeFindings';
import { aFindingInput } from '../../../../tests/fixtures/findingInput';
import {
  check,
  findingsIn,
  fixedInMay,
  foundInJanuary,
  JANUARY,
  MARCH,
  MAY,
  openOn,
  record,
} from '../../../../tests/fixtures/findingStory';
import { aPhoto } from '../../../../tests/fixtures/job';
import { readWholeJob } from '../jobs';

test('taking a fix back opens the finding again', async () => {
  const phone = await fixedInMay();

  await check(phone, MAY, null);

  expect(await openOn(phone)).toEqual(['Louder']);
});

test('rewording a fixed finding leaves it fixed', async () => {
  const phone = await fixedInMay();

  await record(phone, MAY, aFindingInput({ description: 'Bearing replaced' }));

  expect(await findingsIn(phone, MAY)).toEqual(['fixed: Bearing replaced']);
});

test('the job that made a finding can fix it', async () => {
  const phone = await foundInJanuary();

  await check(phone, JANUARY, 'fixed');

  expect(await openOn(phone)).toEqual([]);
});

test('a finding is new again when the job that made it takes its fix back', async () => {
  const phone = await foundInJanuary();
  await check(phone, JANUARY, 'fixed');

  await check(phone, JANUARY, null);

  expect(await findingsIn(phone, JANUARY)).toEqual(['new: Bearing noise']);
});

test('an entry takes no photo of another job', async () => {
  const phone = await foundInJanuary();

  await record(phone, MARCH, aFindingInput({ photoIds: [aPhoto().id] }));

  expect((await readWholeJob(phone.workDb, MARCH.id)).findings).toMatchObject([{ photoIds: [] }]);
});

test('deleting a finding leaves its photo', async () => {
  const { workDb } = await foundInJanuary();

  await deleteFinding(workDb, JANUARY.id, aFindingInput().id);

  expect(await readWholeJob(workDb, JANUARY.id)).toMatchObject({
    findings: [],
    photos: [{ id: aPhoto().id }],
  });
});

test('deleting a finding in one job leaves the entry of another', async () => {
  const phone = await fixedInMay();

  await deleteFinding(phone.workDb, JANUARY.id, aFindingInput().id);

  expect(await findingsIn(phone, MARCH)).toEqual(['stillThere: Louder']);
});
