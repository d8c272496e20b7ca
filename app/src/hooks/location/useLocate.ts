import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { Fix, LocationProblem } from '../../types/location';
import { useLinks } from '../common/useLinks';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

/** Finds the phone's position once, and tells the user when it cannot. */
export function useLocate(): Mutation<void, Fix | LocationProblem> {
  const { t } = useTranslation();
  const { location } = useServices();
  const showToast = useShowToast();
  const { openSystemSettings } = useLinks();

  const unavailable = { message: t('map.locationUnavailable') };
  const denied = {
    message: t('map.locationDenied'),
    action: { label: t('common.allow'), onPress: openSystemSettings },
  };

  return useAppMutation({
    mutationKey: ['locate'],
    mutationFn: () => location.locate(),
    onSuccess: (result) => {
      if (result === 'denied') showToast(denied);
      if (result === 'unavailable') showToast(unavailable);
    },
    onError: () => showToast(unavailable),
  });
}
