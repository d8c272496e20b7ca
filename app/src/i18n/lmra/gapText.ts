import type { TFunction } from 'i18next';

import type { Gap } from '../../rules/lmra/gaps';
import { repliesOf } from '../../rules/lmra/questions';
import type { LmraForm } from '../../types/lmra';

/** Up to so many open questions are named, so that nobody has to search for them. */
const NAMED_UP_TO = 3;

export function gapText(gap: Gap, form: LmraForm, t: TFunction): string {
  if (gap !== 'answers') return t(`lmraForm.gaps.${gap}`);

  const open = repliesOf(form).flatMap(({ answer }, index) => (answer === null ? index + 1 : []));

  return open.length > NAMED_UP_TO
    ? t('lmraForm.gaps.answers', { count: open.length })
    : t('lmraForm.gaps.questions', { count: open.length, numbers: open.join(', ') });
}
