import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingCompany } from './MissingCompany';
import { ReportSummary } from './ReportSummary';
import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useSharing } from '../../hooks/common/useSharing';
import { useDeleteReport, useReports } from '../../hooks/reports/useReports';
import type { Job } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';
import type { PdfReport } from '../../types/report';
import { WithJob } from '../common/WithJob';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, reportId } = route.params;
  const reports = useReports(jobId);

  return (
    <Screen>
      <BackHeader title={t('pdf.title')} onBack={() => navigation.goBack()} />
      <QueryBoundary query={reports}>
        {(data) => {
          const report = data.find(({ id }) => id === reportId);

          return (
            report && (
              <WithJob jobId={jobId}>
                {(job) => (
                  <ReportFile job={job} report={report} onDeleted={() => navigation.goBack()} />
                )}
              </WithJob>
            )
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

function ReportFile({
  job,
  report,
  onDeleted,
}: {
  job: Job;
  report: PdfReport;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useDeleteReport(report, onDeleted);
  const { previewReport, shareReport } = useSharing();

  return (
    <>
      <ScrollBody>
        <ReportSummary job={job} report={report} />
        <MissingCompany />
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
