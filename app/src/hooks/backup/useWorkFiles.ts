import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { shareWorkFiles } from '../../backup/shareWorkFiles';
import { DAMAGE_DETECTED_KEY } from '../../contexts/QueryProvider';
import { failureMessage } from '../../i18n/failureMessage';
import { hasSetAsideWork, setWorkAside } from '../../storage/workFiles';
import type { BaseServices } from '../../types/services';
import { queryKeys } from '../query/queryKeys';
import type { Mutation } from '../query/useAppMutation';

// These hooks take their services as an argument, because they also run when the databases did not open.

export function useShareWorkFiles(services: BaseServices): Mutation {
  return useMutation({
    mutationKey: ['shareWorkFiles'],
    mutationFn: () => shareWorkFiles(services),
    onError: useAlertFailure(services),
  });
}

export function useSetWorkAside(services: BaseServices, onDone: () => void): Mutation {
  const { t } = useTranslation();

  async function confirmAndSetAside(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('damage.startEmptyQuestion'),
      message: t('damage.startEmptyMessage'),
      confirmLabel: t('damage.startEmptyConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;

    await setWorkAside(services.databaseFiles, services.now());
    onDone();
  }

  return useMutation({
    mutationKey: ['setWorkAside'],
    mutationFn: confirmAndSetAside,
    onError: useAlertFailure(services),
  });
}

export function useHasSetAsideWork({ databaseFiles }: BaseServices): boolean {
  const { data = false } = useQuery({
    queryKey: queryKeys.setAsideWork,
    queryFn: () => hasSetAsideWork(databaseFiles),
  });

  return data;
}

/** `QueryProvider` sets this flag when any read or write finds the database damaged. */
export function useIsDamageDetected(): boolean {
  const { data = false } = useQuery<boolean>({
    queryKey: DAMAGE_DETECTED_KEY,
    queryFn: skipToken,
  });

  return data;
}

function useAlertFailure({ dialogs }: BaseServices): (error: Error) => void {
  const { t } = useTranslation();

  return (error) =>
    dialogs.alert({
      title: t('damage.actionFailed'),
      message: failureMessage(t, t('damage.nothingDeleted'), error),
    });
}
