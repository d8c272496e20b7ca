import { z } from 'zod';

import type { FindingCounts, JobFinding } from './finding';
import { ACTIVITIES, type Lmra, type LmraOutcome } from './lmra';
import type { Photo } from './photo';
import type { ServiceSheet } from './serviceSheet';
import type { Signature } from './signature';
import { idSchema, storedTurbineSchema, timeSchema } from './stored';

export const TASK_TYPES = ['inspection', 'repair', 'service', 'other'] as const;

export const STATES_LEFT = ['running', 'limited', 'stopped'] as const;
export type StateLeft = (typeof STATES_LEFT)[number];

export const jobSchema = z.object({
  id: idSchema,
  /**
   * The turbine is saved as it was when the job was opened, since it may change or leave the
   * directory.
   */
  turbine: storedTurbineSchema,
  title: z.string(),
  taskType: z.enum(TASK_TYPES),
  /** The activity is for planning. An LMRA asks for its own. */
  activity: z.enum(ACTIVITIES).nullable(),
  /** The lift plan's wind limit counts only while the activity is a crane lift. */
  liftLimitMs: z.number().positive().nullable(),
  date: z.iso.date(),
  customer: z.string(),
  orderNumber: z.string(),
  status: z.enum(['open', 'done']),
  notes: z.string(),
  stateLeft: z.enum(STATES_LEFT).nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Job = z.infer<typeof jobSchema>;

/** The job form asks for these fields. */
export type JobDetails = Pick<
  Job,
  'title' | 'taskType' | 'activity' | 'liftLimitMs' | 'date' | 'customer' | 'orderNumber'
>;

/** These fields change as the work goes on. */
export type JobProgress = Pick<Job, 'status' | 'notes' | 'stateLeft'>;

/** The list needs only these facts of a turbine, to name it and to find its farm and daylight. */
export const listedTurbineSchema = storedTurbineSchema.pick({
  id: true,
  name: true,
  windFarm: true,
  lat: true,
  lon: true,
  municipality: true,
  district: true,
});
export type ListedTurbine = z.infer<typeof listedTurbineSchema>;

/** A summary has what the job list shows of a job. */
export interface JobSummary extends Omit<
  Job,
  'turbine' | 'taskType' | 'notes' | 'createdAt' | 'updatedAt'
> {
  turbineId: string;
  turbineLabel: string;
  /** The turbine is null if its saved copy is damaged, so that one job cannot hide the whole list. */
  turbine: ListedTurbine | null;
  latestLmra: LmraOutcome | null;
  /** This is the latest LMRA's crew if that LMRA may be a colleague's, and otherwise empty. */
  otherCrew: string[];
  findingCounts: FindingCounts;
  /** An open job has this day while it is with a colleague. */
  handedOverOn: string | null;
}

/** `JobWithRecords` is a job with all the records that its report prints. */
export interface JobWithRecords {
  job: Job;
  lmras: Lmra[];
  /** These may be outdated. `validSignatures` picks those that can be printed. */
  signatures: Signature[];
  photos: Photo[];
  findings: JobFinding[];
  sheet: ServiceSheet;
}

/** A search that is not empty covers all jobs, whatever the status is. */
export interface JobFilter {
  status: Job['status'];
  search: string;
}

export interface JobPage {
  filter: JobFilter;
  /** `ids` has every job that passes the filter, and `jobs` the first of them. */
  ids: string[];
  jobs: JobSummary[];
  hasAnyJob: boolean;
}
