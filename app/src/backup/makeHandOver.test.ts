import { readChecksumCache } from './checksumCache';
import { problemOf } from './format';
import { openBackup } from './openBackup';
import { readRestoredParts, recordRestoredPart } from './restoredParts';
import { asPickedFile } from '../../../dev/stand-ins/MemoryFiles';
import { aFullStore, backUp, type Store } from '../../tests/fixtures/backup';
import { handOver } from '../../tests/fixtures/handOver';
import { aJob, aPhoto } from '../../tests/fixtures/job';
import { anLmra, storeLmra } from '../../tests/fixtures/lmra';
import { aTurbine } from '../../tests/fixtures/turbine';
import { MORNING } from '../../tests/fixtures/weather';
import { addJob } from '../storage/work/jobs';
import { addPendingPhoto } from '../storage/work/pendingPhotos';
import { addPhoto } from '../storage/work/photos';
import { addReport } from '../storage/work/reports';
import { saveSiteNote } from '../storage/work/siteNotes';
import type { HandOverRequest } from '../types/backup';
import { SITE_NOTE_FIELDS } from '../types/siteNotes';
import { KINDS } from '../types/work';

const at = MORNING.toISOString();
const IN_ANOTHER_FARM = aTurbine({ id: 'secret-turbine', windFarm: 'Windpark Eichow' });

async function openHandOver(store: Store, request?: Partial<HandOverRequest>) {
  return openBackup(store, asPickedFile(await handOver(store, request)));
}

/** Every record and file of this job, and each note of its turbine, has the word "secret" in it. */
async function addSecretJob(store: Store, turbine = IN_ANOTHER_FARM): Promise<void> {
  const { workDb, files } = store;
  const job = aJob({ id: 'secret-job', customer: 'secret customer', turbine });
  const aFile = () => files.writeTemporary('secret bytes');

  await addJob(workDb, job);
  await storeLmra(workDb, { ...anLmra(), id: 'secret-lmra', jobId: job.id });
  await addPhoto(store, aPhoto({ id: 'secret-photo', jobId: job.id }), aFile());
  await addReport(store, { id: 'secret-pdf', job, createdAt: at }, aFile());
  await addPendingPhoto({ files, newId: () => 'secret' }, job.id, {
    uri: aFile(),
    takenAt: at,
    position: null,
  });
  for (const field of SITE_NOTE_FIELDS)
    await saveSiteNote(workDb, {
      turbineId: turbine.id,
      field,
      text: `secret ${field}`,
      updatedAt: at,
    });
}

function addDamagedStop({ workDb }: Store, jobId: string): Promise<unknown> {
  return workDb.transaction((transaction) =>
    transaction.runAsync(
      `INSERT INTO lmras (jobId, sequence, result, activity, submittedAt, record)
       VALUES (?, 9, 'stop', 'tower', ?, '{}')`,
      [jobId, at],
    ),
  );
}

test('a hand-over holds the job’s own records, and no draft, favorite, wrench or logo', async () => {
  const { work } = await openHandOver(await aFullStore());

  expect(KINDS.filter((kind) => work[kind].length > 0)).toEqual([
    'jobs',
    'photos',
    'findings',
    'findingEntries',
    'findingPhotos',
    'serviceSheets',
    'lmras',
    'reports',
    'signatures',
    'heldPictures',
  ]);
});

test('a hand-over holds no settings', async () => {
  const { settings } = await openHandOver(await aFullStore());

  expect(settings).toBeNull();
});

test('no byte of a hand-over is from another job or its site', async () => {
  const store = await aFullStore();
  await addSecretJob(store);

  const zip = await handOver(store, { withSiteNotes: true });

  expect((await backUp(store)).includes('secret')).toBe(true);
  expect(zip.includes('secret')).toBe(false);
});

test('of a neighbour’s site notes, only the one that the job’s turbine shows goes along', async () => {
  const store = await aFullStore();
  await addSecretJob(store, aTurbine({ id: 'neighbour' }));

  const { work } = await openHandOver(store, { withSiteNotes: true });

  expect(work.siteNotes.map(({ text }) => text)).toEqual(['Gate', 'secret controlRoom']);
});

test('a job whose LMRA is damaged is not handed over without it', async () => {
  const store = await aFullStore();
  await addDamagedStop(store, aJob().id);

  expect(await handOver(store).catch(problemOf)).toBe('workDamaged');
});

test('damage in another job does not prevent a hand-over', async () => {
  const store = await aFullStore();
  await addSecretJob(store);
  await addDamagedStop(store, 'secret-job');

  expect((await openHandOver(store)).work.jobs).toHaveLength(1);
});

test('jobs that outgrow one zip are refused', async () => {
  const store = await aFullStore();
  await addSecretJob(store);
  store.files.sizeOf = () => 900_000_000;

  const making = handOver(store, { jobIds: [aJob().id, 'secret-job'] });

  expect(await making.catch(problemOf)).toBe('tooManyJobs');
});

test('a hand-over leaves the checksums of the last backup as they are', async () => {
  const store = await aFullStore();
  await addSecretJob(store);
  await backUp(store);
  const before = await readChecksumCache(store);

  await handOver(store);

  expect(await readChecksumCache(store)).toEqual(before);
});

test('a restored hand-over is not recorded as a part of a backup', async () => {
  const store = await aFullStore();

  await recordRestoredPart(store.workDb, await openHandOver(store));

  expect(await readRestoredParts(store.workDb)).toEqual([]);
});
