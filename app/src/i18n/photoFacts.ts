import type { Wording } from './createLocale';
import type { Photo } from '../types/photo';

/** When it was taken, or else when it was added, and it says which. */
export function photoTime({ takenAt, addedAt }: Photo, { t, format }: Wording): string {
  return t(takenAt === null ? 'photos.added' : 'photos.taken', {
    time: format.dateAndTime(takenAt ?? addedAt),
  });
}

export function photoPosition({ lat, lon }: Photo, { format }: Wording): string | null {
  return lat === null || lon === null ? null : format.coordinates({ lat, lon });
}
