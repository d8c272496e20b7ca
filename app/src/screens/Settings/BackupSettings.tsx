import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TaskProgress } from '../../components/TaskProgress';
import { TextButton } from '../../components/TextButton';
import { useBackup, useLastBackupAt } from '../../hooks/useBackup';
import { useSharing } from '../../hooks/useSharing';
import { useWording } from '../../i18n/LocaleProvider';

export function BackupSettings(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  const { start, cancel, progress, unfinished } = useBackup();
  const { shareZip } = useSharing();

  return (
    <Section title={t('backup.title')}>
      {unfinished && (
        <Notice
          tone="caution"
          title={t('backup.incomplete')}
          detail={t('backup.incompleteHint', { ...unfinished.part })}
        >
          <TextButton
            color="caution"
            label={t('backup.sharePart', { ...unfinished.part })}
            onPress={() => shareZip(unfinished.uri)}
          />
        </Notice>
      )}
      <ListCard>
        <ActionRow
          kind="acts"
          icon="tray-arrow-up"
          title={
            unfinished
              ? t('backup.makePart', { ...unfinished.part, number: unfinished.part.number + 1 })
              : t('backup.make')
          }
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
