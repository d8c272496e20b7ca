import type { ForecastHour, Weather } from '@turmlog/contract';

import { raisedBySnapshot } from './current';
import { hasThunderstormWarning } from './warnings';

/** The forecast hours, with what the snapshot and the official warnings add to them. */
export function knownHours({ hours, snapshot, warnings }: Weather): ForecastHour[] {
  return hours.map((hour) => {
    const raised = raisedBySnapshot(hour, snapshot);

    return hasThunderstormWarning(warnings, hour) ? { ...raised, thunder: true } : raised;
  });
}
