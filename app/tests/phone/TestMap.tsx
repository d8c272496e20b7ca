import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import { zoomedBy } from '../../src/rules/map/viewport';
import type { MapViewProps } from '../../src/types/mapView';

const SIZE = { width: 390, height: 750 };

/** This map's pins are plain buttons. Like a real map, it widens the bounds to fill the screen. */
export function TestMap({
  ref,
  initialBounds,
  pins,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const [bounds, setBounds] = useState(initialBounds);

  useImperativeHandle(ref, () => ({ show: setBounds }));
  useEffect(() => {
    onViewportChange?.({ ...SIZE, bounds: zoomedBy({ ...SIZE, bounds }, 0) });
  }, [bounds, onViewportChange]);

  return (
    <View>
      <Pressable role="button" aria-label="Open country" onPress={onPress} />
      {pins.map((pin) => (
        <Pressable key={pin.key} role="button" aria-label={pin.label} onPress={pin.onPress} />
      ))}
    </View>
  );
}
