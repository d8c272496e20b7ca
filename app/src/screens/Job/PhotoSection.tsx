import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from './PhotoGrid';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useJobFindings } from '../../hooks/findings/useFindings';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { MAX_PHOTOS } from '../../rules/photos';
import { PendingPhotosNotice } from '../common/PendingPhotosNotice';
import { PhotoNotices } from '../common/PhotoNotices';

const MAX_FOLDED_PHOTOS = 6;

/** The section is memoized, because each letter of the notes would otherwise render all photos. */
export const PhotoSection = memo(function PhotoSection({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = usePhotos(jobId);
  const { data: findings = [] } = useJobFindings(jobId);
  const add = useAddPhotos(jobId);
  const count = photos.data?.length ?? 0;
  const cannotAdd = add.isPending || count >= MAX_PHOTOS;
  const [showsAll, setShowsAll] = useState(false);
  const canFold = count > MAX_FOLDED_PHOTOS;
  const isFolded = canFold && !showsAll;

  function addFrom(source: Parameters<typeof add.mutate>[0]): void {
    // A new photo comes last, and must be in sight to get its caption.
    setShowsAll(true);
    add.mutate(source);
  }

  // The buttons come before the grid, so that they stay in one place as it grows.
  return (
    <Section
      title={t('photos.title')}
      aside={isFolded ? undefined : t('common.countOf', { done: count, total: MAX_PHOTOS })}
      action={
        canFold && (
          <TextButton
            icon={isFolded ? 'chevron-down' : 'chevron-up'}
            label={isFolded ? t('photos.showAll', { total: count }) : t('photos.showFewer')}
            onPress={() => setShowsAll(isFolded)}
          />
        )
      }
    >
      <Row wrap gap="s">
        <Button
          grow
          variant="soft"
          icon="camera-outline"
          label={t('photos.camera')}
          disabled={cannotAdd}
          onPress={() => addFrom('camera')}
        />
        <Button
          grow
          variant="soft"
          icon="image-multiple-outline"
          label={t('photos.gallery')}
          disabled={cannotAdd}
          onPress={() => addFrom('gallery')}
        />
      </Row>
      <PhotoNotices add={add} isFull={count >= MAX_PHOTOS} />
      {!add.isPending && (
        <PendingPhotosNotice
          jobId={jobId}
          error={add.data === 'denied' ? null : add.data?.lastError}
          onRetry={() => addFrom('pending')}
        />
      )}
      <QueryBoundary query={photos}>
        {(data) => (
          <PhotoGrid
            photos={isFolded ? data.slice(0, MAX_FOLDED_PHOTOS) : data}
            findings={findings}
            onOpen={(photoId) => navigation.navigate('Photo', { jobId, photoId })}
          />
        )}
      </QueryBoundary>
    </Section>
  );
});
