import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Input } from '../../components/Input';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { SetField } from '../../hooks/lmra/useLmraForm';
import { offeredAnswers, QUESTIONS, type Question } from '../../rules/lmra/questions';
import { space } from '../../theme/metrics';
import type { Answer, LmraForm } from '../../types/lmra';

interface Props {
  question: Question;
  activity: LmraForm['activity'];
  answer: Answer | null;
  note: string;
  set: SetField;
}

/**
 * The card is memoized, because every keystroke in the form would otherwise render all sixteen
 * cards.
 */
export const QuestionCard = memo(function QuestionCard({
  question,
  activity,
  answer,
  note,
  set,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = question;
  const number = QUESTIONS.indexOf(question) + 1;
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
        options={offeredAnswers(question, activity)}
        getOptionLabel={(option) => t(`answers.${option}`)}
        value={answer}
        stopOption="no"
        repeatable
        onChange={(chosen) => set(`answers.${id}`, chosen)}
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
});
