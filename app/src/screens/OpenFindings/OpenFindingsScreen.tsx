import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingList } from './FindingList';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/common/useNow';
import { useFindingList, useShareFindings } from '../../hooks/findings/useFindingList';
import { joinDistinct } from '../../i18n/joinDistinct';
import { berlinDay } from '../../rules/berlin';
import type { ScreenProps } from '../../types/navigation';

/** Lists the open findings of all turbines, or of the one that the route names. */
export function OpenFindingsScreen({
  navigation,
  route,
}: ScreenProps<'OpenFindings'>): ReactElement {
  const { t } = useTranslation();
  const { turbineId } = route.params;
  const today = berlinDay(useNow());
  const { list, loadMore } = useFindingList(today, turbineId);
  const share = useShareFindings(today, turbineId);

  const { open = 0, overdue = 0, major = 0 } = list.data?.counts ?? {};
  const urgent = joinDistinct(
    overdue > 0 ? t('openFindings.overdue', { count: overdue }) : null,
    major > 0 ? t('openFindings.major', { count: major }) : null,
  );

  return (
    <Screen>
      <BackHeader
        title={open > 0 ? t('openFindings.count', { count: open }) : t('openFindings.title')}
        subtitle={urgent === '' ? undefined : urgent}
        onBack={() => navigation.goBack()}
      />
      <QueryBoundary query={list}>
        {({ farms }) =>
          farms.length === 0 ? (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('openFindings.count', { count: 0 })}
              hint={t('openFindings.emptyHint')}
            />
          ) : (
            <FindingList farms={farms} today={today} onEndReached={loadMore} />
          )
        }
      </QueryBoundary>
      {open > 0 && (
        <Dock>
          <Button
            icon="share-variant-outline"
            label={t('openFindings.share')}
            busy={share.isPending}
            onPress={() => share.mutate()}
          />
        </Dock>
      )}
    </Screen>
  );
}
