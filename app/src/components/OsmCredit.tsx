import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';
import { Touchable } from './Touchable';

export const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

interface Props {
  of: 'places' | 'address';
  onOpen: (url: string) => void;
}

/** OpenStreetMap's licence requires this credit beside its data. */
export function OsmCredit({ of, onOpen }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable role="link" onPress={() => onOpen(OSM_LICENCE_URL)}>
      <Text variant="small" weight="regular" color="primary" align="center">
        {t(`osmCredit.${of}`)}
      </Text>
    </Touchable>
  );
}
