import { dotted } from '../../rules/dotted';
import { isPast } from '../../rules/lmra/conclude';
import type { LmraOutcome } from '../../types/lmra';
import type { Wording } from '../createLocale';

export function resultText(
  lmra: LmraOutcome,
  now: Date,
  { t, format }: Wording,
): { title: string; detail: string } {
  const { result, activity, submittedAt } = lmra;

  if (isPast(lmra, now)) {
    return {
      title: t(`lmra.pastResult.${result}`),
      detail: dotted(t(`activities.${activity}`), format.dateAndTime(submittedAt)),
    };
  }

  return {
    title: t(`lmra.result.${result}`),
    detail: dotted(t(`activities.${activity}`), `${t('common.today')} ${format.time(submittedAt)}`),
  };
}
