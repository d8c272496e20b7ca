import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TaskProgress } from '../../components/TaskProgress';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useExportJobs } from '../../hooks/reports/useExportJobs';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { JobSummary } from '../../types/job';

export function ExportAll(): ReactElement {
  const { t, format } = useLocalizer();
  const access = useAccess('export');
  const { mutate, cancel, progress, data: result } = useExportJobs();
  const nameOf = (job: JobSummary) =>
    joinDistinct(job.title, job.turbineLabel, format.date(job.date));
  const unfinished = result && result.remaining.length > 0 ? result : null;

  return (
    <>
      {unfinished && (
        <Notice
          tone="caution"
          title={t('export.remaining', { count: unfinished.remaining.length })}
          detail={t('export.remainingHint', { number: unfinished.zipNumber })}
        />
      )}
      <ListCard>
        <ActionRow
          kind="acts"
          icon="folder-zip-outline"
          title={unfinished ? t('export.next') : t('export.start')}
          detail={t('export.hint')}
          busy={progress !== null}
          onPress={access.isAllowed ? () => mutate(unfinished) : access.showPaywall}
        />
        {progress && (
          <TaskProgress
            progress={progress}
            label={t('export.progress', { ...progress })}
            onCancel={cancel}
          />
        )}
      </ListCard>
      {result && result.failed.length > 0 && (
        <Notice
          tone="caution"
          title={t('export.partly', {
            done: result.pdfNames.length,
            total: result.pdfNames.length + result.failed.length,
          })}
          detail={[t('export.missing'), ...result.failed.map(nameOf)].join('\n')}
        />
      )}
    </>
  );
}
