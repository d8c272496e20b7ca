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
import { lmraTone, TONES } from '../../components/tones';
import { useJob } from '../../hooks/useJobs';
import { useLmraEntry } from '../../hooks/useLmraDraft';
import { useLmras } from '../../hooks/useLmras';
import { useNow } from '../../hooks/useNow';
import { nameAndSite } from '../../rules/turbineLabels';
import { useScheme } from '../../theme/colors';
import { useIsCramped } from '../../theme/useIsCramped';
import type { ScreenProps } from '../../types/navigation';
import { EmergencyPill } from '../Frame/EmergencyPill';

export function LmraRecordScreen({ navigation, route }: ScreenProps<'LmraRecord'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, lmraId } = route.params;
  const now = useNow();
  const isFocused = useIsFocused();
  const scheme = useScheme();
  const isCramped = useIsCramped();
  const { data: job } = useJob(jobId);
  const lmra = useLmras(jobId).data?.find(({ id }) => id === lmraId);
  const { hasDraft, enter } = useLmraEntry(jobId);
  const { background, color } = TONES[lmra ? lmraTone(lmra, now) : 'unknown'];

  return (
    <Screen background={background}>
      {/* The red is dark by day and light by night. */}
      {isFocused && lmra?.result === 'stop' && <StatusBar style={scheme} />}
      <BackHeader
        title={t('lmra.title')}
        subtitle={job ? nameAndSite(job.turbine) : undefined}
        color={color}
        onBack={() => navigation.goBack()}
      >
        <EmergencyPill turbine={job?.turbine} />
      </BackHeader>
      <Column grow background="background">
        {lmra && (
          <ScrollView bounces={false}>
            <Banner lmra={lmra} now={now} />
            <RecordBody lmra={lmra} />
          </ScrollView>
        )}
      </Column>
      <Dock>
        <Row wrap gap="s">
          <Button
            grow
            look="outline"
            label={t(hasDraft ? 'lmra.continue' : 'lmra.new')}
            onPress={() => enter(() => navigation.replace('LmraForm', { jobId }))}
          />
          {/* A second line of buttons would cover the reasons for a stop. */}
          {!isCramped && (
            <Button grow label={t('lmra.toJob')} onPress={() => navigation.goBack()} />
          )}
        </Row>
      </Dock>
    </Screen>
  );
}
