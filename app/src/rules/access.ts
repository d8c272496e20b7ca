import { addMonths } from 'date-fns/addMonths';

import type { Entitlement, EntitlementStatus, PaidFeature } from '../types/billing';

export const FREE_FORECAST_DAYS = 3;

const ALLOWED: Record<PaidFeature, EntitlementStatus[]> = {
  forecast: ['trial', 'active'],
  lmra: ['trial', 'active'],
  pdf: ['trial', 'active'],
  nearby: ['trial', 'active'],
  export: ['trial', 'active', 'expired'],
};

/** `mayUse` is the only rule for who may use what. Everything but a paid feature is free. */
export function mayUse(feature: PaidFeature, status: EntitlementStatus): boolean {
  return ALLOWED[feature].includes(status);
}

/** A trial ends by the clock, whether or not anyone tells the app. */
export function entitlementAt(entitlement: Entitlement, now: Date): Entitlement {
  const { status, trialEndsAt } = entitlement;
  const hasEnded = status === 'trial' && trialEndsAt !== null && new Date(trialEndsAt) <= now;

  return hasEnded ? { status: 'expired', trialEndsAt } : entitlement;
}

/** A trial lasts a calendar month. One that starts on 31 January ends on the last day of February. */
export function trialEnd(start: Date): string {
  return addMonths(start, 1).toISOString();
}
