import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PhotoMarks } from './PhotoMarks';
import { sizeInUnits } from '../../rules/photoView';
import type { Size } from '../../types/map';
import type { Mark } from '../../types/mark';

interface Props extends Pick<ViewProps, 'style'> {
  photo: { uri: string; marks: Mark[] };
}

/** Shows a photo with its marks, cropped to the size that `style` gives. */
export function PhotoThumbnail({ photo: { uri, marks }, style }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <Image
        source={{ uri }}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setSize(sizeInUnits(source))}
      />
      {size && marks.length > 0 && <PhotoMarks marks={marks} area={size} />}
    </View>
  );
}
