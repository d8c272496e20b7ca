import { useTranslation } from 'react-i18next';

import { useLongTask, ZIP_TASK, type LongTask } from './useLongTask';
import { useSharing } from './useSharing';
import { useStationery } from './useStationery';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { exportJobs, type ExportOutcome } from '../report/exportJobs';
import { listJobs } from '../storage/work/jobLists';
import { readWholeJob } from '../storage/work/jobs';

export function useExportJobs(): LongTask<void, ExportOutcome | null> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const readStationery = useStationery();
  const { shareZip } = useSharing();

  return useLongTask({
    mutationKey: ZIP_TASK,
    async run(_input, running) {
      const jobs = await listJobs(services.workDb);
      if (jobs.length === 0) return null;

      return exportJobs(services, {
        jobs,
        readJob: (id) => readWholeJob(services.workDb, id),
        stationery: await readStationery(),
        ...running,
      });
    },
    onSuccess: (outcome) => {
      if (outcome === null) showToast({ message: t('export.nothing') });
      else if (outcome.exported > 0) shareZip(outcome.zipUri);
    },
    onFailure: () => showToast({ message: t('export.failed') }),
  });
}
