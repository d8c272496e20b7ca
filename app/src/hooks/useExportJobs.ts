import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLongTask, ZIP_TASK, type LongTask } from './useLongTask';
import { useSharing } from './useSharing';
import { useStationery } from './useStationery';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { failureMessage } from '../i18n/failureMessage';
import { exportJobs, type ExportOutcome } from '../report/exportJobs';
import { listJobs } from '../storage/work/jobLists';
import { readWholeJob } from '../storage/work/jobs';

/** `start` takes the outcome that left jobs for another zip, or null for a new export. */
export function useExportJobs(): LongTask<ExportOutcome | null, ExportOutcome | null> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const readStationery = useStationery();
  const { shareZip } = useSharing();
  // The outcome outlives a later zip that fails or is cancelled, so that this zip can be tried again.
  const [result, setResult] = useState<ExportOutcome | null>(null);

  const task = useLongTask({
    mutationKey: ZIP_TASK,
    async run(before: ExportOutcome | null, running) {
      const jobs = before?.remaining ?? (await listJobs(services.workDb));
      if (jobs.length === 0) return null;

      return exportJobs(
        services,
        {
          jobs,
          readJob: (id) => readWholeJob(services.workDb, id),
          stationery: await readStationery(),
          ...running,
        },
        before,
      );
    },
    onSuccess: (outcome) => {
      setResult(outcome);
      if (outcome === null) showToast({ message: t('export.nothing') });
      else if (outcome.pdfNames.length > 0) shareZip(outcome.zipUri);
    },
    onFailure: (error) => showToast({ message: failureMessage(t, t('export.failed'), error) }),
  });

  return { ...task, result };
}
