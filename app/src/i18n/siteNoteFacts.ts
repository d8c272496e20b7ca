import type { TFunction } from 'i18next';

import { dotted } from '../rules/dotted';
import type { Fact } from '../types/fact';
import type { FarmNote, FarmNoteField } from '../types/siteNotes';

/** The label of a note that was taken from a neighbour names that neighbour. */
export function farmNoteFact(field: FarmNoteField, note: FarmNote | null, t: TFunction): Fact {
  const source = note?.neighbour ? t('siteNotes.notedAt', { name: note.neighbour.name }) : null;

  return { label: dotted(t(`siteNotes.fields.${field}`), source), value: note?.text ?? null };
}
