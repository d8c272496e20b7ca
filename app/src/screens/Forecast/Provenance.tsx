import type { Weather } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';

/** The height and the age that go with every wind figure. */
export function Provenance({ weather }: { weather: Weather }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  return (
    <Text variant="caption" color="onPanelMuted">
      {dotted(
        t('weather.atHub', { height: format.length(weather.hubHeightM) }),
        t(weather.hubHeightEstimated ? 'weather.estimated' : 'weather.calculated'),
        format.age(weather.snapshot.fetchedAt, now),
      )}
    </Text>
  );
}
