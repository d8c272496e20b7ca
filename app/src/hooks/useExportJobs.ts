import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinks } from './useLinks';
import { useStationery } from './useStationery';
import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { exportJobs, type ExportOutcome } from '../report/exportJobs';
import { listJobs } from '../storage/work/jobLists';
import { readWholeJob } from '../storage/work/jobs';
import type { Progress } from '../types/report';

interface ExportJobs extends Task<void, ExportOutcome | null> {
  progress: Progress | null;
  cancel: () => void;
}

/** Leaving the screen cancels the export, so that no share sheet opens over another one. */
export function useExportJobs(): ExportJobs {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const readStationery = useStationery();
  const { shareZip } = useLinks();
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function exportAll(): Promise<ExportOutcome | null> {
    running.current = new AbortController();
    const { signal } = running.current;

    const jobs = await listJobs(services.workDb);
    if (jobs.length === 0) return null;

    return exportJobs(services, {
      jobs,
      readJob: (id) => readWholeJob(services.workDb, id),
      stationery: await readStationery(),
      onProgress: setProgress,
      signal,
    });
  }

  const task = useTask({
    mutationKey: ['exportJobs'],
    mutationFn: () => services.keepAwakeDuring(exportAll),
    onSuccess: (outcome) => {
      if (outcome === null) showToast({ message: t('export.nothing') });
      else if (outcome.exported > 0) shareZip(outcome.zipUri);
    },
    onError: () => {
      if (!running.current?.signal.aborted) showToast({ message: t('export.failed') });
    },
    onSettled: () => setProgress(null),
  });

  function cancel(): void {
    running.current?.abort();
    setProgress(null);
  }

  return { ...task, progress, cancel };
}
