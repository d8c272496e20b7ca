import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LmraResult } from '../../components/jobs/LmraResult';
import { RecentStops } from '../../components/jobs/RecentStops';
import { Column, Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/common/useNow';
import { useLmraEntry } from '../../hooks/lmra/useLmraDraft';
import { useLmras } from '../../hooks/lmra/useLmras';
import { useSituation } from '../../hooks/weather/useSituation';
import { recentStops } from '../../rules/lmra/recent';
import { lmraStatus } from '../../rules/lmra/status';
import { space } from '../../theme/metrics';
import type { Job } from '../../types/job';
import type { Lmra } from '../../types/lmra';

export function LmraSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useLmras(job.id);
  const { hasDraft, enter } = useLmraEntry(job.id);
  const latest = query.data?.at(-1);
  const openForm = () => enter(() => navigation.navigate('LmraForm', { jobId: job.id }));
  const situation = useSituation(job.turbine.id);
  const stops = recentStops(situation?.recentLmras ?? [], now);

  function renderLmra(lmra: Lmra): ReactElement {
    const status = lmraStatus(lmra, situation, job.liftLimitMs);
    const offersNew = lmra === latest && !hasDraft;

    return (
      <Column key={lmra.id}>
        <Touchable
          onPress={() => navigation.navigate('LmraRecord', { jobId: job.id, lmraId: lmra.id })}
        >
          <LmraResult lmra={lmra} status={status} now={now}>
            <Icon name="chevron-right" color={TONES[status.tone].color} />
          </LmraResult>
        </Touchable>
        <Row wrap justify="space-between" paddingX="l" style={{ columnGap: space.s }}>
          <Text variant="caption" color="textMuted" style={{ paddingVertical: space.s }}>
            {lmra.crew.join(', ') || t('lmra.noCrew')}
          </Text>
          {offersNew && <TextButton icon="plus" label={t('lmra.new')} onPress={openForm} />}
        </Row>
      </Column>
    );
  }

  return (
    <Section title={t('lmra.title')}>
      <QueryBoundary query={query}>
        {(lmras) => (
          <ListCard>
            {lmras.length === 0 && (
              <Row gap="m" paddingX="l" paddingY="m">
                <Icon name={TONES.unknown.icon} color="textMuted" />
                <ListItemText title={t(`lmra.none.${job.status}`)} detail={t('lmra.noneHint')} />
              </Row>
            )}
            {lmras.map(renderLmra).reverse()}
          </ListCard>
        )}
      </QueryBoundary>
      <RecentStops stops={stops.filter(({ jobId }) => jobId !== job.id)} jobId={job.id} />
      {(hasDraft || latest === undefined) && (
        <Button
          variant="soft"
          icon={hasDraft ? 'progress-pencil' : 'plus'}
          label={hasDraft ? t('lmra.continue') : t('lmra.start')}
          onPress={openForm}
        />
      )}
    </Section>
  );
}
