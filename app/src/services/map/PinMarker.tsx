import { type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapPin } from '../../types/mapView';

/** Android anchors a marker at its lower edge by default. Apple's map always centres it. */
const CENTRE = { x: 0.5, y: 0.5 };
const DRAWN_AFTER_MILLIS = 500;

/** A pin is always a view. On iOS a marker's `image` never loads, since it needs the old bridge. */
export function PinMarker({ pin }: { pin: MapPin }): ReactElement {
  // Android copies a marker's view into a bitmap on every frame, until it is told to stop.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWN_AFTER_MILLIS);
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
