import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishForm } from './FinishForm';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useSignedJob } from '../../hooks/signatures/useSignedJob';
import type { ScreenProps } from '../../types/navigation';
import { JobHeader } from '../common/JobHeader';

export function FinishScreen({ route }: ScreenProps<'Finish'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useSignedJob(jobId);

  return (
    <Screen>
      <JobHeader jobId={jobId} title={t('finish.title')} />
      <QueryBoundary query={query}>
        {(records) =>
          records ? (
            <FinishForm saved={records} />
          ) : (
            <EmptyState icon="trash-can-outline" title={t('jobs.gone')} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
