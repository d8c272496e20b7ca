import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { useSettings } from '../../contexts/SettingsContext';
import { useAccess } from '../../hooks/billing/useEntitlement';

/** Leads a user who can make PDFs to the company's fields, for as long as no company is entered. */
export function MissingCompany(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useSettings();
  const makesPdfs = useAccess('pdf').isAllowed;
  if (!makesPdfs || company.trim() !== '') return null;

  return (
    <ListCard>
      <ActionRow
        icon="domain"
        title={t('sender.enter')}
        detail={t('sender.missing')}
        onPress={() => navigation.navigate('Sender')}
      />
    </ListCard>
  );
}
