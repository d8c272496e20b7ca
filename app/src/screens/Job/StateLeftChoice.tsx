import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { useChangeJob } from '../../hooks/jobs/useJobs';
import { STATES_LEFT, type Job } from '../../types/job';

/** A second tap clears the choice, so that an accidental tap does not end up in the report. */
export function StateLeftChoice({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeJob(job.id);

  return (
    <Section
      title={t('jobs.stateLeft')}
      aside={job.stateLeft === null ? t('report.notStated') : undefined}
    >
      <Segments
        label={t('jobs.stateLeft')}
        options={STATES_LEFT}
        getOptionLabel={(state) => t(`statesLeft.${state}`)}
        value={job.stateLeft}
        onChange={(state) => change.mutate({ stateLeft: state === job.stateLeft ? null : state })}
      />
    </Section>
  );
}
