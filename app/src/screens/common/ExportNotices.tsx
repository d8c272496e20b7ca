import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { jobSummaryText } from '../../i18n/jobSummaryText';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { ExportOutcome } from '../../types/export';

/** Says which jobs an export has left for the next zip, and which it could not print. */
export function ExportNotices({ outcome }: { outcome: ExportOutcome }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { zipNumber, pdfNames, failed, remaining } = outcome;
  const failedNames = failed.map((job) => jobSummaryText(job, localizer));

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
          detail={[t('export.missing'), ...failedNames].join('\n')}
        />
      )}
    </>
  );
}
