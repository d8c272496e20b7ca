import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionField } from './CaptionField';
import { LargePhoto } from './LargePhoto';
import { PhotoFindings } from './PhotoFindings';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ScrollBody } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useCaption, useDeletePhoto, type ShownPhoto } from '../../hooks/photos/usePhotos';
import type { Photo } from '../../types/photo';

interface Props {
  photo: ShownPhoto;
  previous: Photo | undefined;
  next: Photo | undefined;
  onShow: (photo: Photo) => void;
  onLeave: () => void;
}

export function PhotoEditor({ photo, previous, next, onShow, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const caption = useCaption(photo);
  const remove = useDeletePhoto(photo, onLeave);

  return (
    <>
      <ScrollBody>
        <LargePhoto photo={photo} />
        <CaptionField caption={caption} />
        <PhotoFindings photo={photo} />
        <TextButton
          icon="trash-can-outline"
          color="stop"
          label={t('photos.delete')}
          onPress={() =>
            confirm({ title: t('photos.deleteTitle'), action: 'delete' }, remove.mutate)
          }
        />
      </ScrollBody>
      <Dock>
        <Row align="stretch" gap="s">
          {previous && (
            <IconButton
              icon="chevron-left"
              label={t('photos.previous')}
              repeatable
              color="primary"
              background="primarySoft"
              disabled={caption.isUnsaved}
              onPress={() => onShow(previous)}
            />
          )}
          <Column grow>
            {next ? (
              <Button
                label={t('photos.next')}
                repeatable
                disabled={caption.isUnsaved}
                onPress={() => onShow(next)}
              />
            ) : (
              <Button label={t('common.done')} onPress={onLeave} />
            )}
          </Column>
        </Row>
      </Dock>
    </>
  );
}
