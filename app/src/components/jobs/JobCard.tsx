import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LmraResult } from './LmraResult';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';
import type { LmraStatus } from '../../rules/lmra/status';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { JobSummary, TaskType } from '../../types/job';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconLine } from '../IconLine';
import { IconTile } from '../IconTile';
import { Column, Divider, Row } from '../Layout';
import { Text } from '../Text';
import { TONES } from '../tones';
import { Touchable } from '../Touchable';

const TASK_ICONS: Record<TaskType, IconName> = {
  inspection: 'magnify-scan',
  repair: 'hammer-wrench',
  service: 'wrench-outline',
  other: 'clipboard-text-outline',
};

interface Props {
  job: JobSummary;
  lmraStatus?: LmraStatus;
  now: Date;
  onPress: () => void;
}

export function JobCard({ job, lmraStatus, now, onPress }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const isCompactLayout = useIsCompactLayout();
  const today = berlinDay(now);
  const isThisYear = job.date.slice(0, 4) === today.slice(0, 4);
  const date = isThisYear ? format.dayAndMonth(job.date) : format.date(job.date);

  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="m" paddingX="l" paddingY="m">
          {!isCompactLayout && (
            <IconTile icon={job.status === 'done' ? 'check' : TASK_ICONS[job.taskType]} />
          )}
          <Column grow gap="hair">
            <Row gap="s" align="flex-start">
              <Text variant="label" grow>
                {job.title}
              </Text>
              {job.date === today ? (
                <Text variant="caption" weight="semibold" color="primary">
                  {t('common.today')}
                </Text>
              ) : (
                <Text variant="caption" color="textMuted">
                  {date}
                </Text>
              )}
            </Row>
            <Row gap="s" align="flex-end">
              <Text variant="caption" color="textMuted" grow>
                {job.turbineLabel}
              </Text>
              {job.photoCount > 0 && (
                <IconLine
                  icon="image-outline"
                  color="textMuted"
                  aria-label={t('jobs.photoCount', { count: job.photoCount })}
                >
                  {job.photoCount}
                </IconLine>
              )}
              {job.reportCount > 0 && (
                <IconLine icon="file-document-outline" color="textMuted">
                  PDF
                </IconLine>
              )}
            </Row>
          </Column>
        </Row>
        {job.latestLmra ? (
          <LmraResult lmra={job.latestLmra} status={lmraStatus} now={now} />
        ) : (
          <NoLmra status={job.status} />
        )}
      </Card>
    </Touchable>
  );
}

function NoLmra({ status }: Pick<JobSummary, 'status'>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Divider />
      <Row paddingX="l" paddingY="s">
        <IconLine icon={TONES.unknown.icon} color="textMuted">
          {t(`lmra.none.${status}`)}
        </IconLine>
      </Row>
    </>
  );
}
