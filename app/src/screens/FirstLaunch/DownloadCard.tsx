import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useDirectorySync } from '../../hooks/directory/useDirectorySync';
import type { DownloadProgress } from '../../types/directory';

export function DownloadCard(): ReactElement {
  const { t } = useTranslation();
  const { download, failure, wasDamaged, retry } = useDirectorySync();

  return (
    <Card padding="xl" gap="m">
      <Text variant="heading" aria-live="polite">
        {t(`firstLaunch.${failure ?? 'loading'}`)}
      </Text>
      {wasDamaged && <Text color="textMuted">{t('firstLaunch.damaged')}</Text>}
      {(download !== null || failure === null) && <Progress download={download} />}
      {failure !== null && (
        <>
          {!wasDamaged && <Text color="textMuted">{t(`firstLaunch.${failure}Hint`)}</Text>}
          <Button label={t('common.retry')} icon="refresh" onPress={retry} />
        </>
      )}
    </Card>
  );
}

function Progress({ download }: { download: DownloadProgress | null }): ReactElement {
  const { t } = useTranslation();
  if (download === null) return <ProgressBar share={0} label={t('firstLaunch.connecting')} />;

  const { loaded, total } = download;
  return (
    <ProgressBar share={loaded / total} label={t('firstLaunch.progress', { loaded, total })} />
  );
}
