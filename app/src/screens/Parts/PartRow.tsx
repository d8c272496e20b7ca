import type { ReactElement } from 'react';

import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { partLine, partTitle, quantityText, serialNumbersText } from '../../i18n/partTexts';
import { space } from '../../theme/metrics';
import type { Part } from '../../types/part';

interface Props {
  part: Part;
  onPress: () => void;
}

export function PartRow({ part, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const details = [part.name && part.articleNumber, serialNumbersText(part, localizer)];

  return (
    <Touchable aria-label={partLine(part, localizer)} onPress={onPress}>
      <Column paddingX="l" paddingY="m">
        <Row wrap justify="space-between" style={{ columnGap: space.m }}>
          <Text variant="label">{partTitle(part)}</Text>
          <Text variant="label">{quantityText(part, localizer)}</Text>
        </Row>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
      </Column>
    </Touchable>
  );
}
