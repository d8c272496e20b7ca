import type { ReactElement } from 'react';

import { JointRow } from './JointRow';
import { NoJoints } from './NoJoints';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dock } from '../../components/Dock';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServiceSheet } from '../../hooks/sheet/useServiceSheet';
import { boltsSummary } from '../../i18n/boltTexts';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { BoltEntry } from '../../types/boltEntry';
import type { Job } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';
import { JobHeader } from '../common/JobHeader';
import { WithJob } from '../common/WithJob';

export function BoltsScreen({ navigation, route }: ScreenProps<'Bolts'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { jobId } = route.params;
  const query = useServiceSheet(jobId);

  function renderJoints(job: Job, entries: BoltEntry[]): ReactElement {
    if (entries.length === 0) return <NoJoints job={job} />;

    return (
      <ScrollBody>
        <Section title={boltsSummary(entries, localizer)}>
          <ListCard>
            {entries.map((entry) => (
              <JointRow
                key={entry.id}
                entry={entry}
                jobDay={job.date}
                onPress={() => navigation.navigate('BoltEntry', { jobId, entryId: entry.id })}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <JobHeader jobId={jobId} title={t('bolts.header')} />
      <WithJob jobId={jobId}>
        {(job) => (
          <QueryBoundary query={query}>{({ bolts }) => renderJoints(job, bolts)}</QueryBoundary>
        )}
      </WithJob>
      <Dock>
        <Button
          icon="plus"
          label={t('bolts.add')}
          onPress={() => navigation.navigate('BoltEntry', { jobId })}
        />
      </Dock>
    </Screen>
  );
}
