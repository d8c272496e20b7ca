import type { Turbine } from '@turmlog/contract';
import { z } from 'zod';

import { timeSchema } from './stored';

export const SITE_NOTE_FIELDS = ['towerId', 'controlRoom', 'access'] as const;
export type SiteNoteField = (typeof SITE_NOTE_FIELDS)[number];

/** A field without a note is an empty string. */
export type SiteNotes = Record<SiteNoteField, string>;

export const siteNoteSchema = z.object({
  turbineId: z.string(),
  field: z.enum(SITE_NOTE_FIELDS),
  text: z.string(),
  updatedAt: timeSchema,
});
export type SiteNote = z.infer<typeof siteNoteSchema>;

export interface NotedSite {
  turbineId: string;
  /** `turbine` is null if the turbine has left the directory and this phone has no copy of it. */
  turbine: Turbine | null;
  isInDirectory: boolean;
  notes: SiteNotes;
}

/** These notes also serve the other turbines of a farm. A tower ID never does. */
export type FarmNoteField = Exclude<SiteNoteField, 'towerId'>;

export interface FarmNote {
  text: string;
  /** `neighbour` is the turbine that the note is borrowed from, or null if the note is the turbine's own. */
  neighbour: Turbine | null;
}
