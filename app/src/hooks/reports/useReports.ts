import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useReportContext } from './useReportContext';
import { useServices } from '../../contexts/ServicesContext';
import { failureMessage } from '../../i18n/failureMessage';
import { printReport } from '../../report/printReport';
import { readWholeJob } from '../../storage/work/jobs';
import { addReport, deleteReport, listReports } from '../../storage/work/reports';
import type { PdfReport } from '../../types/report';
import type { TaskControl } from '../../types/taskControl';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

/** Returns a job's reports with the newest first. */
export function useReports(jobId: string): UseQueryResult<PdfReport[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.reports(jobId),
    queryFn: () => listReports(workDb, jobId),
  });
}

/** The mutation takes the notes as they stand on the screen, because saving them may have failed. */
export function useCreateReport(
  jobId: string,
  failureHint: string,
): ProgressMutation<{ notes: string }, PdfReport> {
  const { t } = useTranslation();
  const services = useServices();
  const readReportContext = useReportContext();

  async function create(
    { notes }: { notes: string },
    { onProgress }: TaskControl,
  ): Promise<PdfReport> {
    const saved = await readWholeJob(services.workDb, jobId);
    const wholeJob = { ...saved, job: { ...saved.job, notes } };
    const context = await readReportContext();
    const uri = await printReport(services, wholeJob, context, { onProgress });

    return addReport(
      services,
      { id: services.newId(), job: wholeJob.job, createdAt: context.createdAt },
      uri,
    );
  }

  return useProgressMutation({
    mutationKey: ['createReport', jobId],
    mutationFn: create,
    cancelOnBlur: false,
    invalidates: queryKeys.jobs,
    onError: (error) =>
      services.dialogs.alert({
        title: t('pdf.failed'),
        message: failureMessage(t, failureHint, error),
      }),
  });
}

export function useDeleteReport(report: PdfReport, onDeleted: () => void): Mutation {
  const services = useServices();

  return useAppMutation({
    mutationKey: ['deleteReport'],
    mutationFn: () => deleteReport(services, report),
    invalidates: queryKeys.jobs,
    onSuccess: onDeleted,
  });
}
