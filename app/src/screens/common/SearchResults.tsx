import type { UseQueryResult } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenByFilters } from './HiddenByFilters';
import { EmptyState } from '../../components/EmptyState';
import { Divider, Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { RowList } from '../../components/RowList';
import { Text } from '../../components/Text';
import { TurbineRow } from '../../components/TurbineRow';
import type { TurbineSearch } from '../../hooks/useTurbineSearch';

interface Props {
  search: UseQueryResult<TurbineSearch>;
  onOpen: (turbine: Turbine, query: string) => void;
}

export function SearchResults({ search, onOpen }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Loaded query={search}>
      {({ term, near, turbines, capped, hiddenByFilters }) => (
        <>
          {hiddenByFilters > 0 && <HiddenByFilters count={hiddenByFilters} />}
          {turbines.length === 0 ? (
            <EmptyState
              icon="magnify-close"
              title={t('search.nothing')}
              hint={hiddenByFilters > 0 ? undefined : t('search.nothingHint')}
            />
          ) : (
            <>
              <Summary count={turbines.length} capped={capped} isByDistance={near !== null} />
              <Divider />
              <RowList
                // New results start at the top.
                key={`${term} ${hiddenByFilters}`}
                data={turbines}
                keyExtractor={(turbine) => turbine.id}
                renderItem={({ item }) => (
                  <TurbineRow
                    turbine={item}
                    term={term}
                    seenFrom={near}
                    onPress={() => onOpen(item, term)}
                  />
                )}
              />
            </>
          )}
        </>
      )}
    </Loaded>
  );
}

interface SummaryProps {
  count: number;
  capped: boolean;
  isByDistance: boolean;
}

function Summary({ count, capped, isByDistance }: SummaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row wrap justify="space-between" paddingX="l" paddingY="m">
      <Text variant="caption" weight="semibold" color="textMuted" aria-live="polite">
        {capped ? t('search.capped', { cap: count }) : t('search.count', { count })}
      </Text>
      <Text variant="caption" color="textMuted">
        {isByDistance
          ? t('search.nearestFirst')
          : t(capped ? 'search.cappedHint' : 'search.bestFirst')}
      </Text>
    </Row>
  );
}
