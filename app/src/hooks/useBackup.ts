import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useLongTask, ZIP_TASK, type LongTask } from './useLongTask';
import { useSave } from './useSave';
import { useSharing } from './useSharing';
import { problemOf } from '../backup/format';
import { makeBackup } from '../backup/makeBackup';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import type { MadeBackup } from '../types/backup';
import type { Running } from '../types/running';

const LAST_BACKUP = 'lastBackupAt';

export function useLastBackupAt(): string | null | undefined {
  const { preferences } = useServices();

  return useQuery({
    queryKey: queryKeys.lastBackup,
    queryFn: () => preferences.getItem(LAST_BACKUP),
  }).data;
}

/** `start` takes the parts so far, and makes the one after them. */
interface BackupTask extends LongTask<MadeBackup[], MadeBackup> {
  /** Those of the latest backup. The phone keeps only the last one's file. */
  madeParts: MadeBackup[];
}

export function useBackup(): BackupTask {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { shareZip } = useSharing();

  const [madeParts, setMadeParts] = useState<MadeBackup[]>([]);
  const noteTime = useSave({
    write: () => services.preferences.setItem(LAST_BACKUP, services.now().toISOString()),
    refreshes: queryKeys.lastBackup,
  });

  const task = useLongTask({
    mutationKey: ZIP_TASK,
    run: (earlier: MadeBackup[], running: Running) =>
      makeBackup(services, settings, running, earlier.at(-1)),
    onSuccess: (made) => {
      const { number, total } = made.part;

      if (number === total) noteTime.mutate();
      setMadeParts((parts) => [...parts.slice(0, number - 1), made]);
      shareZip(made.uri);
    },
    onFailure: (error) =>
      services.dialogs.tell({
        title: t('backup.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });

  return { ...task, madeParts };
}
