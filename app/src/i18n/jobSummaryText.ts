import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import type { JobSummary } from '../types/job';

export function jobSummaryText(job: JobSummary, { format }: Localizer): string {
  return joinDistinct(job.title, job.turbineLabel, format.date(job.date));
}
