import type { JobSummary } from './job';
import type { TimeEntry } from './timeEntry';

/** A time entry names its job where the entries of several jobs are listed together. */
export interface JobTimeEntry extends TimeEntry {
  job: Pick<JobSummary, 'id' | 'title' | 'turbineLabel' | 'customer' | 'orderNumber'>;
}
