import { z } from 'zod';

import { DEFAULT_LIMIT_MS, MAX_LIMIT_MS, MIN_LIMIT_MS } from './weather/limit';
import type { SettingName, Settings } from '../types/settings';

/** The saved settings carry this number. Version 0 also had a time for each change. */
export const SETTINGS_VERSION = 1;

const limit = z.number().min(MIN_LIMIT_MS).max(MAX_LIMIT_MS).catch(DEFAULT_LIMIT_MS);

/** Each setting has its own fallback, so a missing or invalid one does not reset the others. */
export const settingsSchema = z.object({
  windLimitMs: limit,
  activityLimitsMs: z.object({ roof: limit, hub: limit, rope: limit }).catch({
    roof: DEFAULT_LIMIT_MS,
    hub: DEFAULT_LIMIT_MS,
    rope: DEFAULT_LIMIT_MS,
  }),
  units: z.enum(['metric', 'imperial']).catch('metric'),
  language: z.enum(['system', 'de', 'en']).catch('system'),
  company: z.string().catch(''),
  companyContact: z.string().catch(''),
  technician: z.string().catch(''),
});

export function readSettings(saved: unknown = {}): Settings {
  return settingsSchema.parse(saved);
}

/** Each activity's limit counts as a setting of its own. */
export function settingValues(settings: Settings): Record<SettingName, string | number> {
  return { ...settings, ...settings.activityLimitsMs };
}
