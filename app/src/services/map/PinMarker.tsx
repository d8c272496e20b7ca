import { type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapPin } from '../../types/mapView';

/** Android would stand the view on its lower edge. Apple's map has no anchor, and centres it. */
const CENTRE = { x: 0.5, y: 0.5 };
const DRAWN_AFTER_MS = 500;

/** A pin is always a view. On iOS a marker's `image` never loads, since it needs the old bridge. */
export function PinMarker({ pin }: { pin: MapPin }): ReactElement {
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
      zIndex={pin.layer}
      tracksViewChanges={!isDrawn}
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      stopPropagation
      onPress={pin.onPress}
    >
      {pin.view}
    </Marker>
  );
}
