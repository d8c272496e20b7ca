import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column, Divider, Row } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowList } from '../../components/RowList';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TurbineRow } from '../../components/TurbineRow';
import { useDistinctions } from '../../hooks/directory/useDistinctions';
import { useRemoveHistory, useHistory, type Visit } from '../../hooks/directory/useHistory';

export function History({
  onOpen,
}: {
  onOpen: (turbineId: string, query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const forget = useRemoveHistory();
  const distinctionText = useDistinctions(history.data?.map(({ turbine }) => turbine) ?? []);

  if (history.data?.length === 0) {
    return (
      <EmptyState icon="wind-turbine" title={t('search.start')} hint={t('search.startHint')} />
    );
  }

  const renderVisit = (visit: Visit) => (
    <SwipeToRemove onRemove={() => forget.mutate(visit)}>
      <Row background="surface">
        <Column grow>
          <TurbineRow
            turbine={visit.turbine}
            distinction={distinctionText(visit.turbine)}
            onPress={() => onOpen(visit.turbineId, visit.query)}
          />
        </Column>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('search.removeFromHistory', { name: visit.turbine.name })}
          onPress={() => forget.mutate(visit)}
        />
      </Row>
    </SwipeToRemove>
  );

  return (
    <QueryBoundary query={history}>
      {(visits) => (
        <>
          <Row wrap justify="space-between" paddingX="l">
            <Text role="heading" variant="caption" weight="semibold" color="textMuted">
              {t('search.history')}
            </Text>
            <TextButton label={t('search.clearHistory')} onPress={() => forget.mutate('all')} />
          </Row>
          <Divider />
          <RowList
            data={visits}
            keyExtractor={(visit) => visit.turbineId}
            renderItem={({ item }) => renderVisit(item)}
          />
        </>
      )}
    </QueryBoundary>
  );
}
