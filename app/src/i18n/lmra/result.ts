import { dotted } from '../../rules/dotted';
import { isPast, type LmraStatus } from '../../rules/lmra/status';
import type { LmraOutcome } from '../../types/lmra';
import type { Wording } from '../createLocale';
import { hazardLabel } from '../weatherTexts';

interface ResultText {
  title: string;
  detail: string;
  /** Each line names one thing that now speaks against a go. */
  cautions: string[];
}

export function resultText(
  lmra: LmraOutcome,
  status: LmraStatus,
  now: Date,
  wording: Wording,
): ResultText {
  const { t, format } = wording;
  const { result, activity, submittedAt } = lmra;

  if (isPast(lmra, now)) {
    return {
      title: t(`lmra.pastResult.${result}`),
      detail: dotted(t(`activities.${activity}`), format.dateAndTime(submittedAt)),
      cautions: [],
    };
  }

  return {
    title: t(status.hasTurned ? 'lmra.turned' : `lmra.result.${result}`),
    detail: dotted(t(`activities.${activity}`), `${t('common.today')} ${format.time(submittedAt)}`),
    cautions: [
      ...new Set(status.stops.map((stop) => stopText(stop, wording))),
      ...status.hazards.map((hazard) => hazardLabel(hazard, wording)),
    ],
  };
}

export function stopText({ submittedAt, activity }: LmraOutcome, { t, format }: Wording): string {
  return dotted(
    t('lmra.earlierStop', { time: format.time(submittedAt) }),
    t(`activities.${activity}`),
  );
}
