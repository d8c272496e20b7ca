import type { Localizer } from './createLocalizer';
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
