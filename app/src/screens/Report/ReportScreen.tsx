import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ListCard, Panel } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { Icon } from '../../components/Icon';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useSharing } from '../../hooks/common/useSharing';
import { useJob } from '../../hooks/jobs/useJobs';
import { useDeleteReport, useReports } from '../../hooks/reports/useReports';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { fileNameOf } from '../../rules/fileNames';
import type { ScreenProps } from '../../types/navigation';
import type { PdfReport } from '../../types/report';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, reportId } = route.params;
  const { data: job } = useJob(jobId);
  const reports = useReports(jobId);

  return (
    <Screen>
      <BackHeader title={t('pdf.title')} subtitle={job?.title} onBack={() => navigation.goBack()} />
      <QueryBoundary query={reports}>
        {(data) => {
          const report = data.find(({ id }) => id === reportId);

          return report && <ReportFile report={report} onDeleted={() => navigation.goBack()} />;
        }}
      </QueryBoundary>
    </Screen>
  );
}

function ReportFile({
  report,
  onDeleted,
}: {
  report: PdfReport;
  onDeleted: () => void;
}): ReactElement {
  const { t, format } = useLocalizer();
  const confirm = useConfirm();
  const remove = useDeleteReport(report, onDeleted);
  const { previewReport, shareReport } = useSharing();

  return (
    <>
      <ScrollBody>
        <Panel align="center" gap="m" paddingX="xl" paddingY="xxl">
          <Icon name="file-check-outline" color="panelGo" size="hero" />
          <Text variant="label" color="onPanel" align="center" style={{ maxWidth: '100%' }}>
            {fileNameOf(report.filePath)}
          </Text>
          <Text variant="caption" color="onPanelMuted" align="center">
            {joinDistinct(
              t('pdf.created', { time: format.dateAndTime(report.createdAt) }),
              format.fileSize(report.sizeBytes),
            )}
          </Text>
        </Panel>
        <Text variant="caption" color="textMuted">
          {t('pdf.asItWas')}
        </Text>
        <ListCard>
          <ActionRow
            kind="deletes"
            icon="trash-can-outline"
            title={t('pdf.delete')}
            onPress={() =>
              confirm({ title: t('pdf.deleteTitle'), action: 'delete' }, remove.mutate)
            }
          />
        </ListCard>
      </ScrollBody>
      <Dock>
        <Button
          variant="outline"
          icon="eye-outline"
          label={t('pdf.preview')}
          onPress={() => previewReport(report)}
        />
        <Button
          icon="share-variant-outline"
          label={t('pdf.share')}
          onPress={() => shareReport(report)}
        />
      </Dock>
    </>
  );
}
