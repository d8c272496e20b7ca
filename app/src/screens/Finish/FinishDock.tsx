import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { FieldError } from '../../components/FieldError';
import { OutdatedSignatures } from '../../components/jobs/OutdatedSignatures';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useSharing } from '../../hooks/common/useSharing';
import { useChangeJob } from '../../hooks/jobs/useJobs';
import { useIsAddingPhotos } from '../../hooks/photos/useAddPhotos';
import { useCreateReport } from '../../hooks/reports/useReports';
import type { SignatureForm } from '../../hooks/signatures/useSignatureForm';
import type { Job } from '../../types/job';
import type { PdfReport } from '../../types/report';

interface Props {
  job: Job;
  forms: SignatureForm[];
  showsErrors: boolean;
  onInvalid: () => void;
}

export function FinishDock({ job, forms, showsErrors, onInvalid }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const makesPdf = useAccess('pdf').isAllowed;
  const change = useChangeJob(job.id);
  const pdf = useCreateReport(job.id, t('finish.pdfFailedHint'));
  const { previewReport } = useSharing();
  const isAddingPhotos = useIsAddingPhotos();
  const lacksName = forms.some((form) => form.lacksName);

  function show(report: PdfReport): void {
    if (!navigation.isFocused()) return;

    navigation.dispatch(StackActions.replace('Report', { jobId: job.id, reportId: report.id }));
    previewReport(report);
  }

  function onDone(): void {
    if (makesPdf) pdf.mutate({ notes: job.notes }, { onSuccess: show });
    else navigation.goBack();
  }

  function finish(): void {
    if (lacksName) onInvalid();
    else change.mutate({ status: 'done' }, { onSuccess: onDone });
  }

  return (
    <Dock showsDoneWhileTyping>
      {pdf.progress && (
        <ProgressBar share={pdf.progress.done / pdf.progress.total} label={t('pdf.creating')} />
      )}
      <OutdatedSignatures
        signatures={forms.filter((form) => form.isOutdated).map((form) => form.signature)}
      />
      {showsErrors && lacksName && <FieldError message={t('finish.lacksName')} />}
      <Button
        icon="check"
        label={t(makesPdf ? 'finish.withPdf' : 'finish.title')}
        disabled={isAddingPhotos || forms.some((form) => form.saveError !== null)}
        busy={change.isPending || pdf.isPending}
        onPress={finish}
      />
    </Dock>
  );
}
