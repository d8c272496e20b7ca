import { CREW } from './sampleCrew';
import type { SampleTime, WeekTools } from './types';
import { saveSheetEntry } from '../../../app/src/storage/work/serviceSheets';
import type { Job } from '../../../app/src/types/job';

export function saveSampleTime(
  { workDb, newId }: WeekTools,
  job: Job,
  time: SampleTime,
): Promise<void> {
  return saveSheetEntry(workDb, job.id, 'times', {
    id: newId(),
    day: job.date,
    people: CREW,
    breakMinutes: 0,
    distanceKm: null,
    ...time,
  });
}
