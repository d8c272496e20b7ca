import type { Preferences } from '../../src/types/settings';

export function memoryPreferences(): Preferences {
  const values = new Map<string, string>();

  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}
