import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** The title, two buttons with their labels beside them, and Settings need this width. */
const MIN_INLINE_WIDTH_PT = 385;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Where the header is too narrow, the label goes below the icon and keeps its size. */
export function HeaderButton({ icon, label, onPress }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();

  return (
    <Touchable aria-label={label} corners="control" onPress={onPress}>
      {width / fontScale >= MIN_INLINE_WIDTH_PT ? (
        <Row paddingX="xs">
          <IconLine icon={icon} color="primary" weight="semibold">
            {label}
          </IconLine>
        </Row>
      ) : (
        <Column align="center" paddingX="hair">
          <Icon name={icon} color="primary" />
          <Text variant="small" color="primary" allowFontScaling={false}>
            {label}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}
