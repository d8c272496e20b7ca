import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JobList } from './JobList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useJobList } from '../../hooks/jobs/useJobList';
import { space } from '../../theme/metrics';
import type { TabScreenProps } from '../../types/navigation';
import { DamagedWorkNotice } from '../Failure/DamagedWorkNotice';
import { TabHeader } from '../Frame/TabHeader';

export function JobsScreen({ navigation }: TabScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const { list, loadMore } = useJobList();

  return (
    <Screen>
      <TabHeader tab="Jobs" />
      <DamagedWorkNotice style={styles.notice} />
      <QueryBoundary query={list}>
        {({ jobs, counts }) =>
          jobs.length === 0 ? (
            <EmptyState
              icon="clipboard-text-outline"
              title={t('jobs.empty')}
              hint={t('jobs.emptyHint')}
            />
          ) : (
            <JobList
              jobs={jobs}
              counts={counts}
              onEndReached={loadMore}
              onOpen={(jobId) => navigation.navigate('Job', { jobId })}
            />
          )
        }
      </QueryBoundary>
      <Column style={styles.floating}>
        <Button
          label={t('jobs.new')}
          icon="plus"
          onPress={() => navigation.navigate('NewJob', {})}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.l, marginBottom: space.m },
  floating: { position: 'absolute', right: space.l, bottom: space.m },
});
