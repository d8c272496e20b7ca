import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';

export function PartsRow({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sheet } = useServiceSheet(jobId);
  const summaryOf = (count: number) => (count > 0 ? t('parts.count', { count }) : t('parts.none'));

  return (
    <ActionRow
      icon="package-variant-closed"
      title={t('parts.title')}
      detail={sheet && summaryOf(sheet.parts.length)}
      onPress={() => navigation.navigate('Parts', { jobId })}
    />
  );
}
