import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { useIsCompanyMissing } from '../../hooks/settings/useIsCompanyMissing';

export function MissingCompany(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsCompanyMissing()) return null;

  return (
    <ListCard>
      <ActionRow
        icon="domain"
        title={t('company.enter')}
        detail={t('company.missing')}
        onPress={() => navigation.navigate('Company')}
      />
    </ListCard>
  );
}
