import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupReminder } from './BackupReminder';
import { GroupHeading } from './GroupHeading';
import { JobRow } from './JobRow';
import { SelectAll } from './SelectAll';
import { CardSlice } from '../../components/Card';
import { Column } from '../../components/Layout';
import { RowList } from '../../components/RowList';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/common/useNow';
import type { JobSelection } from '../../hooks/jobs/useJobSelection';
import { berlinDay } from '../../rules/berlin';
import { groupJobs, type JobGroup, nameInGroup } from '../../rules/jobGroups';
import { size, space } from '../../theme/metrics';
import type { JobPage, JobSummary } from '../../types/job';

/** This padding lets the last job scroll clear of the floating button. */
const BOTTOM_PADDING = size.control + space.xxl;

type Item =
  { kind: 'heading'; group: JobGroup } | { kind: 'job'; group: JobGroup; job: JobSummary };

interface Props {
  page: JobPage;
  selection: JobSelection;
  onEndReached: () => void;
}

export function JobList({
  page: { filter, ids, jobs },
  selection,
  onEndReached,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = berlinDay(now);
  const isSearch = filter.search !== '';
  // A search may show only a part of a farm's day.
  const canMove = filter.status === 'open' && !isSearch && !selection.isActive;

  const items = useMemo(() => groupJobs(jobs, today).flatMap(toItems), [jobs, today]);

  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.status, filter.search]);

  function renderHeader(): ReactElement {
    if (selection.isActive) return <SelectAll jobIds={ids} selection={selection} />;
    if (!isSearch) return <BackupReminder />;

    return (
      <Column paddingX="l">
        <Section title={t('jobList.found', { count: ids.length })} />
      </Column>
    );
  }

  function renderJob(job: JobSummary, group: JobGroup): ReactElement {
    const isTicked = selection.ids.has(job.id);

    return (
      <Column paddingX="l">
        <CardSlice isFirst={job === group.jobs[0]} isLast={job === group.jobs.at(-1)}>
          <JobRow
            job={job}
            aside={nameInGroup(job, group.jobs)}
            now={now}
            checked={selection.isActive ? isTicked : undefined}
            onPress={() => {
              if (selection.isActive) selection.setTicked([job.id], !isTicked);
              else navigation.navigate('Job', { jobId: job.id });
            }}
          />
        </CardSlice>
      </Column>
    );
  }

  return (
    <RowList<Item>
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={renderHeader()}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING }}
      onEndReached={onEndReached}
      renderItem={({ item }) =>
        item.kind === 'job' ? (
          renderJob(item.job, item.group)
        ) : (
          <GroupHeading group={item.group} today={today} canMove={canMove} />
        )
      }
    />
  );
}

function toItems(group: JobGroup): Item[] {
  return [
    { kind: 'heading', group },
    ...group.jobs.map((job): Item => ({ kind: 'job', group, job })),
  ];
}

function keyOf(item: Item): string {
  return item.kind === 'job' ? item.job.id : `heading ${item.group.jobs[0].id}`;
}
