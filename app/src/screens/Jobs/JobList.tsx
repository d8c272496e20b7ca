import type { ReactElement } from 'react';

import { JobCard } from '../../components/jobs/JobCard';
import { Column } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import { size, space } from '../../theme/metrics';
import type { JobSummary } from '../../types/job';

/** The last job can be scrolled clear of the floating button. */
const ROOM_AT_END = size.control + space.xxl;

interface Props {
  jobs: JobSummary[];
  onOpen: (jobId: string) => void;
}

export function JobList({ jobs, onOpen }: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow();

  const headingsAndJobs = (['open', 'done'] as const).flatMap((status) => {
    const group = jobs.filter((job) => job.status === status);
    const heading = dotted(t(`jobs.status.${status}`), format.number(group.length));

    return group.length === 0 ? [] : [heading, ...group];
  });

  return (
    <RowList
      data={headingsAndJobs}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ paddingBottom: ROOM_AT_END }}
      renderItem={({ item }) => (
        <Column paddingX="l" paddingY="icon">
          {typeof item === 'string' ? (
            <Section title={item} />
          ) : (
            <JobCard job={item} now={now} onPress={() => onOpen(item.id)} />
          )}
        </Column>
      )}
    />
  );
}
