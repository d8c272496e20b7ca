import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/common/useLinks';
import type { AddPhotos } from '../../hooks/photos/useAddPhotos';
import { failureMessage } from '../../i18n/failureMessage';
import { MAX_PHOTOS } from '../../rules/photos';

/** Shows the progress while photos are added, and any problems afterwards. */
export function PhotoNotices({ add, isFull }: { add: AddPhotos; isFull: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinks();
  const { progress, data: result } = add;
  const outcome = result === 'denied' ? undefined : result;
  const leftOut = outcome?.leftOut ?? 0;
  const full = t('photos.full', { max: MAX_PHOTOS });

  if (progress) {
    return (
      <ProgressBar
        share={progress.done / progress.total}
        label={t('photos.saving', { number: progress.done + 1, total: progress.total })}
      />
    );
  }

  return (
    <>
      {result === 'denied' && (
        <Notice
          tone="caution"
          icon="camera-off-outline"
          title={t('photos.cameraDenied')}
          detail={t('photos.cameraDeniedHint')}
          action={{ label: t('photos.openSettings'), onPress: openSystemSettings }}
        />
      )}
      {outcome?.source === 'gallery' && outcome.failed > 0 && (
        <Notice
          tone="caution"
          title={t('photos.failed', { count: outcome.failed })}
          detail={failureMessage(t, t('photos.failedHint'), outcome.lastError)}
        />
      )}
      {isFull && leftOut > 0 && (
        <Notice tone="caution" title={t('photos.leftOut', { count: leftOut })} detail={full} />
      )}
      {isFull && leftOut === 0 && (
        <Text variant="caption" color="textMuted">
          {full}
        </Text>
      )}
    </>
  );
}
