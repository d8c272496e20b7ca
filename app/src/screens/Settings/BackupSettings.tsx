import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DamagedRecords } from './DamagedRecords';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TaskProgress } from '../../components/TaskProgress';
import { TextButton } from '../../components/TextButton';
import { useBackup } from '../../hooks/backup/useBackup';
import { useLastBackupAt } from '../../hooks/backup/useLastBackup';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { LostFiles } from '../common/LostFiles';

export function BackupSettings(): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  const { mutate, cancel, pendingDestination, progress, saved, unconfirmed, confirmSaved } =
    useBackup();

  const { number, total } = saved?.part ?? { number: 0, total: 0 };
  const isUnfinished = number < total;
  const nextPart = { number: number + 1, total };

  return (
    <Section title={t('backup.title')}>
      {unconfirmed && (
        <Notice
          tone="caution"
          icon="help-circle-outline"
          title={
            unconfirmed.part.total > 1
              ? t('backupFiles.wasPartSaved', { ...unconfirmed.part })
              : t('backupFiles.wasSaved')
          }
          detail={t('backupFiles.wasSavedHint')}
        >
          <Row gap="xl" wrap>
            <TextButton label={t('backupFiles.saved')} onPress={() => confirmSaved(true)} />
            <TextButton label={t('backupFiles.notSaved')} onPress={() => confirmSaved(false)} />
          </Row>
        </Notice>
      )}
      {isUnfinished && !unconfirmed && (
        <Notice
          tone="caution"
          title={t('backup.incomplete')}
          detail={t('backup.incompleteHint', { number, total })}
        />
      )}
      <DamagedRecords kinds={(unconfirmed ?? saved)?.damagedRecords ?? []} />
      <ListCard>
        <ActionRow
          kind="acts"
          icon="tray-arrow-up"
          title={isUnfinished ? t('backup.makePart', nextPart) : t('backup.make')}
          detail={
            lastBackupAt
              ? t('backup.last', { time: format.dateAndTime(lastBackupAt) })
              : t('backup.never')
          }
          busy={pendingDestination === 'shareSheet'}
          onPress={() => mutate('shareSheet')}
        />
        <ActionRow
          kind="acts"
          icon="folder-outline"
          title={t('backupFiles.saveToFolder')}
          detail={isUnfinished ? t('backup.part', nextPart) : t('backupFiles.saveToFolderHint')}
          busy={pendingDestination === 'folder'}
          onPress={() => mutate('folder')}
        />
        {progress && (
          <TaskProgress
            progress={progress}
            label={t('backup.progress', { ...progress })}
            onCancel={cancel}
          />
        )}
        {/* A restore between two parts would change jobs that are already backed up. */}
        {!pendingDestination && !isUnfinished && (
          <ActionRow
            icon="tray-arrow-down"
            title={t('backup.restore')}
            detail={t('handOver.restoreHint')}
            onPress={() => navigation.navigate('Restore')}
          />
        )}
      </ListCard>
      <LostFiles purpose="backup" where="onPhone" files={(unconfirmed ?? saved)?.lostFiles ?? []} />
      <Hint>{t('backup.hint')}</Hint>
    </Section>
  );
}
