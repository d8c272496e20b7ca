import type { ReactElement } from 'react';

import { DifferenceCard } from './DifferenceCard';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { differenceText, type DifferenceContext } from '../../i18n/restore/differenceText';
import type { Choice, Choices, Difference } from '../../types/restore';

interface Props {
  differences: Difference[];
  context: DifferenceContext;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

export function Differences({ differences, context, choices, onChange }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const texts = differences.filter(({ canKeepBoth }) => canKeepBoth);
  const done = differences.filter(({ id }) => id in choices).length;

  function choose(choice: Choice, chosen: Difference[]): void {
    onChange({ ...choices, ...Object.fromEntries(chosen.map(({ id }) => [id, choice])) });
  }

  const renderChooseAll = (choice: Choice, chosen: Difference[]) => (
    <Button
      grow
      variant="soft"
      label={t(`restore.all.${choice}`)}
      onPress={() => choose(choice, chosen)}
    />
  );

  return (
    <Section
      title={t('restore.differences')}
      aside={t('restore.chosen', { done, total: differences.length })}
    >
      {differences.length > 1 && (
        <Row wrap gap="s">
          {renderChooseAll('phone', differences)}
          {renderChooseAll('file', differences)}
        </Row>
      )}
      {texts.length > 1 && renderChooseAll('both', texts)}
      {differences.map((difference) => (
        <DifferenceCard
          key={difference.id}
          text={differenceText(difference, context, localizer)}
          canKeepBoth={difference.canKeepBoth}
          choice={choices[difference.id]}
          onChoose={(choice) => choose(choice, [difference])}
        />
      ))}
    </Section>
  );
}
