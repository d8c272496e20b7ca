import type { Language } from './language';

export type Units = 'metric' | 'imperial';

export interface Settings {
  windLimitMs: number;
  units: Units;
  language: Language | 'system';
}

/** The methods of AsyncStorage that the app uses. */
export interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
