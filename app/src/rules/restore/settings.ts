import type { SettingName, Settings } from '../../types/settings';
import { differingSettings, readSettings, settingValues } from '../settings';

/** Those that were changed later than on this phone, or that this phone has never changed. */
export function settingsToRestore(own: Settings, theirs: Settings): SettingName[] {
  const notDefault = differingSettings(own, readSettings());

  return differingSettings(own, theirs).filter((name) => {
    const changedAt = own.changedAt[name];

    return changedAt === undefined
      ? !notDefault.includes(name)
      : (theirs.changedAt[name] ?? '') > changedAt;
  });
}

export function withRestoredSettings(own: Settings, theirs: Settings): Settings {
  const values: Record<string, unknown> = settingValues(own);
  const changedAt = { ...own.changedAt };

  for (const name of settingsToRestore(own, theirs)) {
    values[name] = settingValues(theirs)[name];
    if (theirs.changedAt[name]) changedAt[name] = theirs.changedAt[name];
  }

  const { roof, hub, rope, ...others } = values;
  return readSettings({ ...others, activityLimitsMs: { roof, hub, rope }, changedAt });
}
