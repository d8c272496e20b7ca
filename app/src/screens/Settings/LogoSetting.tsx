import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { useLogo } from '../../hooks/reports/useLogo';
import { radius, size } from '../../theme/metrics';
import { palettes } from '../../theme/palettes';

export function LogoSetting(): ReactElement {
  const { t } = useTranslation();
  const { dataUrl, choose, remove } = useLogo();

  return (
    <Section title={t('settings.logo')}>
      {dataUrl === null ? (
        <Button
          variant="soft"
          icon="image-plus-outline"
          label={t('settings.chooseLogo')}
          onPress={choose}
        />
      ) : (
        <Row gap="s">
          <Column grow padding="s" style={styles.paper}>
            <Image
              source={{ uri: dataUrl }}
              alt={t('settings.logo')}
              contentFit="contain"
              style={styles.logo}
            />
          </Column>
          <IconButton
            icon="trash-can-outline"
            color="stop"
            label={t('settings.removeLogo')}
            onPress={remove}
          />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The background is white in dark mode too, as it is in the report.
  paper: {
    backgroundColor: palettes.light.surface,
    borderColor: palettes.light.divider,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  logo: { height: size.control },
});
