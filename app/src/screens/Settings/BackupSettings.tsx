import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TaskProgress } from '../../components/TaskProgress';
import { useBackup, useLastBackupAt } from '../../hooks/useBackup';
import { useWording } from '../../i18n/LocaleProvider';

export function BackupSettings(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  const { start, cancel, progress, madeParts } = useBackup();

  const { number, total } = madeParts.at(-1)?.part ?? { number: 0, total: 0 };
  const isUnfinished = number < total;

  return (
    <Section title={t('backup.title')}>
      {isUnfinished && (
        <Notice
          tone="caution"
          title={t('backup.incomplete')}
          detail={t('backup.incompleteHint', { number, total })}
        />
      )}
      <ListCard>
        <ActionRow
          kind="acts"
          icon="tray-arrow-up"
          title={
            isUnfinished ? t('backup.makePart', { number: number + 1, total }) : t('backup.make')
          }
          detail={
            lastBackupAt
              ? t('backup.last', { time: format.dateAndTime(lastBackupAt) })
              : t('backup.never')
          }
          busy={progress !== null}
          onPress={() => start(isUnfinished ? madeParts : [])}
        />
        {progress && (
          <TaskProgress
            progress={progress}
            label={t('backup.progress', { ...progress })}
            onCancel={cancel}
          />
        )}
        {!progress && total > 1 && (
          <ActionRow
            kind="acts"
            icon="refresh"
            title={t('backup.remakePart', { number })}
            onPress={() => start(madeParts.slice(0, -1))}
          />
        )}
        {/* A restore between two parts would add to jobs that are already saved. */}
        {!progress && !isUnfinished && (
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
