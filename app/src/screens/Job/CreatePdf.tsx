import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccess } from '../../hooks/useEntitlement';
import { useLinks } from '../../hooks/useLinks';
import { useCreateReport } from '../../hooks/useReports';
import type { PdfReport } from '../../types/report';

export function CreatePdf({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccess('pdf');
  const { start, isRunning, progress } = useCreateReport(jobId);
  const { previewReport } = useLinks();

  function show(report: PdfReport): void {
    if (!navigation.isFocused()) return;

    navigation.navigate('Report', { jobId, reportId: report.id });
    previewReport(report);
  }

  return (
    <Dock endsTyping>
      {progress && <ProgressBar share={progress.done / progress.total} label={t('pdf.creating')} />}
      <Button
        icon="file-document-outline"
        label={t('pdf.create')}
        busy={isRunning}
        onPress={access.isAllowed ? () => start(undefined, show) : access.showPaywall}
      />
    </Dock>
  );
}
