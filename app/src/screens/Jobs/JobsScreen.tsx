import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeaderButton } from './HeaderButton';
import { JobList } from './JobList';
import { JobsToolbar } from './JobsToolbar';
import { NoJobs } from './NoJobs';
import { SelectionActions } from './SelectionActions';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useChangeJobFilter, useJobFilter } from '../../contexts/JobFilterContext';
import { useJobList } from '../../hooks/jobs/useJobList';
import { useJobSelection } from '../../hooks/jobs/useJobSelection';
import { space } from '../../theme/metrics';
import type { TabScreenProps } from '../../types/navigation';
import { DamagedWorkNotice } from '../Failure/DamagedWorkNotice';
import { HIDDEN_TAB_BAR } from '../Frame/TabBar';
import { TabHeader } from '../Frame/TabHeader';

export function JobsScreen({ navigation }: TabScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const { status, search } = useJobFilter();
  const changeFilter = useChangeJobFilter();
  const { list, loadMore } = useJobList({ status, search: search?.trim() ?? '' });
  const selection = useJobSelection();
  // A tick from an earlier search may be on another customer's job, so only listed jobs count.
  const selectedIds = list.data?.ids.filter((id) => selection.ids.has(id)) ?? [];

  // The selection's dock takes the place of the tab bar.
  useLayoutEffect(() => {
    if (!selection.isActive) return;

    navigation.setOptions({ tabBarStyle: HIDDEN_TAB_BAR });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, selection.isActive]);

  return (
    <Screen>
      <TabHeader tab="Jobs">
        <HeaderButton
          icon="alert-outline"
          label={t('finding.many')}
          onPress={() => navigation.navigate('OpenFindings', {})}
        />
        <HeaderButton
          icon="clock-outline"
          label={t('hours.title')}
          onPress={() => navigation.navigate('Hours')}
        />
      </TabHeader>
      <DamagedWorkNotice style={styles.notice} />
      {list.data?.hasAnyJob !== false && (
        <JobsToolbar
          status={status}
          search={search}
          selection={selection}
          onStatusChange={(chosen) => changeFilter({ status: chosen })}
          onSearchChange={(typed) => changeFilter({ search: typed })}
        />
      )}
      <QueryBoundary query={list}>
        {(page) =>
          page.ids.length === 0 ? (
            <NoJobs page={page} />
          ) : (
            <JobList page={page} selection={selection} onEndReached={loadMore} />
          )
        }
      </QueryBoundary>
      {selection.isActive ? (
        <SelectionActions jobIds={selectedIds} onDone={selection.end} />
      ) : (
        <Column style={styles.floating}>
          <Button
            label={t('jobs.new')}
            icon="plus"
            onPress={() => navigation.navigate('NewJob', {})}
          />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.l, marginBottom: space.m },
  floating: { position: 'absolute', right: space.l, bottom: space.m },
});
