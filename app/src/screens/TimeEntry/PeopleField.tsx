import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { FieldError } from '../../components/FieldError';
import { Input } from '../../components/Input';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import type { TimeForm } from '../../hooks/times/useTimeForm';
import { mayNameSeveral } from '../../rules/lmra/crew';
import { includesPerson } from '../../rules/times/people';

interface Props {
  form: TimeForm;
  offeredNames: string[];
}

export function PeopleField({ form, offeredNames }: Props): ReactElement {
  const { t } = useTranslation();
  const { chosenNames, typedNames } = form.input;
  const isChosen = (name: string) => includesPerson(chosenNames, name);

  function choose(name: string, checked: boolean): void {
    form.change({
      chosenNames: offeredNames.filter((other) => (other === name ? checked : isChosen(other))),
    });
  }

  function typeName(index: number, text: string): void {
    form.change({ typedNames: typedNames.map((other, at) => (at === index ? text : other)) });
  }

  return (
    <Section title={t('timeForm.people')}>
      {offeredNames.length > 0 && (
        <ListCard>
          {offeredNames.map((name) => (
            <CheckRow
              key={name}
              label={name}
              checked={isChosen(name)}
              onChange={(checked) => choose(name, checked)}
            />
          ))}
        </ListCard>
      )}
      {typedNames.map((name, index) => {
        const label = t('lmraForm.name', { number: offeredNames.length + index + 1 });

        return (
          <Input
            key={index}
            aria-label={label}
            placeholder={label}
            autoCapitalize="words"
            autoCorrect={false}
            value={name}
            onChangeText={(text) => typeName(index, text)}
          />
        );
      })}
      {typedNames.some(mayNameSeveral) && (
        <Notice tone="caution" title={t('timeForm.countsAsOne')} />
      )}
      {form.hasTriedToFinish && form.parsed.peopleProblem && (
        <FieldError message={t('timeForm.problems.nobody')} />
      )}
      <Row>
        <TextButton
          icon="plus"
          label={t('lmraForm.addName')}
          onPress={() => form.change({ typedNames: [...typedNames, ''] })}
        />
      </Row>
    </Section>
  );
}
