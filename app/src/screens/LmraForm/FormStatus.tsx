import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Text } from '../../components/Text';
import type { LmraEditor } from '../../hooks/lmra/useLmraForm';
import { repliesOf } from '../../rules/lmra/questions';
import type { ColorName } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import type { Answer } from '../../types/lmra';

/** Shows the progress above the form, and says if the draft was cleared or could not be saved. */
export function FormStatus({ editor }: { editor: LmraEditor }): ReactElement {
  const { t } = useTranslation();
  const { form } = editor.draft;
  const replies = repliesOf(form);
  const done = replies.filter(({ answer }) => answer !== null).length;

  return (
    <Column gap="icon" paddingX="l" style={{ paddingBottom: space.s }}>
      <Row aria-hidden gap="hair">
        {replies.map(({ questionId, answer }) => (
          <Column
            key={questionId}
            grow
            background={ANSWER_COLORS[answer ?? 'none']}
            style={{ height: 6, borderRadius: radius.bar }}
          />
        ))}
      </Row>
      <Row wrap justify="space-between">
        <Text variant="caption" weight="semibold">
          {t('lmraForm.answered', { done, total: replies.length })}
        </Text>
        {form.activity && (
          <Text variant="caption" color="textMuted">
            {t(`activities.${form.activity}`)}
          </Text>
        )}
      </Row>
      {editor.wasCleared && (
        <Notice
          tone="caution"
          title={t('lmraForm.lapsed')}
          detail={t('lmraForm.clearedHint')}
          action={{ label: t('common.close'), onPress: editor.dismissCleared }}
        />
      )}
      {editor.saveError && <SaveErrorNotice error={editor.saveError} onRetry={editor.retry} />}
    </Column>
  );
}

const ANSWER_COLORS: Record<Answer | 'none', ColorName> = {
  yes: 'primary',
  na: 'primary',
  no: 'stop',
  none: 'divider',
};
