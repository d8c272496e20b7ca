import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useNow } from '../../hooks/common/useNow';
import { useTurbineJobs } from '../../hooks/jobs/useJobs';
import { JobRow } from '../common/JobRow';

const MAX_COLLAPSED_JOBS = 5;

export function TurbineJobs({ turbineId }: { turbineId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { data: jobs = [] } = useTurbineJobs(turbineId);
  const [showsAll, setShowsAll] = useState(false);
  if (jobs.length === 0) return null;

  const shown = showsAll ? jobs : jobs.slice(0, MAX_COLLAPSED_JOBS);

  return (
    <Section title={t('jobs.ofTurbine')}>
      {shown.map((job) => (
        <JobRow
          key={job.id}
          job={job}
          now={now}
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
        />
      ))}
      {shown.length < jobs.length && (
        <TextButton
          label={t('jobs.showAll', { count: jobs.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
