import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useNow } from '../../hooks/common/useNow';
import { useTurbineJobs } from '../../hooks/jobs/useJobs';
import { dayName } from '../../i18n/dayName';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';
import { JobRow } from '../common/JobRow';

const MAX_COLLAPSED_JOBS = 5;

export function TurbineJobs({ turbineId }: { turbineId: string }): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const now = useNow();
  const { data: jobs = [] } = useTurbineJobs(turbineId);
  const [showsAll, setShowsAll] = useState(false);
  if (jobs.length === 0) return null;

  const shown = showsAll ? jobs : jobs.slice(0, MAX_COLLAPSED_JOBS);

  return (
    <Section title={t('jobs.ofTurbine')}>
      <ListCard>
        {shown.map((job) => (
          <JobRow
            key={job.id}
            job={job}
            aside={dayName(job.date, berlinDay(now), localizer)}
            now={now}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
          />
        ))}
      </ListCard>
      {shown.length < jobs.length && (
        <TextButton
          label={t('jobs.showAll', { count: jobs.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
