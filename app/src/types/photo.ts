import type { Position } from '@turmlog/contract';
import { z } from 'zod';

import { idSchema, timeSchema } from './stored';

export const FINDINGS = ['minor', 'major'] as const;
export type Finding = (typeof FINDINGS)[number];

export const photoSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  /** The path is relative to the documents folder, which iOS moves on an update. */
  filePath: z.string(),
  caption: z.string(),
  finding: z.enum(FINDINGS).nullable(),
  /** The time is null when the picture does not tell. */
  takenAt: timeSchema.nullable(),
  addedAt: timeSchema,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** A held file is a camera picture that has not become a photo yet. */
export const heldFileSchema = z.object({
  jobId: idSchema,
  filePath: z.string().regex(/^held\/[\w-]+\.jpg$/),
});

export type PhotoChange = Partial<Pick<Photo, 'caption' | 'finding' | 'lat' | 'lon'>>;

/** A full-size picture on its way to becoming a photo. */
export interface IncomingPicture extends Pick<Photo, 'takenAt'> {
  uri: string;
  position: Position | null;
}
