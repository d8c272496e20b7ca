import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConvertMode } from './ConvertMode';
import { ExtensionMode } from './ExtensionMode';
import { HydraulicMode } from './HydraulicMode';
import { MultiplierMode } from './MultiplierMode';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { useTorqueEntries } from '../../contexts/TorqueContext';
import type { ScreenProps } from '../../types/navigation';
import type { TorqueMode } from '../../types/torque';

const MODES: Record<TorqueMode, ComponentType> = {
  convert: ConvertMode,
  extension: ExtensionMode,
  multiplier: MultiplierMode,
  hydraulic: HydraulicMode,
};

export function TorqueScreen({ navigation }: ScreenProps<'Torque'>): ReactElement {
  const { t } = useTranslation();
  const Mode = MODES[useTorqueEntries().mode];

  return (
    <Screen>
      <BackHeader title={t('torque.title')} onBack={() => navigation.goBack()} />
      <Mode />
    </Screen>
  );
}
