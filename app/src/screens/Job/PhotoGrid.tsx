import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ShownPhoto } from '../../hooks/photos/usePhotos';
import { joinDistinct } from '../../i18n/joinDistinct';
import { radius } from '../../theme/metrics';

const GUTTER = 3;

interface Props {
  photos: ShownPhoto[];
  onOpen: (photoId: string) => void;
}

export function PhotoGrid({ photos, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0) return null;

  return (
    <Row wrap style={styles.grid}>
      {photos.map(({ id, uri, caption }, index) => (
        <Column key={id} style={styles.cell}>
          <Touchable
            aria-label={joinDistinct(t('photos.numbered', { number: index + 1 }), caption)}
            background="surfaceMuted"
            corners="tile"
            style={styles.tile}
            onPress={() => onOpen(id)}
          >
            <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
            <Row justify="space-between" padding="icon">
              <Row background="panel" gap="xs" paddingX="icon" paddingY="xs" style={styles.tag}>
                <Text variant="small" weight="semibold" color="onPanel" allowFontScaling={false}>
                  {index + 1}
                </Text>
                {caption !== '' && <Icon name="text" color="onPanel" size="inline" />}
              </Row>
            </Row>
          </Touchable>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -GUTTER },
  cell: { width: '33.3%', padding: GUTTER },
  tile: { aspectRatio: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  tag: { minHeight: 26, borderRadius: radius.badge },
});
