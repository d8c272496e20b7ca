import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { RowList } from '../../components/RowList';
import { useDistinctions } from '../../hooks/useDistinctions';
import { dotted } from '../../rules/dotted';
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
      renderItem={({ item: { turbineId, turbine, notes, isRegistered } }) => (
        <ActionRow
          icon={isRegistered ? 'wind-turbine' : 'wind-turbine-alert'}
          title={turbine ? dotted(nameAndSite(turbine), distinctionText(turbine)) : turbineId}
          detail={dotted(
            isRegistered ? null : t('turbine.gone'),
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
