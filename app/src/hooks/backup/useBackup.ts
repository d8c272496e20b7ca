import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '../../backup/format';
import { recordBackup } from '../../backup/lastBackup';
import { makeBackup } from '../../backup/makeBackup';
import { saveToFolder } from '../../backup/saveToFolder';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { BackupResult } from '../../types/backupFiles';
import type { TaskControl } from '../../types/taskControl';
import { mutationKeys, queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

type Destination = 'shareSheet' | 'folder';

/** `mutate` makes the next part of an unfinished backup, or else starts a new backup. */
interface BackupMutation extends ProgressMutation<Destination, BackupResult | null> {
  /** The zip that is being made goes to this destination. */
  pendingDestination: Destination | null;
  /** `saved` is the latest part that is known to be saved. */
  saved: BackupResult | null;
  /** An unconfirmed part went to the share sheet, which does not report whether it was saved. */
  unconfirmed: BackupResult | null;
  confirmSaved: (wasSaved: boolean) => void;
}

export function useBackup(): BackupMutation {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const showToast = useShowToast();

  const [saved, setSaved] = useState<BackupResult | null>(null);
  const [unconfirmed, setUnconfirmed] = useState<BackupResult | null>(null);
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);
  const record = useAppMutation({
    mutationKey: ['recordBackup'],
    mutationFn: (made: BackupResult) => recordBackup(services, made),
    invalidates: queryKeys.lastBackup,
  });

  function countAsSaved(made: BackupResult): void {
    setSaved(made);
    if (isLastPart(made)) record.mutate(made);
  }

  function makeNextPart(
    destination: Destination,
    control: TaskControl,
  ): Promise<BackupResult | null> {
    const previousPart = saved && !isLastPart(saved) ? saved : undefined;
    const make = () => makeBackup(services, settings, control, previousPart);

    setUnconfirmed(null);
    return destination === 'folder' ? saveToFolder(services.files, make, control) : make();
  }

  const mutation = useProgressMutation({
    mutationKey: mutationKeys.exportFile,
    mutationFn: makeNextPart,
    onMutate: (destination) => setPendingDestination(destination),
    onSettled: () => setPendingDestination(null),
    onSuccess: (made, destination) => {
      if (made === null) return;

      if (destination === 'folder') {
        countAsSaved(made);
        showToast({ message: t('backupFiles.savedAndChecked') });
      } else {
        services.sharing.share(made.uri, 'zip').then(
          () => setUnconfirmed(made),
          (error: unknown) => {
            services.logger.error('shareBackup', error);
            showToast({ message: t('common.shareFailed') });
          },
        );
      }
    },
    onError: (error) =>
      services.dialogs.alert({
        title: t('backup.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });

  function confirmSaved(wasSaved: boolean): void {
    if (wasSaved && unconfirmed) countAsSaved(unconfirmed);
    setUnconfirmed(null);
  }

  return { ...mutation, pendingDestination, saved, unconfirmed, confirmSaved };
}

function isLastPart({ part }: BackupResult): boolean {
  return part.number === part.total;
}
