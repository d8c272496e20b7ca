import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';
import { boltsSummary } from '../../i18n/boltTexts';
import { useLocalizer } from '../../i18n/LocaleProvider';

export function BoltsRow({ jobId }: { jobId: string }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { data: sheet } = useServiceSheet(jobId);

  return (
    <ActionRow
      icon="nut"
      title={localizer.t('bolts.title')}
      detail={sheet && boltsSummary(sheet.bolts, localizer)}
      onPress={() => navigation.navigate('Bolts', { jobId })}
    />
  );
}
