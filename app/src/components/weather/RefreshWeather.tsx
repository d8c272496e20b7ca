import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

type Props = Pick<ComponentProps<typeof IconButton>, 'color' | 'busy' | 'onPress'>;

export function RefreshWeather(props: Props): ReactElement {
  const { t } = useTranslation();

  return <IconButton icon="refresh" label={t('weather.refresh')} {...props} />;
}
