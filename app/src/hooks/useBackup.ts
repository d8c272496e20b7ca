import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useLinks } from './useLinks';
import { useLongTask, ZIP_TASK, type LongTask } from './useLongTask';
import { useSave } from './useSave';
import { problemOf } from '../backup/format';
import { makeBackup } from '../backup/makeBackup';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';

const LAST_BACKUP = 'lastBackupAt';

export function useLastBackupAt(): string | null | undefined {
  const { preferences } = useServices();

  return useQuery({
    queryKey: queryKeys.lastBackup,
    queryFn: () => preferences.getItem(LAST_BACKUP),
  }).data;
}

export function useBackup(): LongTask<void, string> {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const { shareZip } = useLinks();

  const noteTime = useSave({
    write: () => services.preferences.setItem(LAST_BACKUP, services.now().toISOString()),
    refreshes: queryKeys.lastBackup,
  });

  return useLongTask({
    mutationKey: ZIP_TASK,
    run: (_input, running) => makeBackup(services, settings, running),
    onSuccess: (uri) => {
      noteTime.mutate();
      shareZip(uri);
    },
    onFailure: (error) =>
      services.dialogs.tell({
        title: t('backup.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });
}
