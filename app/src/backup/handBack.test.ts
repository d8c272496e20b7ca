import {
  aFullStore,
  anEmptyStore,
  EVENING,
  everythingIn,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { handOver } from '../../tests/fixtures/handOver';
import { aJob, aPhoto } from '../../tests/fixtures/job';
import { anLmra, storeLmra } from '../../tests/fixtures/lmra';
import { changeJob, readWholeJob } from '../storage/work/jobs';
import { findLmraDraft } from '../storage/work/lmraDrafts';
import { addPendingPhoto } from '../storage/work/pendingPhotos';
import { addPhoto, changePhoto } from '../storage/work/photos';
import { addReport } from '../storage/work/reports';
import { findSiteNotes, saveSiteNote } from '../storage/work/siteNotes';

const job = aJob();
const at = EVENING.toISOString();

let lead: Store;
let colleague: Store;

beforeEach(async () => {
  lead = await aFullStore();
  colleague = await anEmptyStore();
  await restore(colleague, await handOver(lead));
});

async function workOnJob(store: Store): Promise<void> {
  const { workDb, files } = store;

  await storeLmra(workDb, { ...anLmra(), id: 'evening', crew: ['Ole', 'Mia'], submittedAt: at });
  await addPhoto(store, aPhoto({ id: 'crack' }), files.writeTemporary('a crack'));
  await changePhoto(workDb, 'first', { caption: 'Flange' });
  await addPendingPhoto({ files, newId: () => 'late' }, job.id, {
    uri: files.writeTemporary('a late photo'),
    takenAt: at,
    position: null,
  });
  await addReport(store, { id: 'report-2', job, createdAt: at }, files.writeTemporary('a new pdf'));
  await changeJob(
    workDb,
    job.id,
    { notes: 'Bolt 14 moved', status: 'done', stateLeft: 'stopped' },
    EVENING,
  );
  await saveSiteNote(workDb, {
    turbineId: job.turbine.id,
    field: 'towerId',
    text: 'V 123',
    updatedAt: at,
  });
}

async function handBack(): Promise<void> {
  await restoreChoosing(lead, await handOver(colleague, { withSiteNotes: true }), () => 'file');
}

function savedFiles({ files }: Store): Map<string, Buffer> {
  return new Map(files.savedPaths.map((path) => [path, files.read(files.uriOf(path))]));
}

test('a job arrives with its notes, LMRAs and photos', async () => {
  expect(await readWholeJob(colleague.workDb, job.id)).toEqual(
    await readWholeJob(lead.workDb, job.id),
  );
});

test('a job that comes back untouched changes nothing', async () => {
  const before = await everythingIn(lead);

  await handBack();

  expect(await everythingIn(lead)).toEqual(before);
});

describe('a job that the colleague has worked on', () => {
  beforeEach(() => workOnJob(colleague));

  test('comes back as the colleague left it', async () => {
    const left = await readWholeJob(colleague.workDb, job.id);

    await handBack();

    expect(await readWholeJob(lead.workDb, job.id)).toMatchObject({
      job: { notes: 'Bolt 14 moved', status: 'done', stateLeft: 'stopped' },
      lmras: left.lmras,
      photos: left.photos,
    });
  });

  test('comes back with each new file, and no file twice', async () => {
    await handBack();

    expect(savedFiles(lead)).toEqual(savedFiles(colleague));
  });

  test('comes back with the new site note', async () => {
    await handBack();

    expect(await findSiteNotes(lead.workDb, job.turbine.id)).toMatchObject({
      towerId: 'V 123',
      access: 'Gate',
    });
  });

  test('leaves a photo that was added here meanwhile', async () => {
    await addPhoto(lead, aPhoto({ id: 'meanwhile' }), lead.files.writeTemporary('a ladder'));

    await handBack();

    const { photos } = await readWholeJob(lead.workDb, job.id);
    expect(photos.map(({ id }) => id)).toEqual(['second', 'first', 'meanwhile', 'crack']);
  });

  test('leaves the LMRA draft on this phone', async () => {
    await handBack();

    expect(await findLmraDraft(lead.workDb, job.id)).not.toBeNull();
  });
});
