import { screen } from '@testing-library/react-native';

import type { FindingDetails } from '../../src/types/finding';
import { anEmptyStore, backUp } from '../fixtures/backup';
import { aFindingInput } from '../fixtures/findingInput';
import { check, MARCH, openOn, record } from '../fixtures/findingStory';
import { aJob } from '../fixtures/job';
import { openOffer } from '../phone/twoPhones';
import { tap } from '../phone/user';
import { aPhoneWithJob, goToJob } from '../phone/work';

async function twoPhonesWith(onPhone: Partial<FindingDetails>, inFile: Partial<FindingDetails>) {
  const phone = await aPhoneWithJob();
  const other = await anEmptyStore();
  await record(phone.databases, aJob(), aFindingInput(onPhone));
  await record(other, aJob(), aFindingInput(inFile));

  return { phone, other };
}

test('deleting a job counts the findings that no other job has an entry for', async () => {
  const phone = await aPhoneWithJob();
  for (const id of ['noise', 'rust', 'leak'])
    await record(phone.databases, aJob(), aFindingInput({ id }));
  await check(phone.databases, { ...MARCH, title: 'Gearbox' }, 'stillThere');
  await phone.openApp();
  await goToJob();

  await tap('Delete job');

  expect(phone.dialogs.shown).toEqual([expect.stringContaining('2 findings, 0 photos, 0 LMRAs')]);
});

test('Restore shows in words how a finding differs', async () => {
  const { phone, other } = await twoPhonesWith(
    { severity: 'minor', side: 'leadingEdge', radiusM: 21.5 },
    { severity: 'major', side: 'suctionSide', radiusM: 0 },
  );

  await openOffer(phone, await backUp(other));

  for (const value of ['Minor', 'Leading edge', '21.5'])
    expect(await screen.findByRole('radio', { name: `On this phone · ${value}` })).toBeVisible();
  for (const value of ['Major', 'Suction side', '0'])
    expect(screen.getByRole('radio', { name: `In the file · ${value}` })).toBeVisible();
});

test('the user decides where two phones have checked a finding differently in one job', async () => {
  const { phone, other } = await twoPhonesWith({}, {});
  await check(phone.databases, MARCH, 'stillThere');
  await check(other, MARCH, 'fixed');
  await openOffer(phone, await backUp(other));

  await tap('In the file · Fixed · entered on 10 Mar 2027', 'radio');
  await tap('Restore');

  expect(await openOn(phone.databases)).toEqual([]);
});
