import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/navigation';
import { TurbinePicker } from '../common/TurbinePicker';

export function EmergencyTurbineScreen({
  navigation,
}: ScreenProps<'EmergencyTurbine'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('emergency.whichTurbine')} onBack={() => navigation.goBack()} />
      <TurbinePicker onPick={(turbine) => navigation.popTo('Emergency', { turbine })} />
    </Screen>
  );
}
