import type { PlaceCategory } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';

/** The notice is shown with hospitals, because someone who looks for one may need an ambulance. */
export function EmergencyNotice({ category }: { category: PlaceCategory }): ReactElement | null {
  const { t } = useTranslation();
  if (category !== 'hospital') return null;

  return (
    <Column paddingX="l" paddingY="s">
      <Notice tone="caution" title={t('nearby.emergency')} detail={t('nearby.emergencyHint')} />
    </Column>
  );
}
