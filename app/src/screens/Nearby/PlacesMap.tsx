import type { Place, PlaceCategory, Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceNumber } from './PlaceNumber';
import { IconPin } from '../../components/IconPin';
import { useServices } from '../../contexts/ServicesContext';
import { enclosingBounds } from '../../rules/map/viewport';
import { useScheme } from '../../theme/colors';
import type { MapPin } from '../../types/mapView';

interface Props {
  turbine: Turbine;
  category: PlaceCategory;
  places: Place[];
  chosenIndex: number | null;
  onChoose: (index: number) => void;
}

export function PlacesMap({
  turbine,
  category,
  places,
  chosenIndex,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const scheme = useScheme();

  // Nearer places are drawn above farther ones, and the turbine is drawn above them all.
  const turbineLayer = places.length + 1;
  const placePins = (isChosen: boolean) =>
    places.map(({ id, name, lat, lon }, index): MapPin => ({
      key: [id, index, places.length, isChosen, scheme].join(),
      lat,
      lon,
      label: t(isChosen ? 'nearby.chosenPin' : 'nearby.pin', {
        number: index + 1,
        name: name ?? t(`nearby.unnamed.${category}`),
      }),
      layer: isChosen ? turbineLayer + 1 : places.length - index,
      view: <PlaceNumber number={index + 1} isChosen={isChosen} />,
      onPress: () => onChoose(index),
    }));
  const { name: label, lat, lon } = turbine;

  // Android cannot reorder pins, so the chosen pin is drawn a second time on top.
  const pins = [
    ...placePins(false),
    {
      key: `turbine ${turbineLayer} ${scheme}`,
      label,
      lat,
      lon,
      layer: turbineLayer,
      view: <IconPin icon="wind-turbine" />,
    },
    ...placePins(true).filter((_pin, index) => index === chosenIndex),
  ];

  return <MapView initialBounds={enclosingBounds(pins)} pins={pins} />;
}
