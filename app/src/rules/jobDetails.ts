import { z } from 'zod';

import { TASK_TYPES, type JobDetails } from '../types/job';

export const MAX_JOB_TEXT_LENGTH = 80;

const line = z.string().normalize().trim().max(MAX_JOB_TEXT_LENGTH);

export const jobDetailsSchema = z.object({
  title: line.min(1),
  taskType: z.enum(TASK_TYPES),
  date: z.iso.date(),
  customer: line,
  orderNumber: line,
}) satisfies z.ZodType<JobDetails>;
