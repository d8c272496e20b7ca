import type { ReactElement } from 'react';

import { BackupReminder } from './BackupReminder';
import { Column } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import { size, space } from '../../theme/metrics';
import type { JobCount, JobSummary } from '../../types/job';
import { JobRow } from '../common/JobRow';

/** The last job can be scrolled clear of the floating button. */
const ROOM_AT_END = size.control + space.xxl;

interface Props {
  /** As many as have been read so far. */
  jobs: JobSummary[];
  counts: JobCount[];
  onEndReached: () => void;
  onOpen: (jobId: string) => void;
}

export function JobList({ jobs, counts, onEndReached, onOpen }: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow();

  const headingsAndJobs = counts.flatMap(({ status, count }) => {
    const group = jobs.filter((job) => job.status === status);
    const heading = dotted(t(`jobs.status.${status}`), format.number(count));

    return group.length === 0 ? [] : [heading, ...group];
  });

  return (
    <RowList
      data={headingsAndJobs}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={BackupReminder}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ paddingBottom: ROOM_AT_END }}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <Column paddingX="l" paddingY="icon">
          {typeof item === 'string' ? (
            <Section title={item} />
          ) : (
            <JobRow job={item} now={now} onPress={() => onOpen(item.id)} />
          )}
        </Column>
      )}
    />
  );
}
