import type { Localizer } from './createLocalizer';
import { identifierCell } from './identifierCell';
import { joinDistinct } from './joinDistinct';
import { splitByPerson, type WeekEntry } from '../rules/hours/weekHours';
import { entryMinutes } from '../rules/times/duration';

const COLUMNS = [
  'day',
  'person',
  'kind',
  'from',
  'to',
  'break',
  'hours',
  'distance',
  'job',
  'turbine',
  'customer',
  'orderNumber',
  'note',
] as const;

type Cell = string | number | null;

/** Says why an entry needs a check. */
export function entryWarnings({ to, overlapping }: WeekEntry, { t }: Localizer): string[] {
  const warnings: string[] = [];
  if (to === null) warnings.push(t('times.noEnd'));
  if (overlapping.length > 0) warnings.push(t('times.overlap', { people: overlapping.join(', ') }));

  return warnings;
}

/** Has a row for each person of each entry, and no row of sums, so that a column can be summed. */
export function hoursTable(entries: WeekEntry[], localizer: Localizer): Cell[][] {
  const rows = splitByPerson(entries).flatMap((person) =>
    person.entries.map((entry) => cellsOf(person.name, entry, localizer)),
  );

  return [
    COLUMNS.map((column) => localizer.t(`hours.columns.${column}`)),
    ...rows.map((cells) => COLUMNS.map((column) => cells[column])),
  ];
}

function cellsOf(
  person: string,
  entry: WeekEntry,
  localizer: Localizer,
): Record<(typeof COLUMNS)[number], Cell> {
  const minutes = entryMinutes(entry);

  return {
    day: entry.day,
    person,
    kind: localizer.t(`times.kinds.${entry.kind}`),
    from: entry.from,
    to: entry.to,
    break: entry.breakMinutes,
    hours: minutes === null ? null : minutes / 60,
    distance: minutes !== null && entry.kind === 'travel' ? entry.distanceKm : null,
    job: entry.job.title,
    turbine: entry.job.turbineLabel,
    customer: entry.job.customer,
    orderNumber: identifierCell(entry.job.orderNumber, localizer),
    note: joinDistinct(...entryWarnings(entry, localizer)),
  };
}
