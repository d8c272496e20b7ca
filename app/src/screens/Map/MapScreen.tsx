import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { MarkersNotice } from './MarkersNotice';
import { TurbineCard } from './TurbineCard';
import { usePins } from './usePins';
import { Column } from '../../components/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { useLocate } from '../../hooks/useLocate';
import { useMarkers } from '../../hooks/useTurbines';
import { around, GERMANY, zoomCanSplit, zoomedBy, zoomedInto } from '../../rules/map/viewport';
import type { MapMarker, Viewport } from '../../types/map';
import type { MapHandle } from '../../types/mapView';
import type { TabScreenProps } from '../../types/navigation';

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactElement {
  const { MapView } = useServices();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const markers = useMarkers(viewport);
  const locate = useLocate();

  const pins = usePins({
    markers: markers.data ?? [],
    chosenId,
    ownPosition: typeof locate.data === 'object' ? locate.data : null,
    onPress: pressMarker,
  });

  // The card goes when a filter or a move of the map takes its marker away.
  const chosen = markers.data
    ?.filter((marker) => marker.kind === 'turbine')
    .find((marker) => marker.turbineId === chosenId);

  function pressMarker(marker: MapMarker): void {
    if (marker.kind === 'turbine') setChosenId(marker.turbineId);
    else if (viewport && zoomCanSplit(marker)) map.current?.show(zoomedInto(marker, viewport));
    else navigation.navigate('SharedPosition', { bounds: marker.bounds });
  }

  function zoom(levels: number): void {
    if (viewport) map.current?.show(zoomedBy(viewport, levels));
  }

  function showOwnPosition(): void {
    locate.mutate(undefined, {
      onSuccess: (fix) => {
        if (fix !== 'unavailable') map.current?.show(fix === 'denied' ? GERMANY : around(fix));
      },
    });
  }

  return (
    <Column grow justify="space-between">
      <MapView
        ref={map}
        initialBounds={GERMANY}
        pins={pins}
        onViewportChange={setViewport}
        onPress={() => setChosenId(null)}
      />
      <MapHeader>
        <MarkersNotice markers={markers} />
      </MapHeader>
      <Column gap="m" paddingX="l" style={styles.bottom}>
        <MapControls isLocating={locate.isPending} onZoom={zoom} onLocate={showOwnPosition} />
        {chosen && (
          <TurbineCard
            turbineId={chosen.turbineId}
            onPress={() => navigation.navigate('Turbine', { turbineId: chosen.turbineId })}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Apple's and Google's credit at the lower edge of the map must stay in sight.
  bottom: { paddingBottom: 32, pointerEvents: 'box-none' },
});
