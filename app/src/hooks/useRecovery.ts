import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { findJobAwaitingPictures, setJobAwaitingPictures } from '../storage/work/awaitedPictures';
import { importPictures } from '../storage/work/importPictures';
import { clearAwayStrayFiles } from '../storage/work/keptFiles';

/** Once at each start, deals with what a killed app or a failed write left behind. */
export function useRecovery(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { workDb, camera, dialogs } = services;
  const client = useQueryClient();
  const showToast = useShowToast();

  async function recoverPictures(): Promise<void> {
    const job = await findJobAwaitingPictures(workDb);
    if (job === null) return;

    const pictures = await camera.recoverPictures().catch(() => []);
    const { addedIds } = await importPictures(services, job.id, pictures);

    if (addedIds.length > 0 && addedIds.length === pictures.length) {
      showToast({ message: t('photos.recovered', { count: addedIds.length, title: job.title }) });
    } else {
      dialogs.tell({
        title: t('photos.lostTitle'),
        message: t('photos.lostMessage', { title: job.title }),
      });
    }

    await client.invalidateQueries({ queryKey: queryKeys.jobs });
    await setJobAwaitingPictures(workDb, null);
  }

  useQuery({
    queryKey: queryKeys.recovery,
    queryFn: () => Promise.allSettled([recoverPictures(), clearAwayStrayFiles(services)]),
  });
}
