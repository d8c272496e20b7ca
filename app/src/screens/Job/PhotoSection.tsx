import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingPhotosNotice } from './PendingPhotosNotice';
import { PhotoGrid } from './PhotoGrid';
import { PhotoNotices } from './PhotoNotices';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { MAX_PHOTOS } from '../../rules/photos';

export function PhotoSection({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = usePhotos(jobId);
  const add = useAddPhotos(jobId);
  const count = photos.data?.length ?? 0;
  const cannotAdd = add.isPending || count >= MAX_PHOTOS;

  // The buttons come before the grid, so that they stay in one place as it grows.
  return (
    <Section
      title={t('photos.title')}
      aside={t('common.countOf', { done: count, total: MAX_PHOTOS })}
    >
      <Row wrap gap="s">
        <Button
          grow
          variant="soft"
          icon="camera-outline"
          label={t('photos.camera')}
          disabled={cannotAdd}
          onPress={() => add.mutate('camera')}
        />
        <Button
          grow
          variant="soft"
          icon="image-multiple-outline"
          label={t('photos.gallery')}
          disabled={cannotAdd}
          onPress={() => add.mutate('gallery')}
        />
      </Row>
      <PhotoNotices add={add} isFull={count >= MAX_PHOTOS} />
      {!add.isPending && (
        <PendingPhotosNotice
          jobId={jobId}
          error={add.data === 'denied' ? null : add.data?.lastError}
          onRetry={() => add.mutate('pending')}
        />
      )}
      <QueryBoundary query={photos}>
        {(data) => (
          <PhotoGrid
            photos={data}
            onOpen={(photoId) => navigation.navigate('Photo', { jobId, photoId })}
          />
        )}
      </QueryBoundary>
    </Section>
  );
}
