import type { ReactElement } from 'react';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';

const DIAMETER = 32;

/** The map and the list both use this badge, so that a pin is easy to match to its row. */
export function PlaceNumber({
  number,
  isChosen,
}: {
  number: number;
  isChosen: boolean;
}): ReactElement {
  const { surface, text } = useColors();

  return (
    <Column
      collapsable={false}
      background={isChosen ? 'surface' : 'primary'}
      align="center"
      justify="center"
      style={{
        width: DIAMETER,
        height: DIAMETER,
        borderRadius: radius.full,
        borderWidth: isChosen ? 3 : 2,
        borderColor: isChosen ? text : surface,
      }}
    >
      <Text
        variant="small"
        weight="semibold"
        color={isChosen ? 'text' : 'onPrimary'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </Column>
  );
}
