import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useSave, type Save } from './useSave';
import { useStationery } from './useStationery';
import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { failureMessage } from '../i18n/failureMessage';
import { printReport } from '../report/printReport';
import { readWholeJob } from '../storage/work/jobs';
import { addReport, deleteReport, listReports } from '../storage/work/reports';
import type { PdfReport } from '../types/report';
import type { Progress } from '../types/running';

/** The newest first. */
export function useReports(jobId: string): UseQueryResult<PdfReport[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.reports(jobId),
    queryFn: () => listReports(workDb, jobId),
  });
}

/** The task takes the notes as they stand on the screen, because saving them may have failed. */
export function useCreateReport(
  jobId: string,
): Task<{ notes: string }, PdfReport> & { progress: Progress | null } {
  const { t } = useTranslation();
  const services = useServices();
  const client = useQueryClient();
  const readStationery = useStationery();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function create({ notes }: { notes: string }): Promise<PdfReport> {
    const saved = await readWholeJob(services.workDb, jobId);
    const wholeJob = { ...saved, job: { ...saved.job, notes } };
    const stationery = await readStationery();
    const uri = await printReport(services, wholeJob, stationery, { onProgress: setProgress });

    return addReport(
      services,
      { id: services.newId(), job: wholeJob.job, createdAt: stationery.createdAt },
      uri,
    );
  }

  const task = useTask({
    mutationKey: ['createReport', jobId],
    mutationFn: (input: { notes: string }) => services.keepAwakeDuring(() => create(input)),
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.jobs }),
    onError: (error) =>
      services.dialogs.tell({
        title: t('pdf.failed'),
        message: failureMessage(t, t('pdf.failedHint'), error),
      }),
    onSettled: () => setProgress(null),
  });

  return { ...task, progress };
}

export function useDeleteReport(report: PdfReport, onDeleted: () => void): Save {
  const services = useServices();

  return useSave({
    write: () => deleteReport(services, report),
    refreshes: queryKeys.jobs,
    onSaved: onDeleted,
  });
}
