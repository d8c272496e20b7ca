import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { Position } from '../types/map';

interface HandOffs {
  openDirections: (destination: Position) => void;
  openWebPage: (url: string) => void;
  openSystemSettings: () => void;
}

/** Hand-offs to other apps, which say so when the phone has none for the job. */
export function useLinks(): HandOffs {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useShowToast();

  function reportFailure(opening: Promise<void>): void {
    opening.catch(() => showToast({ message: t('common.noAppForThis') }));
  }

  return {
    openDirections: ({ lat, lon }) => reportFailure(links.openDirections({ lat, lon })),
    openWebPage: (url) => reportFailure(links.openWebPage(url)),
    openSystemSettings: () => reportFailure(links.openSystemSettings()),
  };
}
