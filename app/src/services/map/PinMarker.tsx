import { type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapPin } from '../../types/mapView';

const CENTRE = { x: 0.5, y: 0.5 };
const DRAWN_AFTER_MS = 500;

export function PinMarker({ pin, zIndex }: { pin: MapPin; zIndex: number }): ReactElement {
  // Android copies a marker's view into a bitmap on every frame, until it is told to stop.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={CENTRE}
      zIndex={zIndex}
      image={'image' in pin.look ? pin.look.image : undefined}
      tracksViewChanges={!isDrawn}
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      stopPropagation
      onPress={pin.onPress}
    >
      {'view' in pin.look ? pin.look.view : null}
    </Marker>
  );
}
