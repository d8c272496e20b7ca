import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useLongTask, ZIP_TASK } from './useLongTask';
import { useSave } from './useSave';
import { problemOf } from '../backup/format';
import { recordBackup } from '../backup/lastBackup';
import { makeBackup } from '../backup/makeBackup';
import { saveToFolder } from '../backup/saveToFolder';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import type { MadeBackup } from '../types/backupFiles';
import type { Progress, Running } from '../types/running';

type Destination = 'shareSheet' | 'folder';

interface BackupTask {
  /** Makes the next part of an unfinished backup, or else starts a new one. */
  start: (destination: Destination) => void;
  cancel: () => void;
  /** The zip that is being made goes here. */
  runningFor: Destination | null;
  progress: Progress | null;
  /** This is the latest part that is known to be saved. */
  saved: MadeBackup | null;
  /** This part went to the share sheet, which does not tell what became of it. */
  unconfirmed: MadeBackup | null;
  answerWasSaved: (wasSaved: boolean) => void;
}

export function useBackup(): BackupTask {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const showToast = useShowToast();

  const [saved, setSaved] = useState<MadeBackup | null>(null);
  const [unconfirmed, setUnconfirmed] = useState<MadeBackup | null>(null);
  const record = useSave({
    write: (made: MadeBackup) => recordBackup(services, made),
    refreshes: queryKeys.lastBackup,
  });

  function countAsSaved(made: MadeBackup): void {
    setSaved(made);
    if (isLastPart(made)) record.mutate(made);
  }

  function run(destination: Destination, running: Running): Promise<MadeBackup | null> {
    const before = saved && !isLastPart(saved) ? saved : undefined;
    const make = () => makeBackup(services, settings, running, before);

    setUnconfirmed(null);
    return destination === 'folder' ? saveToFolder(services.files, make, running) : make();
  }

  const {
    start,
    cancel,
    progress,
    pendingInput: runningFor,
  } = useLongTask({
    mutationKey: ZIP_TASK,
    run,
    onSuccess: (made, destination) => {
      if (made === null) return;

      if (destination === 'folder') {
        countAsSaved(made);
        showToast({ message: t('backupFiles.savedAndChecked') });
      } else {
        services.sharing.share(made.uri, 'zip').then(
          () => setUnconfirmed(made),
          () => showToast({ message: t('common.shareFailed') }),
        );
      }
    },
    onFailure: (error) =>
      services.dialogs.tell({
        title: t('backup.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });

  function answerWasSaved(wasSaved: boolean): void {
    if (wasSaved && unconfirmed) countAsSaved(unconfirmed);
    setUnconfirmed(null);
  }

  return { start, cancel, runningFor, progress, saved, unconfirmed, answerWasSaved };
}

function isLastPart({ part }: MadeBackup): boolean {
  return part.number === part.total;
}
