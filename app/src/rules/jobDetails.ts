import { z } from 'zod';

import { parseLimit } from './weather/limit';
import { TASK_TYPES, type JobDetails } from '../types/job';
import { ACTIVITIES } from '../types/lmra';

export const MAX_JOB_TEXT_LENGTH = 80;

const line = z.string().normalize().trim().max(MAX_JOB_TEXT_LENGTH);

/** A lift can be planned before its lift plan exists, so the limit may stay empty. */
function isLiftLimit(text: string): boolean {
  return text.trim() === '' || parseLimit(text).problem === null;
}

/** Turns what the job form holds into a job's details. */
export const jobDetailsSchema = z
  .object({
    title: line.min(1),
    taskType: z.enum(TASK_TYPES),
    activity: z.enum(ACTIVITIES).nullable(),
    liftLimit: z.string(),
    date: z.iso.date(),
    customer: line,
    orderNumber: line,
  })
  .refine(({ activity, liftLimit }) => activity !== 'crane' || isLiftLimit(liftLimit), {
    path: ['liftLimit'],
  })
  .transform(({ liftLimit, ...details }): JobDetails => ({
    ...details,
    liftLimitMs: details.activity === 'crane' ? parseLimit(liftLimit).value : null,
  }));

export type JobFormValues = z.input<typeof jobDetailsSchema>;
