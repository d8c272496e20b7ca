import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '../../../assets/mark.png';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { DirectorySync } from '../../hooks/useDirectorySync';
import { space } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
import type { DownloadProgress } from '../../types/directory';

export function FirstLaunchScreen({ sync }: { sync: DirectorySync }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const download = sync.state?.download ?? null;

  return (
    <Column grow background="panel" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.page}>
        <Column align="center" justify="center" gap="s" style={styles.brand}>
          {!isCramped && <Image source={mark} style={styles.mark} />}
          <Text role="heading" variant="display" color="onPanel">
            Turmlog
          </Text>
          <Text color="onPanelMuted" align="center">
            {t('firstLaunch.tagline')}
          </Text>
        </Column>

        <Card padding="xl" gap="m">
          <Text variant="heading" aria-live="polite">
            {t(sync.hasFailed ? 'firstLaunch.offline' : 'firstLaunch.loading')}
          </Text>
          {(download !== null || !sync.hasFailed) && <Progress download={download} />}
          {sync.hasFailed && (
            <>
              <Text color="textMuted">{t('firstLaunch.offlineHint')}</Text>
              <Button label={t('common.retry')} icon="refresh" onPress={sync.retry} />
            </>
          )}
        </Card>

        <Column align="center">
          <IconLine icon="shield-lock-outline" color="onPanelMuted" weight="regular">
            {t('firstLaunch.promise')}
          </IconLine>
        </Column>
      </ScrollView>
    </Column>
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

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.xl, padding: space.l },
  brand: { flexGrow: 1 },
  mark: { width: 160, height: 160, marginBottom: space.l },
});
