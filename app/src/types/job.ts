import type { Turbine } from '@turmlog/contract';

import type { Lmra, LmraOutcome } from './lmra';
import type { Photo } from './photo';

export const TASK_TYPES = ['inspection', 'repair', 'service', 'other'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const STATES_LEFT = ['running', 'limited', 'stopped'] as const;
export type StateLeft = (typeof STATES_LEFT)[number];

/** What the job form asks for. */
export interface JobDetails {
  title: string;
  taskType: TaskType;
  /** An ISO day. */
  date: string;
  customer: string;
  orderNumber: string;
}

/** What changes as the work goes on. */
export interface JobProgress {
  status: 'open' | 'done';
  notes: string;
  stateLeft: StateLeft | null;
}

export interface Job extends JobDetails, JobProgress {
  id: string;
  /** As it was when the job was opened, since it may change or leave the register. */
  turbine: Turbine;
  createdAt: string;
  updatedAt: string;
}

/** A job as a list shows it. */
export interface JobSummary extends Pick<Job, 'id' | 'title' | 'taskType' | 'date' | 'status'> {
  turbineId: string;
  turbineLabel: string;
  photoCount: number;
  reportCount: number;
  latestLmra: LmraOutcome | null;
}

/** A job with all that its report prints. */
export interface WholeJob {
  job: Job;
  lmras: Lmra[];
  photos: Photo[];
}

export interface JobCount {
  status: Job['status'];
  count: number;
}
