import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DownloadCard } from './DownloadCard';
import mark from '../../../assets/mark.png';
import { IconButton } from '../../components/IconButton';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { EmergencyPill } from '../Frame/EmergencyPill';

export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Column grow background="panel" style={{ paddingTop: top }}>
      {isFocused && <StatusBar style="light" />}
      <Row justify="flex-end" gap="xs" paddingX="xs">
        <EmergencyPill />
        <IconButton
          icon="cog-outline"
          color="onPanel"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.page}>
        <Column align="center" justify="center" gap="s" style={styles.brand}>
          {!isCompactLayout && <Image source={mark} style={styles.mark} />}
          <Text role="heading" variant="display" color="onPanel">
            Turmlog
          </Text>
          <Text color="onPanelMuted" align="center">
            {t('firstLaunch.tagline')}
          </Text>
        </Column>

        <DownloadCard />

        <Column align="center">
          <IconLine icon="shield-lock-outline" color="onPanelMuted" weight="regular">
            {t('firstLaunch.promise')}
          </IconLine>
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.l, padding: space.l },
  brand: { flexGrow: 1 },
  mark: { width: 96, height: 96 },
});
