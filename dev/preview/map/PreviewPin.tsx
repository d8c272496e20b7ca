import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';

import type { MapPin } from '../../../app/src/types/mapView';

export function PreviewPin({ map, pin }: { map: L.Map; pin: MapPin }): ReactElement {
  const { lat, lon, label, look } = pin;
  const [element] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => pin.onPress?.());

  useEffect(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    const marker = L.marker([lat, lon], { icon, keyboard: false }).on('click', () => press());
    marker.addTo(map);

    return () => void marker.remove();
  }, [map, element, lat, lon]);

  return createPortal(
    <div role="button" aria-label={label} className="pin">
      {'image' in look ? <Image source={look.image} /> : look.view}
    </div>,
    element,
  );
}
