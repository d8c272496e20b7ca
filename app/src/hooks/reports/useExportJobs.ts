import { useState } from 'react';

import { useReportContext } from './useReportContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import { jobSummaryText } from '../../i18n/jobSummaryText';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { exportJobs, exportOneJob } from '../../report/exportJobs';
import { listJobs } from '../../storage/work/jobLists';
import { readWholeJob } from '../../storage/work/jobs';
import type { ExportOutcome } from '../../types/export';
import type { JobSummary } from '../../types/job';
import { useConfirm } from '../common/useConfirm';
import { useSharing } from '../common/useSharing';
import { mutationKeys } from '../query/queryKeys';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

interface Selection {
  jobIds: string[];
  /** This follows the share sheet once every selected job has been in it. */
  onComplete: () => void;
}

interface ExportMutation extends ProgressMutation<void, ExportOutcome | null> {
  /** While the last zip has left jobs over, `mutate` makes the next zip instead of a new export. */
  hasNextZip: boolean;
  /** `incomplete` is the last outcome, if it left jobs out. */
  incomplete: ExportOutcome | null;
}

/** Shares the PDFs of the selected jobs, or of all jobs. A single selected job needs no zip. */
export function useExportJobs(selection?: Selection): ExportMutation {
  const localizer = useLocalizer();
  const { t } = localizer;
  const services = useServices();
  const showToast = useShowToast();
  const readReportContext = useReportContext();
  const confirm = useConfirm();
  const { share } = useSharing();
  // The last outcome stays when the next zip fails or is cancelled, so that the export can resume from it.
  const [incomplete, setIncomplete] = useState<ExportOutcome | null>(null);
  const previousZip = incomplete && incomplete.remaining.length > 0 ? incomplete : null;

  async function listWantedJobs(): Promise<JobSummary[]> {
    const jobs = await listJobs(services.workDb);
    const selectedIds = new Set(selection?.jobIds);

    return selection ? jobs.filter(({ id }) => selectedIds.has(id)) : jobs;
  }

  function shareOutcome(outcome: ExportOutcome): void {
    const { uri, kind, pdfNames, failed, remaining } = outcome;
    const isComplete = failed.length === 0 && remaining.length === 0;

    setIncomplete(isComplete ? null : outcome);
    if (pdfNames.length > 0) share(uri, kind, isComplete ? selection?.onComplete : undefined);
  }

  function confirmAndShare(outcome: ExportOutcome): void {
    const names = outcome.withUnprintedSignature.map((job) => jobSummaryText(job, localizer));

    confirm(
      {
        title: t('export.unprintedSignature', { count: names.length }),
        message: [t('export.unprintedSignatureHint'), ...names].join('\n'),
        action: 'shareAnyway',
      },
      () => shareOutcome(outcome),
    );
  }

  const mutation: ProgressMutation<void, ExportOutcome | null> = useProgressMutation({
    mutationKey: mutationKeys.exportFile,
    async mutationFn(_variables, control) {
      const jobs = previousZip?.remaining ?? (await listWantedJobs());
      const [firstJob] = jobs;
      if (!firstJob) return null;

      const request = {
        jobs,
        readJob: (id: string) => readWholeJob(services.workDb, id),
        reportContext: await readReportContext(),
        ...control,
      };

      return selection?.jobIds.length === 1
        ? exportOneJob(services, request, firstJob)
        : exportJobs(services, request, previousZip);
    },
    onSuccess: (outcome) => {
      if (outcome === null) showToast({ message: t('export.nothing') });
      else if (outcome.withUnprintedSignature.length > 0) confirmAndShare(outcome);
      else shareOutcome(outcome);
    },
    onError: (error) => showToast({ message: failureMessage(t, t('export.failed'), error) }),
  });

  return { ...mutation, incomplete, hasNextZip: previousZip !== null };
}
