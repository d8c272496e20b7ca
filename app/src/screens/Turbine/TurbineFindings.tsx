import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useNow } from '../../hooks/common/useNow';
import { useOpenFindings } from '../../hooks/findings/useFindings';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';
import { OpenFindingRow } from '../common/OpenFindingRow';

const MAX_SHOWN_FINDINGS = 5;

export function TurbineFindings({ turbineId }: { turbineId: string }): ReactElement | null {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const today = berlinDay(useNow());
  const { data: findings = [] } = useOpenFindings(turbineId);
  if (findings.length === 0) return null;

  return (
    <Section title={joinDistinct(t('openFindings.title'), format.number(findings.length))}>
      <ListCard>
        {findings.slice(0, MAX_SHOWN_FINDINGS).map((finding) => (
          <OpenFindingRow key={finding.id} finding={finding} today={today} />
        ))}
      </ListCard>
      {findings.length > MAX_SHOWN_FINDINGS && (
        <TextButton
          label={t('jobs.showAll', { count: findings.length })}
          onPress={() => navigation.navigate('OpenFindings', { turbineId })}
        />
      )}
    </Section>
  );
}
