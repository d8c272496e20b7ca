import type { SampleFinding, SampleJob, WeekTools } from './types';
import { berlinDay, dayAfter } from '../../../app/src/rules/berlin';
import { EMPTY_DETAILS } from '../../../app/src/rules/findings/emptyDetails';
import {
  saveFinding,
  setFindingState,
} from '../../../app/src/storage/work/findings/changeFindings';
import type { Job } from '../../../app/src/types/job';

export async function saveSampleFindings(
  tools: WeekTools,
  job: Job,
  findings: SampleJob['findings'] = {},
): Promise<void> {
  for (const finding of findings.new ?? []) await saveSampleFinding(tools, job, finding, []);

  for (const state of ['stillThere', 'fixed'] as const) {
    for (const { id } of findings[state] ?? [])
      await setFindingState(tools.workDb, job.id, { id, state }, new Date(job.updatedAt));
  }
}

export function saveSampleFinding(
  { workDb, now }: WeekTools,
  job: Job,
  { id, dueDay, ...fields }: SampleFinding,
  photoIds: string[],
): Promise<void> {
  const dueDate = dueDay === undefined ? null : dayAfter(berlinDay(now()), dueDay);
  const details = { ...EMPTY_DETAILS, ...fields, dueDate };

  return saveFinding(workDb, job.id, { id, details, photoIds }, new Date(job.updatedAt));
}
