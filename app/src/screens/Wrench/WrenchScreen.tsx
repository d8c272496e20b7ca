import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalibrationField } from './CalibrationField';
import { ChartRows } from './ChartRows';
import { ChartUnits } from './ChartUnits';
import { NameField } from './NameField';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollBody } from '../../components/Screen';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useWrenchForm } from '../../hooks/tools/useWrenchForm';
import type { ScreenProps } from '../../types/navigation';

export function WrenchScreen({ navigation, route }: ScreenProps<'Wrench'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { wrench } = route.params;
  const { control, fault, rowProblems, isSaving, save, remove } = useWrenchForm(wrench);

  return (
    <Screen>
      <BackHeader
        title={t(wrench ? 'wrenches.edit' : 'wrenches.new')}
        onBack={() => navigation.goBack()}
      >
        {wrench && (
          <IconButton
            icon="trash-can-outline"
            color="stop"
            label={t('wrenches.delete')}
            onPress={() =>
              confirm(
                { title: t('wrenches.deleteQuestion', { name: wrench.name }), action: 'delete' },
                remove,
              )
            }
          />
        )}
      </BackHeader>
      <ScrollBody>
        <NameField control={control} wrenchId={wrench?.id} />
        <CalibrationField control={control} />
        <ChartUnits control={control} />
        <ChartRows control={control} problems={rowProblems} />
      </ScrollBody>
      <Dock>
        {fault && <FieldError message={t(`wrenches.fault.${fault}`)} />}
        <Button label={t('wrenches.save')} busy={isSaving} onPress={save} />
      </Dock>
    </Screen>
  );
}
