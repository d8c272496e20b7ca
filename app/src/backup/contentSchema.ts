import { turbineSchema } from '@turmlog/contract';
import { z } from 'zod';

import { settingsSchema } from '../rules/settings';
import { photoPath } from '../storage/work/photos';
import { chartSchema } from '../storage/work/wrenches';
import { changeTimesSchema, type BackupContent, type Work } from '../types/backup';
import { STATES_LEFT, TASK_TYPES } from '../types/job';
import { lmraFormSchema, lmraSchema } from '../types/lmra';
import { FINDINGS } from '../types/photo';
import { SITE_NOTE_FIELDS } from '../types/siteNotes';
import { PRESSURE_UNITS, TORQUE_UNITS } from '../types/torque';

const id = z.string().regex(/^[\w-]+$/);
const time = z.iso.datetime();

const jobSchema = z.object({
  id,
  turbine: turbineSchema,
  title: z.string(),
  taskType: z.enum(TASK_TYPES),
  date: z.iso.date(),
  customer: z.string(),
  orderNumber: z.string(),
  status: z.enum(['open', 'done']),
  notes: z.string(),
  stateLeft: z.enum(STATES_LEFT).nullable(),
  createdAt: time,
  updatedAt: time,
  changedAt: changeTimesSchema,
});

const photoSchema = z
  .object({
    id,
    jobId: id,
    filePath: z.string(),
    caption: z.string(),
    finding: z.enum(FINDINGS).nullable(),
    takenAt: time.nullable(),
    addedAt: time,
    changedAt: changeTimesSchema,
    lat: z.number().nullable(),
    lon: z.number().nullable(),
  })
  // Under any other name it could replace another photo's file.
  .refine((photo) => photo.filePath === photoPath(photo.id));

const reportSchema = z.object({
  id,
  jobId: id,
  filePath: z.string().regex(/^reports\/[\w-]+\.pdf$/),
  sizeBytes: z.int(),
  createdAt: time,
});

const wrenchSchema = z.object({
  id,
  name: z.string(),
  pressureUnit: z.enum(PRESSURE_UNITS),
  torqueUnit: z.enum(TORQUE_UNITS),
  chart: chartSchema,
  updatedAt: time,
});

const workSchema = z.object({
  jobs: z.array(jobSchema),
  photos: z.array(photoSchema),
  lmras: z.array(lmraSchema),
  reports: z.array(reportSchema),
  lmraDrafts: z.array(z.object({ jobId: id, form: lmraFormSchema, touchedAt: time })),
  heldPictures: z.array(z.object({ jobId: id, filePath: z.string().regex(/^held\/[\w-]+\.jpg$/) })),
  favorites: z.array(z.object({ turbine: turbineSchema, addedAt: time })),
  siteNotes: z.array(
    z.object({
      turbineId: z.string(),
      field: z.enum(SITE_NOTE_FIELDS),
      text: z.string(),
      updatedAt: time,
    }),
  ),
  wrenches: z.array(wrenchSchema),
  logo: z.string().startsWith('data:image/png;base64,').nullable(),
});

export const contentSchema: z.ZodType<BackupContent> = z.object({
  work: workSchema,
  settings: settingsSchema,
});

export function filePathsOf({ photos, reports, heldPictures }: Work): string[] {
  return [...photos, ...reports, ...heldPictures].map(({ filePath }) => filePath);
}
