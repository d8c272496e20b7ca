import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeList } from './TimeList';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';
import type { ScreenProps } from '../../types/navigation';
import { JobHeader } from '../common/JobHeader';

export function TimesScreen({ navigation, route }: ScreenProps<'Times'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useServiceSheet(jobId);

  return (
    <Screen>
      <JobHeader jobId={jobId} title={t('times.title')} />
      <QueryBoundary query={query}>
        {({ times }) =>
          times.length > 0 ? (
            <TimeList jobId={jobId} entries={times} />
          ) : (
            <EmptyState
              icon="clock-outline"
              title={t('times.emptyTitle')}
              hint={t('times.emptyHint')}
            />
          )
        }
      </QueryBoundary>
      <Dock>
        <Button
          icon="plus"
          label={t('times.add')}
          onPress={() => navigation.navigate('TimeEntry', { jobId })}
        />
      </Dock>
    </Screen>
  );
}
