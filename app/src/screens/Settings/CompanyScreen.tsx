import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyFields } from './CompanyFields';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Hint } from '../../components/Hint';
import { Screen, ScrollBody } from '../../components/Screen';
import type { ScreenProps } from '../../types/navigation';

export function CompanyScreen({ navigation }: ScreenProps<'Company'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('company.title')} onBack={() => navigation.goBack()} />
      <ScrollBody>
        <CompanyFields />
        <Hint>{t('company.hint')}</Hint>
      </ScrollBody>
      <Dock>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Dock>
    </Screen>
  );
}
