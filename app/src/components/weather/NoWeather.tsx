import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Panel } from '../Card';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

/**
 * The placeholder is about as tall as the weather panel, so that little moves when the weather
 * arrives.
 */
const MIN_HEIGHT = 320;

export function NoWeather({
  isLoading,
  onRetry,
}: {
  isLoading: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel align="center" justify="center" gap="m" padding="xl" style={{ minHeight: MIN_HEIGHT }}>
      {isLoading ? (
        <>
          <Spinner color="panelAccent" />
          <Text color="onPanelMuted">{t('weather.loading')}</Text>
        </>
      ) : (
        <>
          <Icon name="cloud-off-outline" color="onPanelMuted" size="hero" />
          <Text variant="heading" color="onPanel" align="center">
            {t('weather.unavailable')}
          </Text>
          <Text color="onPanelMuted" align="center">
            {t('weather.unavailableHint')}
          </Text>
          <Button label={t('common.retry')} icon="refresh" variant="onPanel" onPress={onRetry} />
        </>
      )}
    </Panel>
  );
}
