import type { Weather } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from '../../theme/metrics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  source: Weather['source'];
  onOpen: (url: string) => void;
}

/** The provider's licence requires this credit beside its data. */
export function WeatherCredit({ source: { name, url }, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const credit = (
    <Text
      variant="small"
      weight="regular"
      color={url === null ? 'textMuted' : 'primary'}
      align="center"
      style={{ paddingTop: space.s }}
    >
      {t('weather.credit', { source: name })}
    </Text>
  );
  if (url === null) return credit;

  return (
    <Touchable role="link" onPress={() => onOpen(url)}>
      {credit}
    </Touchable>
  );
}
