import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import type { LastState } from '../rules/turbineLog';
import type { JobSummary } from '../types/job';

/** Returns a text such as "3 new findings · 1 fixed". */
export function jobFindingsText({ findingCounts }: JobSummary, { t }: Localizer): string {
  const { fixed, stillThere } = findingCounts;

  return joinDistinct(
    t('turbineLog.new', { count: findingCounts.new }),
    fixed > 0 ? t('turbineLog.fixed', { count: fixed }) : null,
    stillThere > 0 ? t('turbineLog.stillThere', { count: stillThere }) : null,
  );
}

/** Returns a text such as "Left stopped on 8 Jan", with the year if it is another one. */
export function lastStateText(
  { state, date }: LastState,
  today: string,
  { t, format }: Localizer,
): string {
  if (date === null) return t(`jobList.left.${state}`);

  return t(`turbineLog.leftOn.${state}`, { day: format.shortDate(date, today) });
}
