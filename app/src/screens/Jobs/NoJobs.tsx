import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupReminder } from './BackupReminder';
import { EmptyState } from '../../components/EmptyState';
import type { JobPage } from '../../types/job';

export function NoJobs({ page: { filter, hasAnyJob } }: { page: JobPage }): ReactElement {
  const { t } = useTranslation();

  if (!hasAnyJob) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('jobs.empty')}
        hint={t('jobs.emptyHint')}
      />
    );
  }
  if (filter.search !== '') {
    return (
      <EmptyState icon="magnify" title={t('jobList.noMatch')} hint={t('jobList.noMatchHint')} />
    );
  }

  return (
    <>
      <BackupReminder />
      <EmptyState
        icon="clipboard-check-outline"
        title={t(`jobList.none.${filter.status}`)}
        hint={t(`jobList.noneHint.${filter.status}`)}
      />
    </>
  );
}
