import type { TFunction } from 'i18next';

import type { Gap } from '../../rules/lmra/gaps';
import { repliesOf } from '../../rules/lmra/questions';
import type { LmraForm } from '../../types/lmra';

/** A few unanswered questions are listed by number, so that nobody has to search for them. */
const MAX_LISTED_QUESTIONS = 3;

export function gapText(gap: Gap, form: LmraForm, t: TFunction): string {
  if (gap !== 'answers') return t(`lmraForm.gaps.${gap}`);

  const unanswered = repliesOf(form).flatMap(({ answer }, index) =>
    answer === null ? index + 1 : [],
  );

  return unanswered.length > MAX_LISTED_QUESTIONS
    ? t('lmraForm.gaps.answers', { count: unanswered.length })
    : t('lmraForm.gaps.questions', { count: unanswered.length, numbers: unanswered.join(', ') });
}
