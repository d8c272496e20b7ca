import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { readExif } from '../../rules/exif';
import { findJobAwaitingPhotos, setJobAwaitingPhotos } from '../../storage/work/awaitedPhotos';
import { importPhotos } from '../../storage/work/importPhotos';
import { addPendingPhoto } from '../../storage/work/pendingPhotos';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

/** Runs once at each start, and adds the photos that were left in the picker when the app was killed. */
export function usePhotoRecovery(): void {
  const { mutate: recoverPhotos } = useRecoverPhotos();

  useEffect(() => {
    recoverPhotos();
  }, [recoverPhotos]);
}

function useRecoverPhotos(): Mutation {
  const { t } = useTranslation();
  const services = useServices();
  const { workDb, camera, dialogs, logger, now } = services;
  const showToast = useShowToast();

  async function recover(): Promise<void> {
    const job = await findJobAwaitingPhotos(workDb);
    if (job === null) return;

    const count = await addRecovered(job.id).catch((error: unknown) => {
      logger.error('recoverPhotos', error);
      return 0;
    });
    if (count > 0) showToast({ message: t('photos.recovered', { count, title: job.title }) });
    else
      dialogs.alert({
        title: t('photos.lostTitle'),
        message: t('photos.lostMessage', { title: job.title }),
      });

    await setJobAwaitingPhotos(workDb, null);
  }

  /** Returns how many photos were saved. The others stay pending for a retry. */
  async function addRecovered(jobId: string): Promise<number> {
    const photos = await camera.recoverImages();
    const pending = await Promise.all(
      photos.map((photo) => addPendingPhoto(services, jobId, readExif(photo, now()))),
    );
    const { addedIds } = await importPhotos(services, jobId, pending);

    return addedIds.length;
  }

  return useAppMutation({
    mutationKey: ['recoverPhotos'],
    mutationFn: recover,
    invalidates: queryKeys.jobs,
  });
}
