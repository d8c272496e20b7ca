import type { Localizer } from './createLocalizer';
import { outlookText } from './weatherTexts';
import type { Limits } from '../rules/lmra/limit';
import { activityOf, workLimit } from '../rules/weather/work';
import type { WorkDay } from '../rules/weather/workDays';
import type { WorkKind } from '../types/plannedWork';

/** Names an activity with its limit, such as "Tower and nacelle, 12 m/s". */
export function workLabel(work: WorkKind, limits: Limits, { t, format }: Localizer): string {
  const activity = t(`activities.${activityOf(work)}`);
  const limitMs = workLimit(work, limits);

  return limitMs === null ? activity : `${activity}, ${format.speed(limitMs)}`;
}

/** Gives a day's windows in a few words, such as "9–14 h only", or says why it has no plan. */
export function workDayText({ plan, reason }: WorkDay, localizer: Localizer): string {
  if (plan === null) return localizer.t(`windows.noPlan.${reason}`);

  return plan.outlook === 'trend' ? localizer.t('windows.tooFar') : outlookText(plan, localizer);
}
