import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { ExportOutcome } from '../../types/export';
import type { JobSummary } from '../../types/job';

/** Says which jobs an export has left for the next zip, and which it could not print. */
export function ExportNotices({ outcome }: { outcome: ExportOutcome }): ReactElement {
  const { t, format } = useLocalizer();
  const { zipNumber, pdfNames, failed, remaining } = outcome;
  const nameOf = (job: JobSummary) =>
    joinDistinct(job.title, job.turbineLabel, format.date(job.date));

  return (
    <>
      {remaining.length > 0 && (
        <Notice
          tone="caution"
          title={t('export.remaining', { count: remaining.length })}
          detail={t('export.remainingHint', { number: zipNumber })}
        />
      )}
      {failed.length > 0 && (
        <Notice
          tone="caution"
          title={t('export.partly', {
            done: pdfNames.length,
            total: pdfNames.length + failed.length,
          })}
          detail={[t('export.missing'), ...failed.map(nameOf)].join('\n')}
        />
      )}
    </>
  );
}
