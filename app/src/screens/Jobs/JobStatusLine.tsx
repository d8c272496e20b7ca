import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { dayName } from '../../i18n/dayName';
import { joinDistinct } from '../../i18n/joinDistinct';
import { shortResultText, stopText } from '../../i18n/lmra/result';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { jobFindingsText } from '../../i18n/turbineLogTexts';
import { berlinDay } from '../../rules/berlin';
import { worksOf } from '../../rules/jobGroups';
import type { JobStatus } from '../../rules/jobStatus';
import { draftProgress } from '../../rules/lmra/draft';
import type { JobSummary } from '../../types/job';
import type { Tone } from '../../types/tone';
import { WorkWindowLine } from '../common/WorkWindowLine';

interface Props {
  job: JobSummary;
  status: JobStatus;
  /** The card puts a stop on a red band, where the text needs another colour. */
  isOnBand: boolean;
  now: Date;
}

export function JobStatusLine({ job, status, isOnBand, now }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;

  switch (status.kind) {
    case 'lmra':
      return (
        <Line
          tone={status.status.tone}
          isOnBand={isOnBand}
          title={shortResultText(status.lmra, status.status, localizer)}
          detail={joinDistinct(
            t('jobList.lmraAt', { time: format.time(status.lmra.submittedAt) }),
            job.otherCrew.join(', '),
          )}
        />
      );
    case 'stopInOtherJob':
      return (
        <Line
          tone="caution"
          title={stopText(status.stop, localizer)}
          detail={t('lmra.inOtherJob')}
        />
      );
    case 'handedOver':
      return (
        <Line
          icon="account-arrow-right-outline"
          title={t('jobList.handedOver', { day: format.day(status.day) })}
        />
      );
    case 'draft':
      return (
        <Line
          icon="circle-half-full"
          title={t('jobList.draft')}
          detail={t('common.countOf', draftProgress(status.draft, now))}
        />
      );
    case 'done':
      return (
        <Line
          tone={status.tone}
          icon={job.stateLeft ? undefined : 'check'}
          title={t(job.stateLeft ? `jobList.left.${job.stateLeft}` : 'jobs.status.done')}
          detail={jobFindingsText(job, localizer)}
        />
      );
    case 'overdue':
      return (
        <Line
          icon="calendar-alert-outline"
          title={t('jobList.plannedFor', { day: dayName(job.date, berlinDay(now), localizer) })}
        />
      );
    case 'window':
      return <WorkWindowLine works={worksOf([job])} date={job.date} />;
    case 'loading':
      return <Line title={t('common.loading')} />;
  }
}

interface LineProps {
  tone?: Tone;
  icon?: IconName;
  isOnBand?: boolean;
  title: string;
  detail?: string;
}

function Line({ tone = 'unknown', icon, isOnBand, title, detail }: LineProps): ReactElement {
  const look = TONES[tone];

  return (
    <IconLine
      icon={icon ?? look.icon}
      color={isOnBand ? look.color : look.onSurface}
      weight="semibold"
    >
      {title}
      {detail !== undefined && (
        <Text variant="caption" color={isOnBand ? look.color : 'textMuted'}>{` · ${detail}`}</Text>
      )}
    </IconLine>
  );
}
