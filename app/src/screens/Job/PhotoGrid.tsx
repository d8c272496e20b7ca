import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import type { ShownPhoto } from '../../hooks/photos/usePhotos';
import { joinDistinct } from '../../i18n/joinDistinct';
import { photoStatus, type PhotoStatus } from '../../rules/findings/photoStatus';
import { radius } from '../../theme/metrics';
import type { JobFinding } from '../../types/finding';

const GUTTER = 3;
const STATUS_TONES = { minor: TONES.caution, major: TONES.stop, fixed: TONES.go };

interface Props {
  photos: ShownPhoto[];
  findings: JobFinding[];
  onOpen: (photoId: string) => void;
}

export function PhotoGrid({ photos, findings, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0) return null;

  return (
    <Row wrap style={styles.grid}>
      {photos.map(({ id, uri, marks, caption }, index) => {
        const status = photoStatus(id, findings);

        return (
          <Column key={id} style={styles.cell}>
            <Touchable
              aria-label={joinDistinct(
                t('photos.numbered', { number: index + 1 }),
                status && t(`photos.findingOf.${status}`),
                caption,
              )}
              background="surfaceMuted"
              corners="tile"
              style={styles.tile}
              onPress={() => onOpen(id)}
            >
              <PhotoThumbnail photo={{ uri, marks }} style={StyleSheet.absoluteFill} />
              <Row justify="space-between" padding="icon">
                <Row background="panel" gap="xs" paddingX="icon" paddingY="xs" style={styles.tag}>
                  <Text variant="small" weight="semibold" color="onPanel" allowFontScaling={false}>
                    {index + 1}
                  </Text>
                  {caption !== '' && <Icon name="text" color="onPanel" size="inline" />}
                </Row>
                {status && <FindingTag status={status} />}
              </Row>
            </Touchable>
          </Column>
        );
      })}
    </Row>
  );
}

function FindingTag({ status }: { status: PhotoStatus }): ReactElement {
  const { icon, background, color } = STATUS_TONES[status];

  return (
    <Row background={background} padding="xs" style={styles.tag}>
      <Icon name={icon} color={color} size="inline" />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -GUTTER },
  cell: { width: '33.3%', padding: GUTTER },
  tile: { aspectRatio: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  tag: { minHeight: 26, borderRadius: radius.badge },
});
