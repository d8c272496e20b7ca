import { strFromU8, unzipSync } from 'fflate';

import {
  anEmptyStore,
  backUp,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { openEmptyDatabases } from '../../tests/fixtures/directory';
import { aFindingInput } from '../../tests/fixtures/findingInput';
import {
  APRIL,
  check,
  findingsIn,
  fixedInMay,
  foundInJanuary,
  JANUARY,
  JUNE,
  MARCH,
  MAY,
  openOn,
  record,
} from '../../tests/fixtures/findingStory';
import { handOver } from '../../tests/fixtures/handOver';
import { aTurbine } from '../../tests/fixtures/turbine';
import { findKnownTurbine } from '../storage/knownTurbines';
import { readAllWork } from '../storage/work/allWork';
import { deleteFinding } from '../storage/work/findings/changeFindings';
import { listOpenFindings } from '../storage/work/findings/openFindings';
import { addJob, deleteJob } from '../storage/work/jobs';
import type { Job } from '../types/job';

async function zipOf(job: Job, phone: Store): Promise<Buffer> {
  await addJob(phone.workDb, job);

  return handOver(phone, { jobIds: [job.id] });
}

async function textInZipOf(job: Job, phone: Store): Promise<string> {
  return Object.values(unzipSync(await zipOf(job, phone)))
    .map((bytes) => strFromU8(bytes))
    .join();
}

/** The receiver takes the file's side of each difference. */
async function send(job: Job, from: Store, to: Store) {
  return restoreChoosing(to, await zipOf(job, from), () => 'file');
}

async function aColleagueWith(job: Job, lead: Store): Promise<Store> {
  const colleague = await anEmptyStore();
  await send(job, lead, colleague);

  return colleague;
}

test('an open finding arrives without the job that found it', async () => {
  const colleague = await aColleagueWith(MARCH, await foundInJanuary());

  expect(await listOpenFindings(colleague.workDb)).toMatchObject([
    { details: aFindingInput().details, foundOn: JANUARY.date, jobId: null },
  ]);
});

test('the file has neither the customer nor the photo of the job that found it', async () => {
  expect(await textInZipOf(MARCH, await foundInJanuary())).not.toMatch(/Nordwind|photo-1/);
});

test('the file has no finding of another turbine', async () => {
  const elsewhere = { ...MARCH, turbine: aTurbine({ id: 'SEE2' }) };

  expect(await textInZipOf(elsewhere, await foundInJanuary())).not.toMatch(/noise/);
});

test('the file has no word of a finding that was fixed before', async () => {
  expect(await textInZipOf(JUNE, await fixedInMay())).not.toMatch(/Bearing|Louder/);
});

test('a phone saves nothing of a fixed finding that it never had', async () => {
  const { workDb, files } = await aColleagueWith(JUNE, await fixedInMay());

  expect(await readAllWork(workDb, files)).toMatchObject({ findings: [], findingEntries: [] });
});

test.each([JANUARY, MARCH, APRIL, MAY])(
  'the job of $id reads the same on both phones',
  async (job) => {
    const lead = await fixedInMay();

    const colleague = await aColleagueWith(job, lead);

    expect(await findingsIn(colleague, job)).toEqual(await findingsIn(lead, job));
  },
);

test('an old job does not bring its finding as open after another job has fixed it', async () => {
  expect(await openOn(await aColleagueWith(JANUARY, await fixedInMay()))).toEqual([]);
});

test('a backup keeps a finding fixed after the job that fixed it was deleted', async () => {
  const phone = await fixedInMay();
  await deleteJob(phone, MAY.id);
  const newPhone = await anEmptyStore();

  await restore(newPhone, await backUp(phone));

  expect(await openOn(newPhone)).toEqual([]);
});

describe('after the job of March was handed over with an open finding', () => {
  let lead: Store;
  let colleague: Store;

  beforeEach(async () => {
    lead = await foundInJanuary();
    colleague = await aColleagueWith(MARCH, lead);
  });

  test('the colleague’s fix comes back without a question', async () => {
    await check(colleague, MARCH, 'fixed');

    const { differences } = await send(MARCH, colleague, lead);

    expect(differences).toEqual([]);
    expect(await openOn(lead)).toEqual([]);
  });

  test('what the lead has reworded meanwhile is not set back', async () => {
    await record(lead, JANUARY, aFindingInput({ description: 'Main bearing' }));

    await send(MARCH, colleague, lead);

    expect(await openOn(lead)).toEqual(['Main bearing']);
  });

  test('a finding that the lead has deleted meanwhile does not come back unchecked', async () => {
    await deleteFinding(lead.workDb, JANUARY.id, aFindingInput().id);

    const { added } = await send(MARCH, colleague, lead);

    expect(added).toMatchObject({ findings: [], findingEntries: [] });
  });

  test('the next hand-over closes what the lead has fixed meanwhile', async () => {
    await check(lead, MAY, 'fixed');

    await send(JUNE, lead, colleague);

    expect(await openOn(colleague)).toEqual([]);
  });

  test('the finding stays open if the lead has seen it again after the colleague’s fix', async () => {
    await check(colleague, MARCH, 'fixed');
    await check(lead, APRIL, 'stillThere');

    await send(MARCH, colleague, lead);

    expect(await openOn(lead)).toEqual(['Bearing noise']);
  });

  test('the finding alone keeps its turbine known when it has left the register', async () => {
    const { directoryDb } = await openEmptyDatabases();

    await deleteJob(colleague, MARCH.id);

    expect(await findKnownTurbine({ ...colleague, directoryDb }, aTurbine().id)).toEqual(
      aTurbine(),
    );
  });
});
