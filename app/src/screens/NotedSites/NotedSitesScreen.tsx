import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotedSiteList } from './NotedSiteList';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useNotedSites } from '../../hooks/site/useSiteNotes';
import type { ScreenProps } from '../../types/navigation';

/** This list also leads to the notes of turbines that are no longer on the map or in the search. */
export function NotedSitesScreen({ navigation }: ScreenProps<'NotedSites'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotedSites();

  return (
    <Screen>
      <BackHeader title={t('siteNotes.title')} onBack={() => navigation.goBack()} />
      <Divider />
      <QueryBoundary query={query}>
        {(sites) =>
          sites.length === 0 ? (
            <EmptyState
              icon="note-text-outline"
              title={t('siteNotes.none')}
              hint={t('siteNotes.noneHint')}
            />
          ) : (
            <NotedSiteList sites={sites} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
