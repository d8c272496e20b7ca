import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';

import { PinMarker } from './PinMarker';
import { useScheme } from '../../theme/colors';
import type { Bounds, Size } from '../../types/map';
import type { MapViewProps } from '../../types/mapView';

const MOVE_MILLIS = 300;

export function PhoneMap({
  ref,
  initialBounds,
  pins,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const size = useRef<Size>(null);
  const isReady = useRef(false);

  useImperativeHandle(ref, () => ({
    show: (bounds) => map.current?.animateToRegion(toRegion(bounds), MOVE_MILLIS),
  }));

  async function reportViewport(): Promise<void> {
    // The layout and map-ready events can arrive in either order.
    if (size.current === null || !isReady.current) return;

    // A region is a centre and a span, which on a Mercator map does not tell where the edges are.
    // A map that has left the screen cannot tell either, and reports again when it next moves.
    const edges = await map.current?.getMapBoundaries().catch(() => undefined);
    if (!edges) return;

    const { northEast, southWest } = edges;
    const { width, height } = size.current;
    const bounds = {
      north: northEast.latitude,
      east: northEast.longitude,
      south: southWest.latitude,
      west: southWest.longitude,
    };
    onViewportChange?.({ bounds, width, height });
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialBounds)}
      userInterfaceStyle={scheme}
      // Clustering takes the map to be flat, with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => {
        size.current = nativeEvent.layout;
        void reportViewport();
      }}
      onMapReady={() => {
        isReady.current = true;
        void reportViewport();
      }}
      onRegionChangeComplete={() => void reportViewport()}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {pins.map((pin) => (
        <PinMarker key={pin.key} pin={pin} />
      ))}
    </MapView>
  );
}

function toRegion({ north, east, south, west }: Bounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
