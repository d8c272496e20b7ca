import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { relativeDayName } from '../../i18n/dayName';
import { stopText } from '../../i18n/lmra/result';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { jobFindingsText } from '../../i18n/turbineLogTexts';
import { berlinDay } from '../../rules/berlin';
import type { Situation } from '../../rules/lmra/assess';
import { activeStops } from '../../rules/lmra/recent';
import { stateLeftTone } from '../../rules/turbineLog';
import { space } from '../../theme/metrics';
import type { JobSummary } from '../../types/job';
import type { Tone } from '../../types/tone';

interface Props {
  job: JobSummary;
  situation: Situation | null;
  now: Date;
}

/** Of a job's LMRAs, the row shows only a stop that still stands. A go says nothing of the turbine. */
export function LogRow({ job, situation, now }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useNavigation();
  const stop = activeStops(situation?.recentLmras ?? [], now).findLast(
    ({ jobId }) => jobId === job.id,
  );
  const hasFindings = Object.values(job.findingCounts).some((count) => count > 0);

  return (
    <Touchable onPress={() => navigation.navigate('Job', { jobId: job.id })}>
      <Row gap="xs" paddingY="m" style={{ paddingLeft: space.l, paddingRight: space.s }}>
        <Column grow gap="hair">
          <Row wrap justify="space-between" style={{ columnGap: space.m }}>
            <Text variant="label">{job.title}</Text>
            <Text variant="caption" color="textMuted">
              {relativeDayName(job.date, berlinDay(now), localizer) ?? format.date(job.date)}
            </Text>
          </Row>
          {(job.status === 'done' || hasFindings) && (
            <Text variant="caption" color="textMuted">
              {jobFindingsText(job, localizer)}
            </Text>
          )}
          {stop && <Line tone="stop" text={stopText(stop, localizer)} />}
          {job.stateLeft && (
            <Line
              tone={stateLeftTone(job.stateLeft, situation)}
              text={t(`jobList.left.${job.stateLeft}`)}
            />
          )}
          {job.status === 'open' && <Line tone="unknown" text={t('turbineLog.openJob')} />}
        </Column>
        <Icon name="chevron-right" color="outline" />
      </Row>
    </Touchable>
  );
}

function Line({ tone, text }: { tone: Tone; text: string }): ReactElement {
  return (
    <IconLine icon={TONES[tone].icon} color={TONES[tone].onSurface}>
      {text}
    </IconLine>
  );
}
