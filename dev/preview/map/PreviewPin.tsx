import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapPin } from '../../../app/src/types/mapView';

/** Leaflet stacks markers by their position on the screen, so one layer must outweigh any position. */
const LAYER_PX = 10_000;

interface Props {
  map: L.Map;
  pin: MapPin;
}

export function PreviewPin({ map, pin }: Props): ReactElement {
  const { lat, lon, label, layer, view } = pin;
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker([lat, lon], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }),
  );
  const press = useEffectEvent(() => pin.onPress?.());

  useEffect(() => {
    marker.on('click', () => press()).addTo(map);

    return () => void marker.off('click').remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(layer * LAYER_PX);
  }, [marker, lat, lon, layer]);

  return createPortal(
    <div role="button" aria-label={label} className="pin">
      {view}
    </div>,
    element,
  );
}
