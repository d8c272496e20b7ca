import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../types/navigation';

export function LicenceScreen({ navigation, route }: ScreenProps<'Licence'>): ReactElement {
  const { t } = useTranslation();
  const { name, licence, paragraphs } = route.params.library;

  return (
    <Screen>
      <BackHeader title={name} subtitle={licence} onBack={() => navigation.goBack()} />
      <ScrollBody>
        <Card gap="m" padding="l">
          {paragraphs.length === 0 && <Text>{t('libraries.noNotice', { licence })}</Text>}
          {paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
