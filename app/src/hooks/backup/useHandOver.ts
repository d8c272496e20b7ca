import { useTranslation } from 'react-i18next';

import { problemOf } from '../../backup/format';
import { makeHandOver } from '../../backup/makeHandOver';
import { useServices } from '../../contexts/ServicesContext';
import type { HandOverRequest } from '../../types/backup';
import type { HandOverResult } from '../../types/backupFiles';
import { useSharing } from '../common/useSharing';
import { useMarkHandedOver } from '../jobs/useColleagueMark';
import { mutationKeys } from '../query/queryKeys';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

/**
 * Makes a hand-over, shares it and marks its jobs. `onComplete` follows the share sheet, unless a
 * file was left out.
 */
export function useHandOver(
  onComplete: () => void,
): ProgressMutation<HandOverRequest, HandOverResult> {
  const { t } = useTranslation();
  const services = useServices();
  const { share } = useSharing();
  const mark = useMarkHandedOver();

  return useProgressMutation({
    mutationKey: mutationKeys.exportFile,
    mutationFn: (request: HandOverRequest, control) => makeHandOver(services, request, control),
    onSuccess: ({ uri, lostFiles }, { jobIds }) =>
      share(uri, 'zip', () => {
        mark.mutate(jobIds);
        if (lostFiles.length === 0) onComplete();
      }),
    onError: (error) =>
      services.dialogs.alert({
        title: t('handOver.notMade'),
        message: t(`backup.problem.${problemOf(error)}`),
      }),
  });
}
