import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import { formatBoltNumbers } from '../rules/bolts/boltNumbers';
import { jointResult } from '../rules/bolts/counts';
import type { BoltEntry } from '../types/boltEntry';

/** Returns a text such as "M36 · 10.9 · 2800 Nm · 363 bar". */
export function jointFacts(
  { size, grade, targetTorqueNm, pressure }: BoltEntry,
  { format }: Localizer,
): string {
  return joinDistinct(
    size,
    grade,
    targetTorqueNm === null ? null : `${format.plainNumber(targetTorqueNm)}\u00a0Nm`,
    pressure && `${format.plainNumber(pressure.value)}\u00a0${pressure.unit}`,
  );
}

export function checkedText(
  { boltCount, checkedCount }: BoltEntry,
  { t }: Localizer,
): string | null {
  if (checkedCount === null)
    return boltCount === null ? null : t('bolts.total', { count: boltCount });

  return boltCount === null
    ? t('bolts.checked', { checked: checkedCount })
    : t('bolts.checkedOf', { checked: checkedCount, total: boltCount });
}

export function movedText(movedBolts: number[], { t }: Localizer): string {
  return t('bolts.results.moved', {
    count: movedBolts.length,
    numbers: formatBoltNumbers(movedBolts),
  });
}

export function resultText(entry: BoltEntry, localizer: Localizer): string {
  const result = jointResult(entry);

  return result === 'moved'
    ? movedText(entry.movedBolts, localizer)
    : localizer.t(`bolts.results.${result}`);
}

/** The line has every field, so that two entries that differ never read the same. */
export function boltLine(entry: BoltEntry, localizer: Localizer): string {
  const { t, format } = localizer;
  const { joint, tool, calibratedUntil } = entry;

  return joinDistinct(
    joint,
    jointFacts(entry, localizer),
    tool,
    calibratedUntil && t('calibration.valid', { date: format.date(calibratedUntil) }),
    checkedText(entry, localizer),
    resultText(entry, localizer),
  );
}

/** Returns a text such as "3 joints · 1 not checked · 2 bolts moved". */
export function boltsSummary(entries: BoltEntry[], { t }: Localizer): string {
  if (entries.length === 0) return t('bolts.none');

  const unchecked = entries.filter((entry) => jointResult(entry) === 'unchecked').length;
  const moved = entries.flatMap(({ movedBolts }) => movedBolts).length;

  return joinDistinct(
    t('bolts.count', { count: entries.length }),
    unchecked > 0 ? t('bolts.uncheckedCount', { count: unchecked }) : null,
    moved > 0 ? t('bolts.movedCount', { count: moved }) : null,
  );
}
