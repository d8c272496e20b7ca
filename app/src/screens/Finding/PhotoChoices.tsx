import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import type { ShownPhoto } from '../../hooks/photos/usePhotos';
import { joinDistinct } from '../../i18n/joinDistinct';
import { radius, space } from '../../theme/metrics';

interface Props {
  photos: ShownPhoto[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function PhotoChoices({ photos, chosenIds, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Row wrap style={styles.grid}>
      {photos.map(({ id, uri, marks, caption }, index) => {
        const isChosen = chosenIds.includes(id);
        const others = chosenIds.filter((other) => other !== id);

        return (
          <Column key={id} padding="xs" style={styles.cell}>
            <Touchable
              role="checkbox"
              aria-label={joinDistinct(t('photos.numbered', { number: index + 1 }), caption)}
              aria-checked={isChosen}
              background="surfaceMuted"
              corners="tile"
              style={styles.tile}
              onPress={() => onChange(isChosen ? others : [...others, id])}
            >
              <PhotoThumbnail photo={{ uri, marks }} style={StyleSheet.absoluteFill} />
              <Column background="surface" padding="hair" style={styles.box}>
                <Icon
                  name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isChosen ? 'primary' : 'outline'}
                  size="header"
                />
              </Column>
            </Touchable>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { width: '33.3%' },
  tile: { aspectRatio: 1, overflow: 'hidden' },
  box: { position: 'absolute', top: space.icon, right: space.icon, borderRadius: radius.badge },
});
