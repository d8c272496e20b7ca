import { z } from 'zod';

import type { Settings } from '../types/settings';
import { DEFAULT_LIMIT_MS, HIGHEST_LIMIT_MS, LOWEST_LIMIT_MS } from './weather/limit';

const limit = z.number().min(LOWEST_LIMIT_MS).max(HIGHEST_LIMIT_MS).catch(DEFAULT_LIMIT_MS);

/** Each setting falls back to its default by itself, so one that is missing costs no other. */
const settingsSchema = z.object({
  windLimitMs: limit,
  units: z.enum(['metric', 'imperial']).catch('metric'),
  language: z.enum(['system', 'de', 'en']).catch('system'),
});

export function readSettings(saved: unknown = {}): Settings {
  return settingsSchema.parse(saved);
}
