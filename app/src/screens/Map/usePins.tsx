import type { Position } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { ClusterBubble } from './ClusterBubble';
import { TurbinePin } from './TurbinePin';
import { IconPin } from '../../components/IconPin';
import { useFormat } from '../../i18n/LocaleProvider';
import { useScheme } from '../../theme/colors';
import type { ClusterMarker, MapMarker, TurbineMarker } from '../../types/map';
import type { MapPin } from '../../types/mapView';

/**
 * Pins can overlap while the map zooms out. An existing turbine is then drawn above a planned one.
 */
const LAYERS = { ownPosition: 0, planned: 1, existing: 2, cluster: 3 };

interface Options {
  markers: MapMarker[];
  chosenId: string | null;
  ownPosition: Position | null;
  onPress: (marker: MapMarker) => void;
}

type Appearance = Pick<MapPin, 'key' | 'label' | 'layer' | 'view'>;

export function usePins({ markers, chosenId, ownPosition, onPress }: Options): MapPin[] {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();

  function clusterAppearance({ key, count, plannedCount }: ClusterMarker): Appearance {
    const text = format.number(count);

    return {
      key: `${key}:${scheme}:${text}`,
      label: t('map.cluster', { total: count, planned: plannedCount }),
      layer: LAYERS.cluster,
      view: <ClusterBubble count={count} plannedCount={plannedCount} text={text} />,
    };
  }

  function turbineAppearance({ key, turbineId, name, status }: TurbineMarker): Appearance {
    const isChosen = turbineId === chosenId;

    return {
      key: `${key}:${scheme}:${isChosen ? 'chosen' : 'plain'}`,
      label: `${name}, ${t(`status.${status}`)}`,
      layer: LAYERS[status],
      view: <TurbinePin status={status} isChosen={isChosen} />,
    };
  }

  const pins = markers.map((marker) => ({
    ...(marker.kind === 'cluster' ? clusterAppearance(marker) : turbineAppearance(marker)),
    lat: marker.lat,
    lon: marker.lon,
    onPress: () => onPress(marker),
  }));
  if (ownPosition === null) return pins;

  const own = {
    key: `own:${scheme}`,
    label: t('map.yourPosition'),
    layer: LAYERS.ownPosition,
    view: <IconPin icon="account-hard-hat" />,
  };
  return [{ ...ownPosition, ...own }, ...pins];
}
