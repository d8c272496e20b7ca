import type { Position, Turbine } from '@turmlog/contract';

import { distanceM } from './geo';
import { isWithinLast, MINUTE_MILLIS } from './time';
import type { Fix } from '../types/location';
import type { NotedSite } from '../types/siteNotes';

export const CASUALTY_PLACES = ['ground', 'tower', 'nacelle', 'hub', 'rope'] as const;
export type CasualtyPlace = (typeof CASUALTY_PLACES)[number];

const SAME_SITE_M = 200;
const MAX_FIX_AGE_MILLIS = 5 * MINUTE_MILLIS;

/** The phone counts as at the turbine unless it is clearly elsewhere, given its accuracy. */
export function isAtTurbine(turbine: Position, phone: Fix): boolean {
  return distanceM(turbine, phone) <= Math.max(SAME_SITE_M, phone.accuracyM ?? 0);
}

/** Returns the phone's distance from the turbine, or null if the phone is at the turbine. */
export function distanceIfAwayM(turbine: Position, phone: Fix): number | null {
  return isAtTurbine(turbine, phone) ? null : distanceM(turbine, phone);
}

/** Returns the turbines at the phone's position that have site notes but have left the directory. */
export function formerTurbinesAt(phone: Fix, sites: NotedSite[]): Turbine[] {
  return sites
    .filter(({ isInDirectory }) => !isInDirectory)
    .flatMap(({ turbine }) => turbine ?? [])
    .filter((turbine) => isAtTurbine(turbine, phone));
}

export function isOldFix({ at }: Fix, now: Date): boolean {
  return !isWithinLast(MAX_FIX_AGE_MILLIS, at, now);
}

/** Returns the hub height for a casualty in the nacelle or hub. Elsewhere the height is unknown. */
export function casualtyHeightM(
  place: CasualtyPlace | null,
  turbine: Turbine | undefined,
): number | null {
  const hubHeightM = turbine?.hubHeightM ?? null;

  return (place === 'nacelle' || place === 'hub') && hubHeightM !== null
    ? Math.round(hubHeightM)
    : null;
}

export function isRegisterNumber(text: string): boolean {
  return /SEE\d{12}/i.test(text.replace(/\s/g, ''));
}
