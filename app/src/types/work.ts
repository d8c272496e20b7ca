import { z } from 'zod';

import { favoriteSchema } from './favorite';
import { findingEntrySchema, findingPhotoSchema, findingSchema } from './finding';
import { jobSchema } from './job';
import { backedUpLmraSchema, jobDraftSchema } from './lmra';
import { pendingPhotoSchema, photoSchema } from './photo';
import { logoSchema, reportSchema } from './report';
import { savedSheetSchema } from './serviceSheet';
import { signatureSchema } from './signature';
import { siteNoteSchema } from './siteNotes';
import { wrenchSchema } from './torque';

/** This lists every kind of record that a user makes. docs/adding-data.md has the steps for a new kind. */
export const workSchema = z.object({
  // A restore writes the kinds in this order, so each stands after those that it refers to.
  jobs: z.array(jobSchema),
  photos: z.array(photoSchema),
  findings: z.array(findingSchema),
  findingEntries: z.array(findingEntrySchema),
  findingPhotos: z.array(findingPhotoSchema),
  serviceSheets: z.array(savedSheetSchema),
  lmras: z.array(backedUpLmraSchema),
  reports: z.array(reportSchema),
  signatures: z.array(signatureSchema),
  lmraDrafts: z.array(jobDraftSchema),
  heldPictures: z.array(pendingPhotoSchema),
  favorites: z.array(favoriteSchema),
  siteNotes: z.array(siteNoteSchema),
  wrenches: z.array(wrenchSchema),
  logos: z.array(logoSchema).max(1),
});

export const KINDS = workSchema.keyof().options;
export type Kind = keyof typeof workSchema.shape;

export type Records = { [K in Kind]: z.infer<typeof workSchema>[K][number] };
export type Work = { [K in Kind]: Records[K][] };

/** A record that has a `filePath` owns that file, and a backup carries it along. */
export type KindWithFile = { [K in Kind]: 'filePath' extends keyof Records[K] ? K : never }[Kind];

/**
 * A restore does not compare these fields by themselves, because they never change or go with
 * another field. Every other field needs a rule and a text, so a new one cannot be forgotten.
 */
interface UncomparedFields {
  jobs: 'id' | 'turbine' | 'createdAt' | 'updatedAt';
  photos: 'id' | 'jobId' | 'filePath' | 'takenAt' | 'addedAt' | 'lon';
  findings: 'id' | 'turbine';
  findingEntries: 'findingId' | 'jobId' | 'day' | 'jobCreatedAt' | 'recordedOn';
  findingPhotos: 'findingId' | 'jobId' | 'photoId';
  serviceSheets: 'jobId';
  lmras: keyof Records['lmras'];
  reports: 'id' | 'jobId' | 'filePath' | 'sizeBytes' | 'createdAt';
  signatures:
    'jobId' | 'role' | 'name' | 'strokes' | 'isAbsent' | 'signedContent' | 'signedFindings';
  lmraDrafts: 'jobId' | 'startedAt' | 'touchedAt';
  heldPictures: 'jobId' | 'filePath';
  favorites: 'turbine' | 'addedAt';
  siteNotes: 'turbineId' | 'field' | 'updatedAt';
  wrenches: 'id' | 'pressureUnit' | 'torqueUnit' | 'updatedAt';
  logos: never;
}

export type ComparedFields = { [K in Kind]: Exclude<keyof Records[K], UncomparedFields[K]> };
