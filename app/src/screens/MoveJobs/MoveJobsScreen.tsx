import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Days } from './Days';
import { OtherDay } from './OtherDay';
import { BackHeader } from '../../components/BackHeader';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/common/useNow';
import { useJobSummaries } from '../../hooks/jobs/useJobList';
import { useMoveJobs } from '../../hooks/jobs/useMoveJobs';
import { joinDistinct } from '../../i18n/joinDistinct';
import { berlinDay } from '../../rules/berlin';
import { placeOf } from '../../rules/farmGroups';
import { nameInGroup, worksOf } from '../../rules/jobGroups';
import type { JobSummary } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';

export function MoveJobsScreen({ route, navigation }: ScreenProps<'MoveJobs'>): ReactElement {
  const { jobIds } = route.params;
  const { t } = useTranslation();
  const today = berlinDay(useNow());
  const query = useJobSummaries(jobIds);
  const move = useMoveJobs(jobIds);

  const close = () => navigation.goBack();
  const moveTo = (date: string) => move.mutate(date, { onSuccess: close });

  return (
    <Screen>
      <BackHeader isSheet title={t('move.title', { count: jobIds.length })} onBack={close} />
      <QueryBoundary query={query}>
        {(jobs) => {
          const works = worksOf(jobs);
          const plannedDate = jobs.find(({ date }) => date >= today)?.date;

          return (
            <>
              <ScrollBody>
                <Text variant="caption" color="textMuted" numberOfLines={3}>
                  {turbinesText(jobs)}
                </Text>
                <Days works={works} today={today} plannedDate={plannedDate} onPick={moveTo} />
              </ScrollBody>
              <OtherDay works={works} initialDate={plannedDate ?? today} onPick={moveTo} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

function turbinesText(jobs: JobSummary[]): string {
  const names = new Set(jobs.map((job) => nameInGroup(job, jobs)));

  return joinDistinct(jobs[0] && placeOf(jobs[0]).site, [...names].join(', '));
}
