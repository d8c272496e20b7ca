import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SenderFields } from './SenderFields';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Hint } from '../../components/Hint';
import { Screen, ScrollBody } from '../../components/Screen';
import type { ScreenProps } from '../../types/navigation';

export function SenderScreen({ navigation }: ScreenProps<'Sender'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('sender.title')} onBack={() => navigation.goBack()} />
      <ScrollBody>
        <SenderFields />
        <Hint>{t('sender.hint')}</Hint>
      </ScrollBody>
      <Dock>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Dock>
    </Screen>
  );
}
