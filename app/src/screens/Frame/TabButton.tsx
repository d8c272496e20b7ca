import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, size } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import type { TabParams } from '../../types/navigation';

/** The five German labels need this screen width at full size, and are scaled down below it. */
const MIN_FULL_SIZE_WIDTH_PT = 350;

interface Props {
  name: keyof TabParams;
  icon: IconName;
  isActive: boolean;
  onPress: (name: keyof TabParams) => void;
}

/** The button is memoized, because the navigator renders its bar three times for each change of tab. */
export const TabButton = memo(function TabButton({
  name,
  icon,
  isActive,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontSize = textStyles.small.fontSize * Math.min(1, width / MIN_FULL_SIZE_WIDTH_PT);
  const color = isActive ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isActive}
      style={{ flex: 1, alignItems: 'center', minHeight: size.control }}
      onPress={() => onPress(name)}
    >
      <Column
        background={isActive ? 'primarySoft' : 'surface'}
        paddingX="l"
        paddingY="xs"
        style={{ borderRadius: radius.full }}
      >
        <Icon name={icon} color={color} size="tab" />
      </Column>
      <Text
        variant="small"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});
