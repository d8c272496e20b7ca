import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useAddPosition } from './useAddPosition';
import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { failureMessage } from '../i18n/failureMessage';
import { readExif } from '../rules/exif';
import { setJobAwaitingPictures } from '../storage/work/awaitedPictures';
import { heldPicturesOf, holdPicture } from '../storage/work/heldPictures';
import { importPictures, type ImportOutcome } from '../storage/work/importPictures';
import type { Progress } from '../types/running';

/** "held" are those from the camera that could not be saved before. */
type Source = 'camera' | 'gallery' | 'held';

type Outcome = 'denied' | (ImportOutcome & { source: Source });

export interface AddPhotos extends Task<Source, Outcome> {
  progress: Progress | null;
}

const ADD_PHOTOS = ['addPhotos'];

export function useIsAddingPhotos(): boolean {
  return useIsMutating({ mutationKey: ADD_PHOTOS }) > 0;
}

export function useAddPhotos(jobId: string): AddPhotos {
  const { t } = useTranslation();
  const services = useServices();
  const { camera, files, workDb, now } = services;
  const client = useQueryClient();
  const showToast = useShowToast();
  const addPosition = useAddPosition(jobId);
  const [progress, setProgress] = useState<Progress | null>(null);

  async function fromCamera(): Promise<Outcome> {
    const pictures = await camera.takePicture();
    if (pictures === 'denied') return pictures;

    const takenAt = now().toISOString();
    const held = await Promise.all(
      pictures.map(({ uri }) => holdPicture(services, jobId, { uri, takenAt, position: null })),
    );
    const outcome = await importPictures(services, jobId, held, setProgress);
    outcome.addedIds.forEach((id) => addPosition(id));

    return { ...outcome, source: 'camera' };
  }

  async function fromGallery(): Promise<Outcome> {
    const pictures = (await camera.pickPictures('several')).map((picture) =>
      readExif(picture, now()),
    );
    const outcome = await services.keepAwakeDuring(() =>
      importPictures(services, jobId, pictures, setProgress),
    );
    // Those that were not added are still in the gallery.
    await Promise.allSettled(pictures.map(({ uri }) => files.remove(uri)));

    return { ...outcome, source: 'gallery' };
  }

  async function add(source: Source): Promise<Outcome> {
    if (source === 'held') {
      const held = await heldPicturesOf(files, jobId);

      return { ...(await importPictures(services, jobId, held, setProgress)), source };
    }

    // This row only helps if the app is killed meanwhile, so a refused one does not bar the camera.
    await setJobAwaitingPictures(workDb, jobId).catch(() => undefined);

    return source === 'camera' ? fromCamera() : fromGallery();
  }

  const task = useTask({
    mutationKey: ADD_PHOTOS,
    mutationFn: add,
    onError: (error) => showToast({ message: failureMessage(t, t('photos.pickFailed'), error) }),
    onSettled: async () => {
      setProgress(null);
      await Promise.allSettled([
        setJobAwaitingPictures(workDb, null),
        client.invalidateQueries({ queryKey: queryKeys.jobs }),
      ]);
    },
  });

  return { ...task, progress };
}
