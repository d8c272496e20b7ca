import type { SamplePart, WeekTools } from './types';
import { blankPart } from '../../../app/src/rules/parts/input';
import { saveSheetEntry } from '../../../app/src/storage/work/serviceSheets';
import type { Job } from '../../../app/src/types/job';

export function saveSamplePart(
  { workDb, newId }: WeekTools,
  job: Job,
  part: SamplePart,
): Promise<void> {
  return saveSheetEntry(workDb, job.id, 'parts', { ...blankPart(newId()), ...part });
}
