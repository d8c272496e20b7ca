import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportContext } from './useReportContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import { exportJobs, type ExportOutcome } from '../../report/exportJobs';
import { listJobs } from '../../storage/work/jobLists';
import { readWholeJob } from '../../storage/work/jobs';
import { useSharing } from '../common/useSharing';
import { mutationKeys } from '../query/queryKeys';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

/** `mutate` takes the outcome that left jobs for another zip, or null for a new export. */
export function useExportJobs(): ProgressMutation<ExportOutcome | null, ExportOutcome | null> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const readReportContext = useReportContext();
  const { shareZip } = useSharing();
  // The last outcome stays when the next zip fails or is cancelled, so that the export can resume from it.
  const [lastOutcome, setLastOutcome] = useState<ExportOutcome | null>(null);

  const mutation = useProgressMutation({
    mutationKey: mutationKeys.exportFile,
    async mutationFn(previous: ExportOutcome | null, control) {
      const jobs = previous?.remaining ?? (await listJobs(services.workDb));
      if (jobs.length === 0) return null;

      return exportJobs(
        services,
        {
          jobs,
          readJob: (id) => readWholeJob(services.workDb, id),
          reportContext: await readReportContext(),
          ...control,
        },
        previous,
      );
    },
    onSuccess: (outcome) => {
      setLastOutcome(outcome);
      if (outcome === null) showToast({ message: t('export.nothing') });
      else if (outcome.pdfNames.length > 0) shareZip(outcome.zipUri);
    },
    onError: (error) => showToast({ message: failureMessage(t, t('export.failed'), error) }),
  });

  return { ...mutation, data: lastOutcome };
}
