import { SETTING_NAMES, type SettingName, type Settings } from '../../types/settings';
import { readSettings } from '../settings';

/** Those that were changed later than on this phone, or that this phone has never changed. */
export function settingsToRestore(own: Settings, theirs: Settings): SettingName[] {
  const defaults = readSettings();

  return SETTING_NAMES.filter((name) => {
    const hasOwnValue = (other: Settings) =>
      JSON.stringify(other[name]) === JSON.stringify(own[name]);
    if (hasOwnValue(theirs)) return false;

    const changedAt = own.changedAt[name];
    return changedAt === undefined
      ? hasOwnValue(defaults)
      : (theirs.changedAt[name] ?? '') > changedAt;
  });
}

export function withRestoredSettings(own: Settings, theirs: Settings): Settings {
  return settingsToRestore(own, theirs).reduce(
    (settings, name) => ({
      ...settings,
      [name]: theirs[name],
      changedAt: { ...settings.changedAt, [name]: theirs.changedAt[name] },
    }),
    own,
  );
}
