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

const LAST_BACKUP = 'lastBackupAt';

export function useLastBackupAt(): string | null | undefined {
  const { preferences } = useServices();

  return useQuery({
    queryKey: queryKeys.lastBackup,
    queryFn: () => preferences.getItem(LAST_BACKUP),
  }).data;
}

interface BackupTask extends LongTask<void, MadeBackup> {
  /** The part that was made last, while more are to come. `start` then makes the next. */
  unfinished: MadeBackup | null;
}

export function useBackup(): BackupTask {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { shareZip } = useSharing();

  const [unfinished, setUnfinished] = useState<MadeBackup | null>(null);
  const noteTime = useSave({
    write: () => services.preferences.setItem(LAST_BACKUP, services.now().toISOString()),
    refreshes: queryKeys.lastBackup,
  });

  const task: LongTask<void, MadeBackup> = useLongTask({
    mutationKey: ZIP_TASK,
    run: (_input, running) => makeBackup(services, settings, running, unfinished),
    onSuccess: (made) => {
      const isComplete = made.part.number === made.part.total;

      if (isComplete) noteTime.mutate();
      setUnfinished(isComplete ? null : made);
      shareZip(made.uri);
    },
    onFailure: (error) =>
      services.dialogs.tell({
        title: t('backup.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });

  return { ...task, unfinished };
}
