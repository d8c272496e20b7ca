import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Section } from '../../components/Section';
import { TaskProgress } from '../../components/TaskProgress';
import { useBackup, useLastBackupAt } from '../../hooks/useBackup';
import { useWording } from '../../i18n/LocaleProvider';

export function BackupSettings(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  const { start, cancel, progress } = useBackup();

  return (
    <Section title={t('backup.title')}>
      <ListCard>
        <ActionRow
          kind="acts"
          icon="tray-arrow-up"
          title={t('backup.make')}
          detail={
            lastBackupAt
              ? t('backup.last', { time: format.dateAndTime(lastBackupAt) })
              : t('backup.never')
          }
          busy={progress !== null}
          onPress={start}
        />
        {progress ? (
          <TaskProgress
            progress={progress}
            label={t('backup.progress', { ...progress })}
            onCancel={cancel}
          />
        ) : (
          <ActionRow
            icon="tray-arrow-down"
            title={t('backup.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        )}
      </ListCard>
      <Hint>{t('backup.hint')}</Hint>
    </Section>
  );
}
