import {
  anEmptyStore,
  backUp,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { aFindingInput } from '../../tests/fixtures/findingInput';
import {
  check,
  findingsIn,
  foundInJanuary,
  JANUARY,
  MARCH,
  openOn,
  record,
} from '../../tests/fixtures/findingStory';
import { handOver } from '../../tests/fixtures/handOver';
import { aPhoto } from '../../tests/fixtures/job';
import { deleteFinding, setFindingState } from '../storage/work/findings/changeFindings';
import { addJob, readWholeJob } from '../storage/work/jobs';
import { addPhoto } from '../storage/work/photos';
import type { Choice } from '../types/restore';

let lead: Store;
let colleague: Store;

const send = async (from: Store, to: Store, choice: Choice = 'file') =>
  restoreChoosing(to, await handOver(from, { jobIds: [MARCH.id] }), () => choice);

beforeEach(async () => {
  lead = await foundInJanuary();
  colleague = await anEmptyStore();
  await addJob(lead.workDb, MARCH);
  await send(lead, colleague);
});

test('a file from before a fix does not take it back', async () => {
  await check(colleague, MARCH, 'fixed');

  await send(lead, colleague);

  expect(await openOn(colleague)).toEqual([]);
});

describe('after a colleague has handed back a fix and then taken it back', () => {
  beforeEach(async () => {
    const photo = aPhoto({ id: 'of-the-fix', jobId: MARCH.id });
    await addPhoto(colleague, photo, colleague.files.writeTemporary('jpeg'));
    await record(colleague, MARCH, aFindingInput({ severity: 'major', photoIds: [photo.id] }));
    await check(colleague, MARCH, 'fixed');
    await send(colleague, lead);
    await check(colleague, MARCH, null);
  });

  test('the next hand-back has one difference', async () => {
    const { differences } = await send(colleague, lead);

    expect(differences).toMatchObject([
      { field: 'state', onPhone: { state: 'fixed' }, inFile: { state: 'takenBack' } },
    ]);
  });

  test('the difference has the day on which the check was taken back', async () => {
    const takenBack = { id: aFindingInput().id, state: null };
    await setFindingState(colleague.workDb, MARCH.id, takenBack, new Date('2027-03-20T12:00:00Z'));

    const { differences } = await send(colleague, lead);

    expect(differences).toMatchObject([{ inFile: { recordedOn: '2027-03-20' } }]);
  });

  test('the finding is open again if the lead takes the file’s side', async () => {
    await send(colleague, lead, 'file');

    expect(await openOn(lead)).toEqual(['Bearing noise']);
  });

  test('the fix stays if the lead keeps it', async () => {
    await send(colleague, lead, 'phone');

    expect(await findingsIn(lead, MARCH)).toEqual(['fixed: Bearing noise']);
  });

  test('the same hand-back asks nothing once its side is taken', async () => {
    await send(colleague, lead);

    expect(await send(colleague, lead)).toMatchObject({ differences: [], filledCount: 0 });
  });

  test.each([
    ['phone', 'notChecked: Bearing noise'],
    ['file', 'fixed: Bearing noise'],
  ] as const)(
    'the lead’s copy of the fix follows the colleague’s choice "%s"',
    async (choice, row) => {
      await send(lead, colleague, choice);

      expect(await findingsIn(colleague, MARCH)).toEqual([row]);
    },
  );

  test('a fix that the colleague takes again comes with its photo', async () => {
    await send(lead, colleague, 'file');

    const { findings } = await readWholeJob(colleague.workDb, MARCH.id);
    expect(findings).toMatchObject([{ photoIds: ['of-the-fix'] }]);
  });

  test('a new check replaces the one that was taken back', async () => {
    await check(colleague, MARCH, 'stillThere');

    await send(colleague, lead);

    expect(await findingsIn(lead, MARCH)).toEqual(['stillThere: Bearing noise']);
  });

  test('the colleague’s next phone still hands it back', async () => {
    const nextPhone = await anEmptyStore();
    await restore(nextPhone, await backUp(colleague));

    await send(nextPhone, lead);

    expect(await openOn(lead)).toEqual(['Bearing noise']);
  });

  test('a finding that the lead has deleted meanwhile does not come back', async () => {
    await deleteFinding(lead.workDb, MARCH.id, aFindingInput().id);
    await deleteFinding(lead.workDb, JANUARY.id, aFindingInput().id);

    const { added } = await send(colleague, lead);

    expect(added).toMatchObject({ findings: [], findingEntries: [] });
  });
});
