import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { isRoughFix } from '../../rules/roughPosition';
import { isWithinLast, MINUTE_MILLIS } from '../../rules/time';
import { changePhoto } from '../../storage/work/photos';
import { queryKeys } from '../query/queryKeys';

/** The permission dialog can stay open for long, and a late position may be from another place. */
const MAX_FIX_DELAY_MILLIS = MINUTE_MILLIS;

/** Gives a photo that was just taken the phone's position, if a precise one arrives. Saving the photo does not wait for it. */
export function useAddPosition(jobId: string): (photoId: string) => void {
  const { workDb, location, now } = useServices();
  const client = useQueryClient();

  const { mutate } = useMutation({
    mutationKey: ['addPhotoPosition'],
    mutationFn: async (photoId: string) => {
      const requestedAt = now().toISOString();
      const fix = await location.locate({ offersToSwitchOn: false });
      if (fix === 'denied' || fix === 'unavailable' || isRoughFix(fix)) return;

      if (isWithinLast(MAX_FIX_DELAY_MILLIS, requestedAt, now())) {
        await changePhoto(workDb, photoId, { lat: fix.lat, lon: fix.lon });
      }
    },
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.photos(jobId) }),
  });

  return mutate;
}
