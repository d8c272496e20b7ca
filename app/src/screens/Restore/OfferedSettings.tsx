import type { ReactElement } from 'react';

import { OptionRow } from './OptionRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { settingText } from '../../i18n/restore/settingText';
import type { SettingName, Settings } from '../../types/settings';

interface Props {
  names: SettingName[];
  inFile: Settings;
  ticked: SettingName[];
  onChange: (ticked: SettingName[]) => void;
}

export function OfferedSettings({ names, inFile, ticked, onChange }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const onPhone = useSettings();

  function toggle(name: SettingName): void {
    onChange(ticked.includes(name) ? ticked.filter((other) => other !== name) : [...ticked, name]);
  }

  function renderSetting(name: SettingName): ReactElement {
    const title = t(`restore.settings.${name}`);
    const before = t('restore.soFar', { value: settingText(name, onPhone, localizer) });
    const after = settingText(name, inFile, localizer);

    return (
      <OptionRow
        key={name}
        role="checkbox"
        label={joinDistinct(title, `${before} → ${after}`)}
        checked={ticked.includes(name)}
        onPress={() => toggle(name)}
      >
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {`${before} → `}
          <Text variant="caption" weight="semibold">
            {after}
          </Text>
        </Text>
      </OptionRow>
    );
  }

  return (
    <Section title={t('settings.title')} aside={t('restore.onlyTicked')}>
      <ListCard>{names.map(renderSetting)}</ListCard>
    </Section>
  );
}
