import type { ReactElement } from 'react';

import { Answers } from './Answers';
import { ListCard } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { Section } from '../../components/Section';
import { SmallPrint } from '../../components/SmallPrint';
import { joinDistinct } from '../../i18n/joinDistinct';
import { windFacts } from '../../i18n/lmra/windFacts';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { Lmra } from '../../types/lmra';

export function RecordBody({ lmra }: { lmra: Lmra }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;

  return (
    <Column gap="m" padding="l">
      <Column gap="xs">
        <IconLine icon="lock" weight="semibold">
          {t('lmra.locked', { time: format.dayAndTime(lmra.submittedAt) })}
        </IconLine>
        <IconLine icon="account-multiple" color="textMuted">
          {joinDistinct(...lmra.crew)}
        </IconLine>
      </Column>
      <Answers answers={lmra.answers} />
      <Section title={t('lmra.wind')}>
        <ListCard>
          {windFacts(lmra, localizer).map((fact) => (
            <FactRow key={fact.label} facts={[fact]} />
          ))}
        </ListCard>
      </Section>
      {lmra.weather && (
        <SmallPrint>{t('weather.credit', { source: lmra.weather.source })}</SmallPrint>
      )}
      <SmallPrint>{t('lmra.disclaimer')}</SmallPrint>
    </Column>
  );
}
