import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Spinner } from './Spinner';
import { isDamage } from '../rules/damage';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * Renders the children with a query's data, or else a spinner or an error. A failed refetch never
 * hides data that is already there.
 */
export function QueryBoundary<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);

  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.readFailed')}
        hint={isDamage(query.error) ? t('backup.problem.workDamaged') : undefined}
      >
        <Button label={t('common.retry')} variant="soft" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }

  return (
    <Column grow padding="xxl">
      <Spinner />
    </Column>
  );
}
