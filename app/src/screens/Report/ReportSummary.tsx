import type { ReactElement } from 'react';

import { Panel } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { nameAndSite } from '../../rules/turbineLabels';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Job } from '../../types/job';
import type { PdfReport } from '../../types/report';

export function ReportSummary({ job, report }: { job: Job; report: PdfReport }): ReactElement {
  const { t, format } = useLocalizer();
  const isCompactLayout = useIsCompactLayout();
  const order = joinDistinct(job.customer, job.orderNumber);

  return (
    <Panel>
      <Column gap="s" padding="l">
        <Text role="heading" variant={isCompactLayout ? 'heading' : 'title'} color="onPanel">
          {job.title}
        </Text>
        <Text variant="label" color="onPanel">
          {nameAndSite(job.turbine)}
        </Text>
        <Column>
          <Text variant="caption" color="onPanelMuted">
            {joinDistinct(t(`taskTypes.${job.taskType}`), format.weekdayAndDate(job.date))}
          </Text>
          {order !== '' && (
            <Text variant="caption" color="onPanelMuted">
              {order}
            </Text>
          )}
        </Column>
      </Column>
      <Column background="panelRaised" paddingX="l" paddingY="m">
        <IconLine icon="file-check-outline" color="onPanel">
          {joinDistinct(
            t('pdf.created', { time: format.dateAndTime(report.createdAt) }),
            format.fileSize(report.sizeBytes),
          )}
        </IconLine>
      </Column>
    </Panel>
  );
}
