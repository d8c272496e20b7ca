import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoEditor } from './PhotoEditor';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { usePhotos } from '../../hooks/photos/usePhotos';
import type { ScreenProps } from '../../types/navigation';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const { data: photos = [] } = usePhotos(route.params.jobId);
  const index = photos.findIndex(({ id }) => id === route.params.photoId);
  const photo = photos[index];

  return (
    <Screen>
      <BackHeader
        title={photo && t('photos.numberedOf', { number: index + 1, total: photos.length })}
        onBack={() => navigation.goBack()}
      />
      {photo && (
        <PhotoEditor
          key={photo.id}
          photo={photo}
          previous={photos[index - 1]}
          next={photos[index + 1]}
          onShow={({ id }) => navigation.setParams({ photoId: id })}
          onLeave={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
