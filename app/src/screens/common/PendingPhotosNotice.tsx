import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useConfirm } from '../../hooks/common/useConfirm';
import { usePendingPhotos } from '../../hooks/photos/usePendingPhotos';
import { failureMessage } from '../../i18n/failureMessage';
import { space } from '../../theme/metrics';

interface Props {
  jobId: string;
  /**
   * `error` is the reason why saving failed. It is no longer known after the user leaves the screen.
   */
  error: unknown;
  onRetry: () => void;
}

export function PendingPhotosNotice({ jobId, error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { count, discard } = usePendingPhotos(jobId);
  if (count === 0) return null;

  return (
    <Notice
      tone="caution"
      title={t('photos.failed', { count })}
      detail={failureMessage(t, t('photos.pendingHint', { count }), error)}
    >
      <Row wrap gap="xl" style={{ marginBottom: -space.m }}>
        <TextButton label={t('common.retry')} onPress={onRetry} />
        <TextButton
          label={t('common.discard')}
          color="stop"
          onPress={() =>
            confirm({ title: t('photos.discardPending', { count }), action: 'discard' }, discard)
          }
        />
      </Row>
    </Notice>
  );
}
