import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useJob } from '../../hooks/jobs/useJobs';
import type { Job } from '../../types/job';

interface Props {
  jobId: string;
  children: (job: Job) => ReactNode;
}

/** Loads a job and renders the children with it, or says that the job has been deleted. */
export function WithJob({ jobId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useJob(jobId);

  return (
    <QueryBoundary query={query}>
      {(job) =>
        job ? children(job) : <EmptyState icon="trash-can-outline" title={t('jobs.gone')} />
      }
    </QueryBoundary>
  );
}
