import type { TFunction } from 'i18next';

import { joinDistinct } from './joinDistinct';
import type { Fact } from '../types/fact';
import type { FarmNote, FarmNoteField } from '../types/siteNotes';

/** If the note comes from another turbine of the farm, its label names that turbine. */
export function farmNoteFact(field: FarmNoteField, note: FarmNote | null, t: TFunction): Fact {
  const source = note?.neighbour ? t('siteNotes.notedAt', { name: note.neighbour.name }) : null;

  return { label: joinDistinct(t(`siteNotes.fields.${field}`), source), value: note?.text ?? null };
}
