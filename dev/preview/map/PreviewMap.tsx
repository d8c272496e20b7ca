import type L from 'leaflet';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import { createBaseMap } from './baseMap';
import { PreviewPin } from './PreviewPin';
import type { Bounds, Viewport } from '../../../app/src/types/map';
import type { MapViewProps } from '../../../app/src/types/mapView';

export function PreviewMap({
  ref,
  initialBounds,
  pins,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const [map, setMap] = useState<L.Map | null>(null);

  const mount = useCallback((container: HTMLDivElement) => {
    const created = createBaseMap(container);
    setMap(created);
    return () => void created.remove();
  }, []);

  const start = useEffectEvent((created: L.Map) => created.fitBounds(toCorners(initialBounds)));
  const reportMove = useEffectEvent((moved: L.Map) => onViewportChange?.(viewportOf(moved)));
  const reportPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (map === null) return;

    map.on({ moveend: () => reportMove(map), click: () => reportPress() });
    start(map);
  }, [map]);

  useImperativeHandle(ref, () => ({ show: (bounds) => map?.fitBounds(toCorners(bounds)) }));

  return (
    <>
      <div ref={mount} className="map" />
      {map && pins.map((pin) => <PreviewPin key={pin.key} map={map} pin={pin} />)}
    </>
  );
}

function toCorners({ north, east, south, west }: Bounds): L.LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}

function viewportOf(map: L.Map): Viewport {
  const edges = map.getBounds();
  const { x: width, y: height } = map.getSize();

  return {
    bounds: {
      north: edges.getNorth(),
      east: edges.getEast(),
      south: edges.getSouth(),
      west: edges.getWest(),
    },
    width,
    height,
  };
}
