import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Input } from '../../components/Input';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { SetField } from '../../hooks/useLmraForm';
import { offeredAnswers, QUESTIONS, type Question } from '../../rules/lmra/questions';
import { space } from '../../theme/metrics';
import type { LmraForm } from '../../types/lmra';

interface Props {
  question: Question;
  form: LmraForm;
  set: SetField;
}

export function QuestionCard({ question, form, set }: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = question;
  const number = QUESTIONS.indexOf(question) + 1;
  const note = form.notes[id] ?? '';
  const [showsNote, setShowsNote] = useState(note !== '');

  return (
    <Card gap="s" padding="l">
      <Text weight="medium">
        <Text weight="medium" color="textMuted">
          {number}.{' '}
        </Text>
        {t(`questions.${id}`)}
      </Text>
      <Choices
        label={t('lmraForm.questionLabel', { number })}
        options={offeredAnswers(question, form.activity)}
        nameOf={(answer) => t(`answers.${answer}`)}
        value={form.answers[id] ?? null}
        stopsAt="no"
        onChange={(answer) => set(`answers.${id}`, answer)}
      />
      {showsNote ? (
        <Input
          multiline
          autoFocus={note === ''}
          aria-label={t('lmraForm.noteOn', { number })}
          placeholder={t('lmraForm.noteOn', { number })}
          value={note}
          onChangeText={(text) => set(`notes.${id}`, text)}
        />
      ) : (
        <Row style={{ marginTop: -space.xs, marginBottom: -space.m }}>
          <TextButton
            icon="plus"
            label={t('lmraForm.addNote')}
            onPress={() => setShowsNote(true)}
          />
        </Row>
      )}
    </Card>
  );
}
