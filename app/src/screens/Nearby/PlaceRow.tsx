import type { Place, PlaceCategory } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { PlaceNumber } from './PlaceNumber';
import { IconButton } from '../../components/IconButton';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLinks } from '../../hooks/common/useLinks';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { openingHours } from '../../i18n/openingHours';
import { toDialableNumber } from '../../rules/phoneNumber';

interface Props {
  place: Place;
  category: PlaceCategory;
  number: number;
  isChosen: boolean;
}

export function PlaceRow({ place, category, number, isChosen }: Props): ReactElement {
  const { t, format } = useLocalizer();
  const { openDirections, dial } = useLinks();

  const name = place.name ?? t(`nearby.unnamed.${category}`);
  const distance = format.distance(place.distanceKm * 1000);
  const hours = place.openingHours === null ? null : openingHours(place.openingHours, t);
  const phone = place.phone === null ? null : toDialableNumber(place.phone);
  // Text that is not clearly one phone number is shown, so that it can be dialled by hand.
  const writtenPhone = phone === null ? place.phone : null;

  return (
    <Row background={isChosen ? 'primarySoft' : 'surface'} gap="s" paddingX="l">
      <Touchable
        aria-label={joinDistinct(
          `${number}. ${name}`,
          distance,
          hours,
          writtenPhone,
          t('turbine.navigate'),
        )}
        style={{ flex: 1 }}
        onPress={() => openDirections(place)}
      >
        <Row gap="m" paddingY="m">
          <PlaceNumber number={number} isChosen={isChosen} />
          <Column grow gap="hair">
            <Text variant="label">{name}</Text>
            {hours !== null && (
              <Text variant="caption" color="textMuted">
                {hours}
              </Text>
            )}
            {writtenPhone !== null && (
              <IconLine icon="phone" color="textMuted">
                {writtenPhone}
              </IconLine>
            )}
            <IconLine icon="navigation-variant-outline" color="primary">
              {joinDistinct(distance, t('turbine.navigate'))}
            </IconLine>
          </Column>
        </Row>
      </Touchable>
      {phone !== null && (
        <IconButton
          icon="phone"
          color="primary"
          background="primarySoft"
          label={t('nearby.call', { name })}
          onPress={() => dial(phone)}
        />
      )}
    </Row>
  );
}
