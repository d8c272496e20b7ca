import type { UseQueryResult } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenByFilters } from './HiddenByFilters';
import { EmptyState } from '../../components/EmptyState';
import { Column, Divider, Row } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowList } from '../../components/RowList';
import { Text } from '../../components/Text';
import { TurbineRow } from '../../components/TurbineRow';
import { useDistinctions } from '../../hooks/directory/useDistinctions';
import type { TurbineSearch } from '../../hooks/directory/useTurbineSearch';

interface Props {
  search: UseQueryResult<TurbineSearch>;
  onOpen: (turbine: Turbine, query: string) => void;
}

export function SearchResults({ search, onOpen }: Props): ReactElement {
  return (
    <QueryBoundary query={search}>
      {(result) => (
        <>
          {result.hiddenByFilters > 0 && <HiddenByFilters count={result.hiddenByFilters} />}
          <Results result={result} onOpen={onOpen} />
        </>
      )}
    </QueryBoundary>
  );
}

function Results({
  result,
  onOpen,
}: {
  result: TurbineSearch;
  onOpen: Props['onOpen'];
}): ReactElement {
  const { t } = useTranslation();
  const { term, near, typedPosition, turbines, similar, notedTowers, hiddenByFilters } = result;
  const listed = similar.length > 0 ? similar : turbines;
  const distinctionText = useDistinctions(listed);

  if (listed.length === 0) {
    const hint = t(typedPosition ? 'search.nothingAtPosition' : 'search.nothingHint');
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.nothing')}
        hint={hiddenByFilters > 0 ? undefined : hint}
      />
    );
  }

  return (
    <>
      {similar.length > 0 ? <SimilarHeading /> : <Summary result={result} />}
      <Divider />
      <RowList
        // The key remounts the list, so that new results start at the top.
        key={`${term} ${hiddenByFilters}`}
        data={listed}
        keyExtractor={(turbine) => turbine.id}
        renderItem={({ item }) => (
          <TurbineRow
            turbine={item}
            term={typedPosition ? '' : term}
            distanceFrom={typedPosition ?? near}
            distinction={distinctionText(item)}
            towerId={notedTowers.find(({ turbine }) => turbine.id === item.id)?.towerId}
            onPress={() => onOpen(item, term)}
          />
        )}
      />
    </>
  );
}

/** The heading stays above the list as it scrolls, so that nobody takes a guess for a match. */
function SimilarHeading(): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="hair" paddingX="l" paddingY="m">
      <Text role="heading" variant="label">
        {t('search.similar')}
      </Text>
      <Text variant="caption" color="textMuted" aria-live="polite">
        {t('search.similarHint')}
      </Text>
    </Column>
  );
}

function Summary({ result }: { result: TurbineSearch }): ReactElement {
  const { t } = useTranslation();
  const count = result.turbines.length;

  return (
    <Row wrap justify="space-between" paddingX="l" paddingY="m">
      <Text variant="caption" weight="semibold" color="textMuted" aria-live="polite">
        {result.capped ? t('search.capped', { cap: count }) : t('search.count', { count })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(orderHintOf(result))}
      </Text>
    </Row>
  );
}

function orderHintOf({ typedPosition, near, capped }: TurbineSearch) {
  if (typedPosition) return 'search.nearestToPosition';
  if (near) return 'search.nearestFirst';

  return capped ? 'search.cappedHint' : 'search.bestFirst';
}
