import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Topic } from './Topic';
import { ActionRow } from '../../components/ActionRow';
import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { Screen, ScrollBody } from '../../components/Screen';
import { useLinks } from '../../hooks/common/useLinks';
import type { ScreenProps } from '../../types/navigation';

const TOPICS = [
  'phone',
  'signatures',
  'handOver',
  'sees',
  'keeps',
  'map',
  'location',
  'cloud',
  'errorLog',
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const { openPublisherPage } = useLinks();

  return (
    <Screen>
      <BackHeader title={t('privacy.title')} onBack={() => navigation.goBack()} />
      <ScrollBody>
        {TOPICS.map((topic) => (
          <Topic
            key={topic}
            title={t(`privacy.${topic}.title`)}
            text={t(`privacy.${topic}.text`)}
          />
        ))}
        <Card>
          <ActionRow
            kind="leaves"
            title={t('privacy.policy')}
            onPress={() => openPublisherPage('privacyUrl')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
