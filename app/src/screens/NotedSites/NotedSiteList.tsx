import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { RowList } from '../../components/RowList';
import { useDistinctions } from '../../hooks/directory/useDistinctions';
import { joinDistinct } from '../../i18n/joinDistinct';
import { nameAndSite } from '../../rules/turbineLabels';
import type { NotedSite } from '../../types/siteNotes';

/**
 * A turbine whose details are unknown is listed by its register number, and its row opens only the
 * notes.
 */
export function NotedSiteList({ sites }: { sites: NotedSite[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distinctionText = useDistinctions(sites.flatMap(({ turbine }) => turbine ?? []));

  return (
    <RowList
      data={sites}
      keyExtractor={({ turbineId }) => turbineId}
      renderItem={({ item: { turbineId, turbine, notes, isInDirectory } }) => (
        <ActionRow
          icon={isInDirectory ? 'wind-turbine' : 'wind-turbine-alert'}
          title={turbine ? joinDistinct(nameAndSite(turbine), distinctionText(turbine)) : turbineId}
          detail={joinDistinct(
            isInDirectory ? null : t('turbine.gone'),
            notes.towerId || notes.controlRoom || notes.access,
          )}
          onPress={() =>
            turbine
              ? navigation.navigate('Turbine', { turbineId })
              : navigation.navigate('SiteNotes', { turbineId, label: turbineId })
          }
        />
      )}
    />
  );
}
