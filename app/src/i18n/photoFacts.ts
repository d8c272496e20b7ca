import type { Localizer } from './createLocalizer';
import { MARK_SHAPES, type Mark } from '../types/mark';
import type { Photo } from '../types/photo';

/** Says when the photo was taken or, if that is unknown, when it was added. */
export function photoTime({ takenAt, addedAt }: Photo, { t, format }: Localizer): string {
  return t(takenAt === null ? 'photos.added' : 'photos.taken', {
    time: format.dateAndTime(takenAt ?? addedAt),
  });
}

export function photoPosition({ lat, lon }: Photo, { format }: Localizer): string | null {
  return lat === null || lon === null ? null : format.coordinates({ lat, lon });
}

/** Counts the marks by shape, as in "1 arrow, 2 circles". */
export function marksText(marks: Mark[], { t }: Localizer): string {
  const counts = MARK_SHAPES.flatMap((shape) => {
    const count = marks.filter((mark) => mark.shape === shape).length;

    return count > 0 ? t(`marks.counts.${shape}`, { count }) : [];
  });

  return counts.join(', ') || t('marks.none');
}
