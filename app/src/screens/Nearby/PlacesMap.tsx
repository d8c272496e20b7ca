import type { Place, PlaceCategory, Turbine } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceNumber } from './PlaceNumber';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { enclosing } from '../../rules/map/viewport';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import type { MapPin } from '../../types/mapView';

const TURBINE_PIN_SIZE = 36;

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

  const placePins = places.map(({ id, name, lat, lon }, index): MapPin => {
    const isChosen = index === chosenIndex;

    return {
      key: isChosen ? `${id} chosen` : id,
      lat,
      lon,
      label: t('nearby.pin', { number: index + 1, name: name ?? t(`nearby.unnamed.${category}`) }),
      look: { view: <PlaceNumber number={index + 1} isChosen={isChosen} /> },
      onPress: () => onChoose(index),
    };
  });
  const { id: key, name: label, lat, lon } = turbine;

  // Where pins overlap, the nearer one lies on top, and the chosen one above all.
  const pins = [
    ...placePins.filter((_pin, index) => index !== chosenIndex).reverse(),
    { key, label, lat, lon, look: { view: <TurbinePin /> } },
    ...placePins.filter((_pin, index) => index === chosenIndex),
  ];

  return <MapView initialBounds={enclosing(pins)} pins={pins} />;
}

function TurbinePin(): ReactElement {
  const { onPanel } = useColors();

  return (
    <Column
      collapsable={false}
      background="panel"
      align="center"
      justify="center"
      style={{
        width: TURBINE_PIN_SIZE,
        height: TURBINE_PIN_SIZE,
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: onPanel,
      }}
    >
      <Icon name="wind-turbine" color="onPanel" />
    </Column>
  );
}
