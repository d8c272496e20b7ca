import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useAddPosition } from './useAddPosition';
import { useAskBeforeLeaving } from './useConfirm';
import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { setJobAwaitingPictures } from '../storage/work/awaitedPictures';
import {
  importPictures,
  type ImportOutcome,
  type IncomingPicture,
} from '../storage/work/importPictures';
import type { Progress } from '../types/report';

/** Where the pictures come from, or those that failed before. */
type Source = 'camera' | 'gallery' | IncomingPicture[];

export interface AddPhotos extends Task<Source, 'denied' | ImportOutcome> {
  progress: Progress | null;
  /** They wait for a retry, also while others are added. */
  failed: IncomingPicture[];
}

export function useAddPhotos(jobId: string): AddPhotos {
  const { t } = useTranslation();
  const services = useServices();
  const { camera, workDb, now } = services;
  const client = useQueryClient();
  const showToast = useShowToast();
  const addPosition = useAddPosition(jobId);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failed, setFailed] = useState<IncomingPicture[]>([]);

  useAskBeforeLeaving(failed.length > 0);

  async function picturesFrom(source: Source): Promise<IncomingPicture[] | 'denied'> {
    if (source === 'gallery') return camera.pickPictures('several');
    if (source !== 'camera') return source;

    const pictures = await camera.takePicture();
    if (pictures === 'denied') return pictures;

    return pictures.map((picture) => ({ ...picture, takenAt: now().toISOString() }));
  }

  async function add(source: Source): Promise<'denied' | ImportOutcome> {
    await setJobAwaitingPictures(workDb, jobId);

    const pictures = await picturesFrom(source);
    if (pictures === 'denied') return pictures;

    const outcome = await importPictures(services, jobId, pictures, setProgress);
    setFailed((earlier) => [
      ...earlier.filter((picture) => !pictures.includes(picture)),
      ...outcome.failed,
    ]);
    if (source === 'camera') outcome.addedIds.forEach((id) => addPosition(id));

    return outcome;
  }

  const task = useTask({
    mutationKey: ['addPhotos'],
    mutationFn: add,
    onError: () => showToast({ message: t('photos.pickFailed') }),
    onSettled: async () => {
      setProgress(null);
      await Promise.allSettled([
        setJobAwaitingPictures(workDb, null),
        client.invalidateQueries({ queryKey: queryKeys.jobs }),
      ]);
    },
  });

  return { ...task, progress, failed };
}
