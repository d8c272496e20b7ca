import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { useNotedSites } from '../../hooks/site/useSiteNotes';

export function SiteNotesRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sites = [] } = useNotedSites();
  if (sites.length === 0) return null;

  return (
    <ListCard>
      <ActionRow
        icon="note-text-outline"
        title={t('siteNotes.title')}
        detail={t('siteNotes.all')}
        onPress={() => navigation.navigate('NotedSites')}
      />
    </ListCard>
  );
}
