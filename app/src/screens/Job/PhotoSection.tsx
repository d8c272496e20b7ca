import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeldPictures } from './HeldPictures';
import { PhotoGrid } from './PhotoGrid';
import { PhotoNotices } from './PhotoNotices';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { usePhotos } from '../../hooks/usePhotos';
import { MOST_PHOTOS } from '../../rules/photos';

export function PhotoSection({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = usePhotos(jobId);
  const add = useAddPhotos(jobId);
  const count = photos.data?.length ?? 0;
  const cannotAdd = add.isPending || count >= MOST_PHOTOS;

  // The buttons come before the grid, so that they stay in one place as it grows.
  return (
    <Section
      title={t('photos.title')}
      aside={t('common.countOf', { done: count, total: MOST_PHOTOS })}
    >
      <Row wrap gap="s">
        <Button
          grow
          look="soft"
          icon="camera-outline"
          label={t('photos.camera')}
          disabled={cannotAdd}
          onPress={() => add.mutate('camera')}
        />
        <Button
          grow
          look="soft"
          icon="image-multiple-outline"
          label={t('photos.gallery')}
          disabled={cannotAdd}
          onPress={() => add.mutate('gallery')}
        />
      </Row>
      <PhotoNotices add={add} isFull={count >= MOST_PHOTOS} />
      {!add.isPending && (
        <HeldPictures
          jobId={jobId}
          error={add.data === 'denied' ? null : add.data?.lastError}
          onRetry={() => add.mutate('pending')}
        />
      )}
      <Loaded query={photos}>
        {(data) => (
          <PhotoGrid
            photos={data}
            onOpen={(photoId) => navigation.navigate('Photo', { jobId, photoId })}
          />
        )}
      </Loaded>
    </Section>
  );
}
