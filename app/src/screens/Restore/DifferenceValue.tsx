import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { FieldText } from '../../i18n/restore/differenceText';
import { size, space } from '../../theme/metrics';
import { palettes } from '../../theme/palettes';

interface Props {
  text: FieldText;
  otherSide: FieldText;
}

/** Shows one side of a difference. In a list, the entries that the other side lacks stand out. */
export function DifferenceValue({ text: { label, value }, otherSide }: Props): ReactElement {
  if (value === null || typeof value === 'string') return <Text>{value}</Text>;
  if ('imageUri' in value) {
    return (
      <Image
        source={{ uri: value.imageUri }}
        alt={label}
        contentFit="contain"
        style={styles.image}
      />
    );
  }

  const otherEntries = Array.isArray(otherSide.value) ? otherSide.value : [];

  return (
    <Column gap="s">
      {value.map((entry, index) => {
        const isShared = otherEntries.includes(entry);

        return (
          <Text
            key={index}
            variant="caption"
            weight={isShared ? 'regular' : 'semibold'}
            color={isShared ? 'textMuted' : 'text'}
          >
            {entry}
          </Text>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A logo is made for paper, so its background is white in dark mode too.
  image: { height: size.control, marginTop: space.xs, backgroundColor: palettes.light.surface },
});
