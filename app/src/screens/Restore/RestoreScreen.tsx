import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Changes } from './Changes';
import { MissingParts } from './MissingParts';
import { Outcome } from './Outcome';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { useRestore } from '../../hooks/backup/useRestore';
import { useIsComplete } from '../../hooks/backup/useRestoredParts';
import { failureMessage } from '../../i18n/failureMessage';
import { DOUBLE_TAP_MILLIS } from '../../rules/doubleTap';
import type { ScreenProps } from '../../types/navigation';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const {
    step,
    selection,
    openCount,
    changeSelection,
    isReading,
    isRestoring,
    progress,
    chooseFile,
    confirm,
    retrySettings,
    cancel,
  } = useRestore();
  const isComplete = useIsComplete();
  const confirmedAtMillis = useRef(0);
  const purpose = 'backup' in step ? step.backup.purpose : 'backup';

  function restore(): void {
    confirmedAtMillis.current = Date.now();
    confirm();
  }

  /**
   * Ignores a tap right after Restore. A quick restore puts Done in the same place, so a double tap
   * would close the screen before the outcome is read.
   */
  function leave(): void {
    if (Date.now() - confirmedAtMillis.current >= DOUBLE_TAP_MILLIS) navigation.goBack();
  }

  function mainAction(): ReactElement {
    if (progress) {
      return (
        <TaskProgress
          progress={progress}
          label={t(isReading ? 'backupFiles.checking' : 'backup.progress', { ...progress })}
          onCancel={cancel}
        />
      );
    }
    if (step.name === 'done' && isComplete(step.backup))
      return <Button label={t('common.done')} onPress={leave} />;
    if (step.name === 'settingsNotSaved')
      return <Button label={t('common.retry')} busy={isRestoring} onPress={retrySettings} />;
    if (openCount > 0)
      return <Button disabled label={t('restore.open', { count: openCount })} onPress={confirm} />;
    if (step.name === 'offer' && step.preview.hasChanges)
      return <Button label={t('backup.confirm')} busy={isRestoring} onPress={restore} />;

    return (
      <Button
        icon="folder-zip-outline"
        label={t('backup.choose')}
        busy={isReading}
        onPress={chooseFile}
      />
    );
  }

  return (
    <Screen>
      <BackHeader title={t(`${purpose}.restore`)} onBack={() => navigation.goBack()} />
      {step.name === 'choose' && (
        <EmptyState icon="tray-arrow-down" title={t('backup.start')} hint={t('backup.startHint')}>
          <MissingParts />
        </EmptyState>
      )}
      {step.name === 'refused' && (
        <EmptyState
          icon="file-alert-outline"
          title={t('backup.notRestored')}
          hint={t(`backup.problem.${step.problem}`)}
        />
      )}
      {step.name === 'offer' && (
        <Changes offer={step} answers={selection} onAnswer={changeSelection} />
      )}
      {step.name === 'settingsNotSaved' && (
        <EmptyState
          icon="alert-outline"
          title={t('restore.settingsNotSaved')}
          hint={failureMessage(
            t,
            t('restore.settingsNotSavedHint', {
              names: step.tickedSettings.map((name) => t(`restore.settings.${name}`)).join(', '),
            }),
            step.error,
          )}
        />
      )}
      {step.name === 'done' && <Outcome backup={step.backup} hasChanged />}
      <Dock>{mainAction()}</Dock>
    </Screen>
  );
}
