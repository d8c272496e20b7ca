import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconLine } from '../../components/IconLine';
import { OutdatedSignatures } from '../../components/jobs/OutdatedSignatures';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccess } from '../../hooks/billing/useEntitlement';
import type { AutosavedText } from '../../hooks/common/useAutosavedText';
import { useSharing } from '../../hooks/common/useSharing';
import { useLmraEntry } from '../../hooks/lmra/useLmraDraft';
import { useIsAddingPhotos } from '../../hooks/photos/useAddPhotos';
import { useCreateReport } from '../../hooks/reports/useReports';
import { useSignedJob } from '../../hooks/signatures/useSignedJob';
import { lacksName, outdatedSignatures } from '../../rules/signatures';
import type { Job } from '../../types/job';
import type { PdfReport } from '../../types/report';

export function JobDock({ job, notes }: { job: Job; notes: AutosavedText }): ReactElement {
  const jobId = job.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccess('pdf');
  const { mutate, isPending, progress } = useCreateReport(jobId, t('pdf.failedHint'));
  const { previewReport } = useSharing();
  const { hasDraft } = useLmraEntry(jobId);
  const isAddingPhotos = useIsAddingPhotos();
  const { data: records } = useSignedJob(jobId);
  const outdated = records
    ? outdatedSignatures({ ...records, job: { ...job, notes: notes.text } })
    : [];
  const needsName = records?.signatures.some(lacksName) ?? false;
  const offersFinish = job.status === 'open' || outdated.length > 0 || needsName;

  function show(report: PdfReport): void {
    if (!navigation.isFocused()) return;

    navigation.navigate('Report', { jobId, reportId: report.id });
    previewReport(report);
  }

  return (
    <Dock showsDoneWhileTyping>
      {progress && <ProgressBar share={progress.done / progress.total} label={t('pdf.creating')} />}
      {hasDraft && (
        <IconLine icon="alert" color="caution">
          {t('pdf.withoutDraft')}
        </IconLine>
      )}
      <OutdatedSignatures signatures={outdated} />
      {needsName && (
        <IconLine role="alert" icon="alert" color="caution">
          {t('signature.notPrintedWithoutName')}
        </IconLine>
      )}
      <Row wrap gap="s">
        <Button
          grow
          variant={offersFinish ? 'soft' : 'primary'}
          label={t('pdf.create')}
          disabled={isAddingPhotos}
          busy={isPending}
          onPress={
            access.isAllowed
              ? () => mutate({ notes: notes.text }, { onSuccess: show })
              : access.showPaywall
          }
        />
        {offersFinish && (
          <Button
            grow
            label={t(outdated.length > 0 ? 'signature.signAgain' : 'finish.action')}
            // A signature would not cover notes that are only on this screen.
            disabled={notes.isUnsaved}
            onPress={() => navigation.navigate('Finish', { jobId })}
          />
        )}
      </Row>
    </Dock>
  );
}
