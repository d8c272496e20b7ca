import type { Position } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { Publisher } from '../../types/services';

interface LinkActions {
  openDirections: (destination: Position) => void;
  dial: (number: string) => void;
  openWebPage: (url: string) => void;
  openPublisherPage: (page: keyof Publisher) => void;
  openSystemSettings: () => void;
}

/** Returns actions that open other apps. Each shows a toast if the phone has no suitable app. */
export function useLinks(): LinkActions {
  const { t } = useTranslation();
  const { links, publisher, logger } = useServices();
  const showToast = useShowToast();

  function reportFailure(opening: Promise<void>, message = t('common.noAppForThis')): void {
    opening.catch((error: unknown) => {
      logger.error('openLink', error);
      showToast({ message });
    });
  }

  return {
    openDirections: ({ lat, lon }) => reportFailure(links.openDirections({ lat, lon })),

    // iOS reports a call that the user cancels just as it reports a tablet without a dialler.
    dial: (number) => reportFailure(links.dial(number), t('common.noCall', { number })),
    openWebPage: (url) => reportFailure(links.openWebPage(url)),
    openPublisherPage: (page) => reportFailure(links.openWebPage(publisher[page])),
    openSystemSettings: () => reportFailure(links.openSystemSettings()),
  };
}
