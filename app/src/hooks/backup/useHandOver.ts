import { useTranslation } from 'react-i18next';

import { problemOf } from '../../backup/format';
import { makeHandOver } from '../../backup/makeHandOver';
import { useServices } from '../../contexts/ServicesContext';
import type { HandOverRequest } from '../../types/backup';
import type { HandOverResult } from '../../types/backupFiles';
import { useSharing } from '../common/useSharing';
import { mutationKeys } from '../query/queryKeys';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

/** Makes a hand-over and shares it. `onComplete` follows the share sheet, unless a file was left out. */
export function useHandOver(
  onComplete: () => void,
): ProgressMutation<HandOverRequest, HandOverResult> {
  const { t } = useTranslation();
  const services = useServices();
  const { share } = useSharing();

  return useProgressMutation({
    mutationKey: mutationKeys.exportFile,
    mutationFn: (request: HandOverRequest, control) => makeHandOver(services, request, control),
    onSuccess: ({ uri, lostFiles }) =>
      share(uri, 'zip', lostFiles.length === 0 ? onComplete : undefined),
    onError: (error) =>
      services.dialogs.alert({
        title: t('handOver.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });
}
