import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSettings } from './BackupSettings';
import { BackHeader } from '../../components/BackHeader';
import { Screen, ScrollBody } from '../../components/Screen';
import type { ScreenProps } from '../../types/navigation';

/**
 * The reminder on the Jobs tab opens this screen, because the backup rows are far down in Settings.
 */
export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('settings.title')} onBack={() => navigation.goBack()} />
      <ScrollBody>
        <BackupSettings />
      </ScrollBody>
    </Screen>
  );
}
