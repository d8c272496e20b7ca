import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';

interface Props {
  isLocating: boolean;
  onZoom: (levels: number) => void;
  onLocate: () => void;
}

/**
 * The map has zoom buttons because pinching does not work with gloves. They are memoized, because
 * the screen renders on each move of the map.
 */
export const MapControls = memo(function MapControls({
  isLocating,
  onZoom,
  onLocate,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="s" style={{ alignSelf: 'flex-end' }}>
      <ListCard>
        <IconButton icon="plus" label={t('map.zoomIn')} repeatable onPress={() => onZoom(1)} />
        <IconButton icon="minus" label={t('map.zoomOut')} repeatable onPress={() => onZoom(-1)} />
      </ListCard>
      <Card>
        <IconButton
          icon="crosshairs-gps"
          color="primary"
          label={t('map.myLocation')}
          busy={isLocating}
          onPress={onLocate}
        />
      </Card>
    </Column>
  );
});
