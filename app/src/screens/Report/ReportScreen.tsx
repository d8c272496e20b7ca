import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ListCard, Panel } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../hooks/useConfirm';
import { useJob } from '../../hooks/useJobs';
import { useDeleteReport, useReports } from '../../hooks/useReports';
import { useSharing } from '../../hooks/useSharing';
import { useWording } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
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
      <Loaded query={reports}>
        {(data) => {
          const report = data.find(({ id }) => id === reportId);

          return report && <ReportFile report={report} onDeleted={() => navigation.goBack()} />;
        }}
      </Loaded>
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
  const { t, format } = useWording();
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
            {dotted(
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
          look="outline"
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
