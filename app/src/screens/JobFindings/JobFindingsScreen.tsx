import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingLists } from './FindingLists';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useJobFindings } from '../../hooks/findings/useFindings';
import type { ScreenProps } from '../../types/navigation';
import { JobHeader } from '../common/JobHeader';

export function JobFindingsScreen({ navigation, route }: ScreenProps<'JobFindings'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useJobFindings(jobId);

  return (
    <Screen>
      <JobHeader jobId={jobId} title={t('finding.many')} />
      <QueryBoundary query={query}>
        {(findings) => (
          <FindingLists
            jobId={jobId}
            findings={findings}
            onOpen={(findingId) => navigation.navigate('Finding', { jobId, findingId })}
          />
        )}
      </QueryBoundary>
      <Dock>
        <Button
          icon="plus"
          label={t('jobFindings.add')}
          onPress={() => navigation.navigate('Finding', { jobId })}
        />
      </Dock>
    </Screen>
  );
}
