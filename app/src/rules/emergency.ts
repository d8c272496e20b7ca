import type { Position, Turbine } from '@turmlog/contract';

import { distanceM } from './geo';
import { isWithinLast, MINUTE_MS } from './time';
import type { Fix } from '../types/location';

export const CASUALTY_PLACES = ['ground', 'tower', 'nacelle', 'hub', 'rope'] as const;
export type CasualtyPlace = (typeof CASUALTY_PLACES)[number];

const SAME_SITE_M = 200;
const FIX_CURRENT_MS = 5 * MINUTE_MS;

/** How far the phone is from the turbine, if that is too far to be standing at it. */
export function worryingGapM(turbine: Position, phone: Fix): number | null {
  const gapM = distanceM(turbine, phone);

  return gapM > Math.max(SAME_SITE_M, phone.accuracyM ?? 0) ? gapM : null;
}

export function isOldFix({ at }: Fix, now: Date): boolean {
  return !isWithinLast(FIX_CURRENT_MS, at, now);
}

/** Only at the top is the height known. */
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
