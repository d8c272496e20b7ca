import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import { berlinDay } from '../rules/berlin';
import { entryEnd, passesClockChange } from '../rules/times/duration';
import type { TimeSums } from '../rules/times/sums';
import { TIME_KINDS, type TimeEntry } from '../types/timeEntry';

export function hoursText(minutes: number, { t, format }: Localizer): string {
  return t('times.hours', { duration: format.duration(minutes) });
}

/** Returns a line such as "Work 5:00 · Travel 2:00". */
export function hoursByKindText({ minutesByKind }: TimeSums, { t, format }: Localizer): string {
  return joinDistinct(
    ...TIME_KINDS.filter((kind) => minutesByKind[kind] > 0).map(
      (kind) => `${t(`times.kinds.${kind}`)}\u00a0${format.duration(minutesByKind[kind])}`,
    ),
  );
}

/** Travel is invoiced in kilometres, whatever units the app shows elsewhere. */
export function kmText(distanceKm: number | null, { format }: Localizer): string | null {
  return distanceKm ? `${format.number(distanceKm, 1)}\u00a0km` : null;
}

export function spanText(entry: TimeEntry, { t }: Localizer): string {
  const end = entryEnd(entry);
  if (end === null) return t('times.since', { from: entry.from });

  const span = [entry.from, entry.to].join('–');

  return berlinDay(end) === entry.day ? span : t('times.nextDay', { span });
}

/** Returns a line such as "07:30–12:30 · 30 min break". */
export function timingText(entry: TimeEntry, localizer: Localizer): string {
  const { t } = localizer;

  return joinDistinct(
    spanText(entry, localizer),
    passesClockChange(entry) ? t('times.clockChange') : null,
    entry.breakMinutes > 0 ? t('times.breakOf', { minutes: entry.breakMinutes }) : null,
    kmText(entry.distanceKm, localizer),
    entry.to === null ? t('times.notCounted') : null,
  );
}
