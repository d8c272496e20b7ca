import type { SampleJoint } from './sampleBolts';
import type { Question } from '../../../app/src/rules/lmra/questions';
import type { FindingDetails } from '../../../app/src/types/finding';
import type { Job } from '../../../app/src/types/job';
import type { Part } from '../../../app/src/types/part';
import type { Photo } from '../../../app/src/types/photo';
import type { Services } from '../../../app/src/types/services';
import type { SiteNotes } from '../../../app/src/types/siteNotes';
import type { TimeEntry } from '../../../app/src/types/timeEntry';

/** A spot names a turbine of any directory. Both indexes count from 0. */
export type Spot = [farm: number, turbine: number];

export interface SampleLmra {
  /** The crew has read this gust at the turbine. */
  gust: string;
  /** The crew answers this question with No, which makes the result a stop. */
  no?: { questionId: Question['id']; note: string };
  /** The crew has answered only this many questions, so the LMRA stays a draft. */
  answeredCount?: number;
}

export type SamplePart = Partial<Omit<Part, 'id'>>;

export interface SampleFinding extends Partial<Omit<FindingDetails, 'dueDate'>> {
  id: string;
  /** The day counts from today. */
  dueDay?: number;
}

/** The whole crew spends this time on the job's day. */
export type SampleTime = Pick<TimeEntry, 'kind' | 'from' | 'to'> &
  Partial<Pick<TimeEntry, 'breakMinutes' | 'distanceKm'>>;

/** The scenes are in the order in which `drawnPhoto` has them. */
export const SCENES = ['door', 'flange', 'bolt', 'blade'] as const;

export interface SamplePhoto extends Partial<Pick<Photo, 'caption' | 'marks'>> {
  scene: (typeof SCENES)[number];
  /** The job makes this finding from the photo. */
  finding?: SampleFinding;
}

export interface SampleJob
  extends
    Pick<Job, 'title' | 'taskType' | 'activity'>,
    Partial<Pick<Job, 'liftLimitMs' | 'notes' | 'stateLeft'>> {
  /** The day counts from today, so -1 is yesterday. */
  day: number;
  at: Spot;
  times?: SampleTime[];
  bolts?: SampleJoint[];
  lmra?: SampleLmra;
  photos?: SamplePhoto[];
  parts?: SamplePart[];
  /** These findings have no photo in this job. */
  findings?: Partial<Record<'new' | 'stillThere' | 'fixed', SampleFinding[]>>;
}

export interface SampleSite extends Partial<SiteNotes> {
  at: Spot;
}

/** The week is saved with these services. */
export type WeekTools = Pick<
  Services,
  'workDb' | 'files' | 'preferences' | 'resizeImage' | 'newId' | 'now'
>;
