import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogRow } from './LogRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useNow } from '../../hooks/common/useNow';
import { useTurbineJobs } from '../../hooks/jobs/useJobs';
import { useSituation } from '../../hooks/weather/useSituation';
import { newestFirst } from '../../rules/turbineLog';

const MAX_COLLAPSED_JOBS = 5;

export function TurbineLog({ turbineId }: { turbineId: string }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const situation = useSituation(turbineId);
  const { data: jobs = [] } = useTurbineJobs(turbineId);
  const [showsAll, setShowsAll] = useState(false);
  if (jobs.length === 0) return null;

  const shown = newestFirst(jobs).slice(0, showsAll ? undefined : MAX_COLLAPSED_JOBS);

  return (
    <Section title={t('turbineLog.title')} aside={t('turbineLog.jobs', { count: jobs.length })}>
      <ListCard>
        {shown.map((job) => (
          <LogRow key={job.id} job={job} situation={situation} now={now} />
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
