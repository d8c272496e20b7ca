import { type ForecastHour, noCalmerThan, type Weather } from '@turmlog/contract';

import { isThisHour } from './current';
import { hasThunderstormWarning } from './warnings';

/** The forecast hours, with what the snapshot and the official warnings add to them. */
export function knownHours({ hours, snapshot, warnings }: Weather): ForecastHour[] {
  const fetchedAt = new Date(snapshot.fetchedAt);

  return hours.map((hour) => {
    // The snapshot covers a quarter of its hour, so it can raise a gust but not fill in for one.
    const isRaised = isThisHour(hour, fetchedAt) && hour.gustHubMs !== null;
    const raised = isRaised ? noCalmerThan(snapshot, hour) : hour;

    return hasThunderstormWarning(warnings, hour) ? { ...raised, thunder: true } : raised;
  });
}
