import { z } from 'zod';

import { MAX_LIMIT_MS, MIN_LIMIT_MS, parseLimit } from './weather/limit';
import { EXPOSED_ACTIVITIES } from '../types/lmra';

export const LIMIT_NAMES = ['windLimitMs', ...EXPOSED_ACTIVITIES] as const;

const limit = z.number().min(MIN_LIMIT_MS).max(MAX_LIMIT_MS);
const limitsSchema = z.object({
  windLimitMs: limit,
  activityLimitsMs: z.record(z.enum(EXPOSED_ACTIVITIES), limit),
});

export type WindLimits = z.infer<typeof limitsSchema>;

export function hasAllLimits(saved: unknown): boolean {
  return limitsSchema.safeParse(saved).success;
}

/** Returns null until each of the typed limits is valid. */
export function parseLimits(
  typed: Record<(typeof LIMIT_NAMES)[number], string>,
): WindLimits | null {
  const { windLimitMs, ...activityLimitsMs } = Object.fromEntries(
    LIMIT_NAMES.map((name) => [name, parseLimit(typed[name]).value]),
  );

  return limitsSchema.safeParse({ windLimitMs, activityLimitsMs }).data ?? null;
}
