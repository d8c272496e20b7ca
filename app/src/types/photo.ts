import type { Position } from '@turmlog/contract';
import { z } from 'zod';

import { markSchema } from './mark';
import { idSchema, timeSchema } from './stored';

export const photoSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  /** The path is relative to the documents folder, which iOS moves on an update. */
  filePath: z.string(),
  caption: z.string(),
  /** The marks are drawn over the photo, whose file never changes. The latest comes last. */
  marks: z.array(markSchema),
  /** The time is null if the photo's EXIF data has no usable one. */
  takenAt: timeSchema.nullable(),
  addedAt: timeSchema,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** A pending photo is one from the camera that could not be saved to its job yet. */
export const pendingPhotoSchema = z.object({
  jobId: idSchema,
  filePath: z.string().regex(/^held\/[\w-]+\.jpg$/),
});

export type PhotoChange = Partial<Pick<Photo, 'caption' | 'lat' | 'lon'>>;

/** An incoming photo is still at full size and has not been saved to a job yet. */
export interface IncomingPhoto extends Pick<Photo, 'takenAt'> {
  uri: string;
  position: Position | null;
}
