import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { PhotoChoices } from './PhotoChoices';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { MAX_PHOTOS } from '../../rules/photos';
import { size } from '../../theme/metrics';
import { PendingPhotosNotice } from '../common/PendingPhotosNotice';
import { PhotoNotices } from '../common/PhotoNotices';

interface Props {
  jobId: string;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

export function FindingPhotos({ jobId, photoIds, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: photos = [] } = usePhotos(jobId);
  const add = useAddPhotos(jobId);
  const [isChoosing, setIsChoosing] = useState(false);
  const isFull = photos.length >= MAX_PHOTOS;

  // A camera photo arrives later, and must not undo what was entered while it was being saved.
  const attach = useLatestCallback((ids: string[]) => onChange([...photoIds, ...ids]));

  function addFrom(source: 'camera' | 'pending'): void {
    add.mutate(source, {
      onSuccess: (outcome) => {
        if (outcome !== 'denied' && outcome.addedIds.length > 0) attach(outcome.addedIds);
      },
    });
  }

  return (
    <>
      <Row wrap align="stretch" gap="s">
        {photos.map(
          ({ id, uri, marks }, index) =>
            photoIds.includes(id) &&
            !isChoosing && (
              <Touchable
                key={id}
                aria-label={t('photos.numbered', { number: index + 1 })}
                background="surfaceMuted"
                corners="tile"
                style={styles.thumbnail}
                onPress={() => navigation.navigate('Photo', { jobId, photoId: id })}
              >
                <PhotoThumbnail photo={{ uri, marks }} style={StyleSheet.absoluteFill} />
              </Touchable>
            ),
        )}
        <IconButton
          icon="camera-outline"
          label={t('photos.camera')}
          color="primary"
          background="primarySoft"
          disabled={add.isPending || isFull}
          onPress={() => addFrom('camera')}
        />
        <Button
          grow
          variant="soft"
          icon={isChoosing ? 'chevron-up' : 'image-multiple-outline'}
          label={
            isChoosing
              ? t('findingForm.chosenPhotos', { count: photoIds.length })
              : t('findingForm.choosePhotos')
          }
          disabled={photos.length === 0}
          onPress={() => setIsChoosing(!isChoosing)}
        />
      </Row>
      <PhotoNotices add={add} isFull={isFull} />
      {!add.isPending && (
        <PendingPhotosNotice
          jobId={jobId}
          error={add.data === 'denied' ? null : add.data?.lastError}
          onRetry={() => addFrom('pending')}
        />
      )}
      {isChoosing && <PhotoChoices photos={photos} chosenIds={photoIds} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.control, minHeight: size.control, overflow: 'hidden' },
});
