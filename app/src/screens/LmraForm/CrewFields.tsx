import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { mayNameSeveral, namedCrew, MIN_CREW_SIZE } from '../../rules/lmra/crew';

interface Props {
  names: string[];
  onChange: (names: string[]) => void;
}

export function CrewFields({ names, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('lmra.crew')} aside={t('lmraForm.oneNameEach')}>
      {names.map((name, index) => (
        <Row key={index} gap="xs">
          <Column grow>
            <Input
              aria-label={t('lmraForm.name', { number: index + 1 })}
              placeholder={t('lmraForm.name', { number: index + 1 })}
              autoCapitalize="words"
              autoCorrect={false}
              value={name}
              onChangeText={(text) =>
                onChange(names.map((other, at) => (at === index ? text : other)))
              }
            />
          </Column>
          {names.length > MIN_CREW_SIZE && (
            <IconButton
              icon="close"
              color="textMuted"
              label={t('lmraForm.removeName', { number: index + 1 })}
              onPress={() => onChange(names.filter((_name, at) => at !== index))}
            />
          )}
        </Row>
      ))}
      {names.some(mayNameSeveral) && namedCrew(names).length < MIN_CREW_SIZE && (
        <Notice tone="caution" title={t('lmraForm.countsAsOne')} />
      )}
      <Row>
        <TextButton
          icon="plus"
          label={t('lmraForm.addName')}
          onPress={() => onChange([...names, ''])}
        />
      </Row>
    </Section>
  );
}
