import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  height: number;
  children: (width: number) => ReactNode;
}

/**
 * Renders an Svg as wide as its parent. Screen readers skip it, so its content must also appear as
 * text.
 */
export function Canvas({ height, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    <View
      aria-hidden
      testID="canvas"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
