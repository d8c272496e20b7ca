import type { Position } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { ChosenPin } from './ChosenPin';
import { ClusterBubble } from './ClusterBubble';
import existingDark from '../../../assets/pins/existing-dark.png';
import existingLight from '../../../assets/pins/existing-light.png';
import planned from '../../../assets/pins/planned.png';
import { IconPin } from '../../components/IconPin';
import { useFormat } from '../../i18n/LocaleProvider';
import { useScheme } from '../../theme/colors';
import type { ClusterMarker, MapMarker, TurbineMarker } from '../../types/map';
import type { MapPin } from '../../types/mapView';

const IMAGES = {
  light: { existing: existingLight, planned },
  dark: { existing: existingDark, planned },
};

interface Options {
  markers: MapMarker[];
  chosenId: string | null;
  ownPosition: Position | null;
  onPress: (marker: MapMarker) => void;
}

type Appearance = Pick<MapPin, 'key' | 'label' | 'look'>;

export function usePins({ markers, chosenId, ownPosition, onPress }: Options): MapPin[] {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();

  function ofCluster({ key, count, plannedCount }: ClusterMarker): Appearance {
    const text = format.shortCount(count);

    return {
      key: `${key}:${scheme}:${text}`,
      label: t('map.cluster', { total: count, planned: plannedCount }),
      look: { view: <ClusterBubble count={count} plannedCount={plannedCount} text={text} /> },
    };
  }

  function ofTurbine({ key, turbineId, name, status }: TurbineMarker): Appearance {
    const isChosen = turbineId === chosenId;

    return {
      key: `${key}:${scheme}:${isChosen ? 'chosen' : 'plain'}`,
      label: `${name}, ${t(`status.${status}`)}`,
      look: isChosen
        ? { view: <ChosenPin name={name} status={status} /> }
        : { image: IMAGES[scheme][status] },
    };
  }

  const pins = markers.map((marker) => ({
    ...(marker.kind === 'cluster' ? ofCluster(marker) : ofTurbine(marker)),
    lat: marker.lat,
    lon: marker.lon,
    onPress: () => onPress(marker),
  }));
  if (ownPosition === null) return pins;

  const own = {
    key: `own:${scheme}`,
    label: t('map.yourPosition'),
    look: { view: <IconPin icon="account-hard-hat" /> },
  };
  return [{ ...ownPosition, ...own }, ...pins];
}
