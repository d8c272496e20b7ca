import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from './Banner';
import { RecordBody } from './RecordBody';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { TONES } from '../../components/tones';
import { useNow } from '../../hooks/common/useNow';
import { useJob } from '../../hooks/jobs/useJobs';
import { useLmraEntry } from '../../hooks/lmra/useLmraDraft';
import { useLmras } from '../../hooks/lmra/useLmras';
import { useSituation } from '../../hooks/weather/useSituation';
import { lmraStatus } from '../../rules/lmra/status';
import { nameAndSite } from '../../rules/turbineLabels';
import { useScheme } from '../../theme/colors';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { Job } from '../../types/job';
import type { ScreenProps } from '../../types/navigation';
import { EmergencyPill } from '../Frame/EmergencyPill';

type Props = ScreenProps<'LmraRecord'>;

export function LmraRecordScreen(props: Props): ReactElement | null {
  const { data: job } = useJob(props.route.params.jobId);

  return job ? <LmraRecord job={job} {...props} /> : null;
}

function LmraRecord({ job, navigation, route }: Props & { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { jobId, lmraId } = route.params;
  const now = useNow();
  const isFocused = useIsFocused();
  const scheme = useScheme();
  const isCompactLayout = useIsCompactLayout();
  const situation = useSituation(job.turbine.id);
  const lmra = useLmras(jobId).data?.find(({ id }) => id === lmraId);
  const { hasDraft, enter } = useLmraEntry(jobId);
  const status = lmra && lmraStatus(lmra, situation, job.liftLimitMs);
  const { background, color } = TONES[status?.tone ?? 'unknown'];

  return (
    <Screen background={background}>
      {/* A stop's red is dark in light mode and light in dark mode, so the style is inverted. */}
      {isFocused && lmra?.result === 'stop' && <StatusBar style={scheme} />}
      <BackHeader
        title={t('lmra.title')}
        subtitle={nameAndSite(job.turbine)}
        color={color}
        onBack={() => navigation.goBack()}
      >
        <EmergencyPill turbine={job.turbine} />
      </BackHeader>
      <Column grow background="background">
        {lmra && status && (
          <ScrollView bounces={false}>
            <Banner lmra={lmra} status={status} now={now} />
            <RecordBody lmra={lmra} />
          </ScrollView>
        )}
      </Column>
      <Dock>
        <Row wrap gap="s">
          <Button
            grow
            variant="outline"
            label={t(hasDraft ? 'lmra.continue' : 'lmra.new')}
            onPress={() => enter(() => navigation.replace('LmraForm', { jobId }))}
          />
          {/* With large text this button would wrap and cover the reasons for a stop. */}
          {!isCompactLayout && (
            <Button grow label={t('lmra.toJob')} onPress={() => navigation.goBack()} />
          )}
        </Row>
      </Dock>
    </Screen>
  );
}
