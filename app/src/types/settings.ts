import type { Language } from './language';
import type { ExposedActivity } from './lmra';
import type { Sender } from './report';

export type Units = 'metric' | 'imperial';

export interface Settings extends Sender {
  windLimitMs: number;
  activityLimitsMs: Record<ExposedActivity, number>;
  units: Units;
  language: Language | 'system';
}

export const SETTING_NAMES = [
  'windLimitMs',
  'roof',
  'hub',
  'rope',
  'units',
  'language',
  'company',
  'companyContact',
  'technician',
] as const;
export type SettingName = (typeof SETTING_NAMES)[number];

/** `Preferences` lists the methods of AsyncStorage that the app uses. */
export interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
