import type { SettingName, Settings } from '../../types/settings';
import type { Localizer } from '../createLocalizer';

export function settingText(
  name: SettingName,
  settings: Settings,
  { t, format }: Localizer,
): string {
  // A limit is set in m/s, whatever the units are.
  const limit = (limitMs: number) => `${format.plainNumber(limitMs)}\u00a0m/s`;

  switch (name) {
    case 'windLimitMs':
      return limit(settings.windLimitMs);
    case 'roof':
    case 'hub':
    case 'rope':
      return limit(settings.activityLimitsMs[name]);
    case 'units':
      return t(`settings.${settings.units}`);
    case 'language':
      return t(`settings.languages.${settings.language}`);
    case 'company':
    case 'companyContact':
    case 'technician':
      return settings[name] || t('restore.emptySetting');
  }
}
