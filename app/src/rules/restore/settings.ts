import { isEmpty } from './mergeRecord';
import { SETTING_NAMES, type SettingName, type Settings } from '../../types/settings';
import { readSettings, settingValues } from '../settings';

/** Lists the settings that are filled in the file and differ from the phone's. */
export function offeredSettings(phone: Settings, file: Settings): SettingName[] {
  const onPhone = settingValues(phone);
  const inFile = settingValues(file);

  return SETTING_NAMES.filter((name) => !isEmpty(inFile[name]) && inFile[name] !== onPhone[name]);
}

export function withRestoredSettings(
  phone: Settings,
  file: Settings,
  ticked: SettingName[],
): Settings {
  const values = settingValues(phone);
  for (const name of ticked) values[name] = settingValues(file)[name];

  const { roof, hub, rope, ...others } = values;
  return readSettings({ ...others, activityLimitsMs: { roof, hub, rope } });
}
