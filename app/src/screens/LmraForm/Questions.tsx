import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionCard } from './QuestionCard';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { SetField } from '../../hooks/lmra/useLmraForm';
import { QUESTION_GROUPS, QUESTIONS } from '../../rules/lmra/questions';
import { space } from '../../theme/metrics';
import type { LmraForm } from '../../types/lmra';

export function Questions({ form, set }: { form: LmraForm; set: SetField }): ReactElement[] {
  const { t } = useTranslation();

  return QUESTION_GROUPS.map((group, part) => (
    <Column key={group} gap="s" style={{ paddingTop: space.s }}>
      <Row wrap justify="space-between" align="baseline">
        <Text role="heading" variant="heading">
          {t(`lmraForm.groups.${group}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('lmraForm.part', { number: part + 1, total: QUESTION_GROUPS.length })}
        </Text>
      </Row>
      {QUESTIONS.filter((question) => question.group === group).map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          activity={form.activity}
          answer={form.answers[question.id] ?? null}
          note={form.notes[question.id] ?? ''}
          set={set}
        />
      ))}
    </Column>
  ));
}
