import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useIsBackupDue, useLastBackupAt } from '../../hooks/backup/useLastBackup';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { berlinDay } from '../../rules/berlin';

export function BackupReminder(): ReactElement | null {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  if (!useIsBackupDue()) return null;

  return (
    <Column paddingX="l" paddingY="icon">
      <ListCard>
        <ActionRow
          icon="tray-arrow-up"
          title={t('backupFiles.reminder')}
          detail={
            lastBackupAt
              ? t('backup.last', { time: format.date(berlinDay(new Date(lastBackupAt))) })
              : t('backup.never')
          }
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </Column>
  );
}
