import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAddPosition } from './useAddPosition';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import { readExif } from '../../rules/exif';
import { setJobAwaitingPhotos } from '../../storage/work/awaitedPhotos';
import { importPhotos, type ImportOutcome } from '../../storage/work/importPhotos';
import { pendingPhotosOf, addPendingPhoto } from '../../storage/work/pendingPhotos';
import type { TaskControl } from '../../types/taskControl';
import { useLogError } from '../common/useErrorLog';
import { mutationKeys, queryKeys } from '../query/queryKeys';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

/** Pending photos are camera photos that could not be saved before. */
type Source = 'camera' | 'gallery' | 'pending';

type Outcome = 'denied' | (ImportOutcome & { source: Source });

export type AddPhotos = ProgressMutation<Source, Outcome>;

export function useIsAddingPhotos(): boolean {
  return useIsMutating({ mutationKey: mutationKeys.addPhotos }) > 0;
}

export function useAddPhotos(jobId: string): AddPhotos {
  const { t } = useTranslation();
  const services = useServices();
  const { camera, files, workDb, now } = services;
  const logError = useLogError('addPhotos');
  const showToast = useShowToast();
  const addPosition = useAddPosition(jobId);

  async function fromCamera({ onProgress }: TaskControl): Promise<Outcome> {
    const photos = await camera.takePhoto();
    if (photos === 'denied') return photos;

    const takenAt = now().toISOString();
    const pending = await Promise.all(
      photos.map(({ uri }) => addPendingPhoto(services, jobId, { uri, takenAt, position: null })),
    );
    const outcome = await importPhotos(services, jobId, pending, onProgress);
    outcome.addedIds.forEach((id) => addPosition(id));

    return { ...outcome, source: 'camera' };
  }

  async function fromGallery({ onProgress }: TaskControl): Promise<Outcome> {
    const photos = (await camera.pickImages('several')).map((photo) => readExif(photo, now()));
    const outcome = await services.keepAwakeDuring(() =>
      importPhotos(services, jobId, photos, onProgress),
    );
    // The picked files are only copies, so a photo that was not added is still in the gallery.
    await Promise.allSettled(photos.map(({ uri }) => files.remove(uri)));

    return { ...outcome, source: 'gallery' };
  }

  async function add(source: Source, control: TaskControl): Promise<Outcome> {
    if (source === 'pending') {
      const pending = await pendingPhotosOf(files, jobId);

      return { ...(await importPhotos(services, jobId, pending, control.onProgress)), source };
    }

    // This row only helps if the app is killed meanwhile, so a failed write must not block the camera.
    await setJobAwaitingPhotos(workDb, jobId).catch(logError);

    return source === 'camera' ? fromCamera(control) : fromGallery(control);
  }

  return useProgressMutation({
    mutationKey: mutationKeys.addPhotos,
    mutationFn: add,
    // A picker can stay open for long, so only the import from the gallery keeps the phone awake.
    keepAwake: false,
    cancelOnBlur: false,
    invalidates: queryKeys.jobs,
    onSuccess: (outcome) => {
      if (outcome !== 'denied' && outcome.failed > 0) logError(outcome.lastError);
    },
    onError: (error) => showToast({ message: failureMessage(t, t('photos.pickFailed'), error) }),
    onSettled: () => setJobAwaitingPhotos(workDb, null).catch(logError),
  });
}
