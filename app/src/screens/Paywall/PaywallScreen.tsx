import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Checkout } from './Checkout';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TurbineDrawing } from '../../components/TurbineDrawing';
import { space } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import type { ScreenProps } from '../../types/navigation';

const BENEFITS = [
  { name: 'forecast', icon: 'chart-bar' },
  { name: 'lmra', icon: 'clipboard-check-outline' },
  { name: 'pdf', icon: 'file-document-outline' },
  { name: 'nearby', icon: 'store-marker-outline' },
] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Screen background="panel">
      <StatusBar style="light" />
      <Row paddingX="l" paddingY="s">
        <IconButton
          icon="close"
          color="onPanel"
          background="panelRaised"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <ScrollView bounces={false} contentContainerStyle={styles.fill}>
        <Row align="flex-end" paddingX="l">
          <Column grow gap="xs" style={styles.headline}>
            <Text variant="caption" weight="semibold" color="panelAccent">
              {t('billing.product')}
            </Text>
            <Text role="heading" variant="title" color="onPanel">
              {t(`billing.headline.${route.params.feature ?? 'all'}`)}
            </Text>
          </Column>
          {!isCompactLayout && <TurbineDrawing hubHeight={112} rotorRadius={58} showsSweep />}
        </Row>

        <Column
          background="surface"
          justify="space-between"
          gap="l"
          padding="l"
          style={styles.fill}
        >
          <Column gap="l" paddingY="s">
            {BENEFITS.map(({ name, icon }) => (
              <Row key={name} gap="l">
                <IconTile icon={icon} />
                <ListItemText
                  title={t(`billing.benefit.${name}`)}
                  detail={t(`billing.benefitDetail.${name}`)}
                />
              </Row>
            ))}
          </Column>
          <Checkout onUnlocked={() => navigation.goBack()} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  headline: { paddingBottom: space.xl },
});
