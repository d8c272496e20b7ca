import { filterByJob } from './parts';
import { aFullStore } from '../../tests/fixtures/backup';
import { aJob } from '../../tests/fixtures/job';
import { emptyWork } from '../rules/work';
import { readAllWork } from '../storage/work/allWork';
import { addJob } from '../storage/work/jobs';
import type { Work } from '../types/work';

const otherJob = aJob({ id: 'job-2' });
let work: Work;

beforeEach(async () => {
  const { workDb, files } = await aFullStore();
  await addJob(workDb, otherJob);
  work = await readAllWork(workDb, files);
});

test('a part holds what belongs to no job, and nothing of another part’s job', () => {
  const { findings, findingEntries, favorites, siteNotes, wrenches, logos } = work;

  expect(filterByJob(work, (id) => id === otherJob.id)).toEqual({
    ...emptyWork(),
    jobs: [otherJob],
    findings,
    findingEntries,
    favorites,
    siteNotes,
    wrenches,
    logos,
  });
});

test('a part holds all that belongs to its own job', () => {
  expect(filterByJob(work, (id) => id === aJob().id)).toEqual({ ...work, jobs: [work.jobs[0]] });
});
