import type { ReactElement } from 'react';

import { BackupReminder } from './BackupReminder';
import { Column } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/common/useNow';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { size, space } from '../../theme/metrics';
import type { JobCount, JobSummary } from '../../types/job';
import { JobRow } from '../common/JobRow';

/** This padding lets the last job scroll clear of the floating button. */
const BOTTOM_PADDING = size.control + space.xxl;

interface Props {
  /** `jobs` holds the jobs that have been loaded so far, which may be fewer than `counts` says. */
  jobs: JobSummary[];
  counts: JobCount[];
  onEndReached: () => void;
  onOpen: (jobId: string) => void;
}

export function JobList({ jobs, counts, onEndReached, onOpen }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const now = useNow();

  const headingsAndJobs = counts.flatMap(({ status, count }) => {
    const group = jobs.filter((job) => job.status === status);
    const heading = joinDistinct(t(`jobs.status.${status}`), format.number(count));

    return group.length === 0 ? [] : [heading, ...group];
  });

  return (
    <RowList
      data={headingsAndJobs}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={BackupReminder}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING }}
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
