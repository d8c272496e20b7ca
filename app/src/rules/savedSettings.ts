import { z } from 'zod';

import { readSettings, SETTINGS_VERSION } from './settings';
import { hasAllLimits } from './windLimits';
import type { Settings } from '../types/settings';

interface SavedSettings {
  settings: Settings;
  /** A limit in `settings` has fallen back to its default, and must not be used. */
  areLimitsLost: boolean;
}

/** Throws if the text holds no settings at all. A phone that has saved none has the defaults. */
export function parseSavedSettings(json: string | null): SavedSettings {
  if (json === null) return { settings: readSettings(), areLimitsLost: false };

  const { state } = z.object({ state: z.looseObject({}) }).parse(JSON.parse(json));
  return { settings: readSettings(state), areLimitsLost: !hasAllLimits(state) };
}

export function toSavedSettings(settings: Settings): string {
  return JSON.stringify({ state: settings, version: SETTINGS_VERSION });
}
