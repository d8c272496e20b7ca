import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconLine } from '../../components/IconLine';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccess } from '../../hooks/billing/useEntitlement';
import { useSharing } from '../../hooks/common/useSharing';
import { useLmraEntry } from '../../hooks/lmra/useLmraDraft';
import { useIsAddingPhotos } from '../../hooks/photos/useAddPhotos';
import { useCreateReport } from '../../hooks/reports/useReports';
import type { PdfReport } from '../../types/report';

export function CreatePdf({ jobId, notes }: { jobId: string; notes: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccess('pdf');
  const { mutate, isPending, progress } = useCreateReport(jobId);
  const { previewReport } = useSharing();
  const { hasDraft } = useLmraEntry(jobId);
  const isAddingPhotos = useIsAddingPhotos();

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
      <Button
        icon="file-document-outline"
        label={t('pdf.create')}
        disabled={isAddingPhotos}
        busy={isPending}
        onPress={
          access.isAllowed ? () => mutate({ notes }, { onSuccess: show }) : access.showPaywall
        }
      />
    </Dock>
  );
}
