export const SITE_NOTE_FIELDS = ['towerId', 'controlRoom', 'access'] as const;
export type SiteNoteField = (typeof SITE_NOTE_FIELDS)[number];

/** Empty where nothing is noted. */
export type SiteNotes = Record<SiteNoteField, string>;

/** Each field has its own time, so that a restore can merge them one by one. */
export interface SiteNote {
  turbineId: string;
  field: SiteNoteField;
  text: string;
  updatedAt: string;
}
