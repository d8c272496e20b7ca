import { isPast, type LmraStatus } from '../../rules/lmra/status';
import type { LmraOutcome } from '../../types/lmra';
import type { Localizer } from '../createLocalizer';
import { joinDistinct } from '../joinDistinct';
import { hazardLabel } from '../weatherTexts';

interface ResultText {
  title: string;
  detail: string;
  /** Each caution names a stop or a hazard that now speaks against starting work. */
  cautions: string[];
}

export function resultText(
  lmra: LmraOutcome,
  status: LmraStatus,
  now: Date,
  localizer: Localizer,
): ResultText {
  const { t, format } = localizer;
  const { result, activity, submittedAt } = lmra;

  if (isPast(lmra, now)) {
    return {
      title: t(`lmra.pastResult.${result}`),
      detail: joinDistinct(t(`activities.${activity}`), format.dateAndTime(submittedAt)),
      cautions: [],
    };
  }

  return {
    title: t(status.worsenedBy ? `lmra.worsenedBy.${status.worsenedBy}` : `lmra.result.${result}`),
    detail: joinDistinct(
      t(`activities.${activity}`),
      `${t('common.today')} ${format.time(submittedAt)}`,
    ),
    cautions: cautionTexts(status, localizer),
  };
}

/** Words a current result for a job's row. Whatever speaks against a go takes the go's place. */
export function shortResultText(
  { result }: LmraOutcome,
  status: LmraStatus,
  localizer: Localizer,
): string {
  const { t } = localizer;
  const cautions = joinDistinct(
    status.worsenedBy ? t(`jobList.worsenedBy.${status.worsenedBy}`) : null,
    ...cautionTexts(status, localizer),
  );

  return cautions === '' ? t(`jobList.result.${result}`) : cautions;
}

function cautionTexts({ stops, hazards }: LmraStatus, localizer: Localizer): string[] {
  return [
    ...new Set(stops.map((stop) => stopText(stop, localizer))),
    ...hazards.map((hazard) => hazardLabel(hazard, localizer)),
  ];
}

export function stopText({ submittedAt, activity }: LmraOutcome, { t, format }: Localizer): string {
  return joinDistinct(
    t('lmra.earlierStop', { time: format.time(submittedAt) }),
    t(`activities.${activity}`),
  );
}
