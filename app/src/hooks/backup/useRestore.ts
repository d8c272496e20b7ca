import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { BackupError, problemOf } from '../../backup/format';
import { openBackup, type Backup } from '../../backup/openBackup';
import { previewRestore, type RestorePreview } from '../../backup/previewRestore';
import { restoreWork } from '../../backup/restoreBackup';
import { recordRestoredPart } from '../../backup/restoredParts';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings, useWriteSettings } from '../../contexts/SettingsContext';
import { withRestoredSettings } from '../../rules/restore/settings';
import { hasRecords } from '../../rules/work';
import type { BackupProblem } from '../../types/backup';
import type { PickedFile } from '../../types/files';
import type { Choices } from '../../types/restore';
import type { SettingName } from '../../types/settings';
import type { Progress, TaskControl } from '../../types/taskControl';
import { useLogError } from '../common/useErrorLog';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';
import { type ProgressMutation, useProgressMutation } from '../query/useProgressMutation';

export interface Offer {
  file: PickedFile;
  backup: Backup;
  preview: RestorePreview;
}

export interface RestoreSelection {
  choices: Choices;
  tickedSettings: SettingName[];
}

/** The work of this backup is on the phone, and its ticked settings are still to be saved. */
interface Restored {
  backup: Backup;
  tickedSettings: SettingName[];
}

type Step =
  | { name: 'choose' }
  | { name: 'done'; backup: Backup }
  | ({ name: 'settingsNotSaved'; error: Error } & Restored)
  | { name: 'refused'; problem: BackupProblem }
  | ({ name: 'offer' } & Offer);

export interface Restore {
  step: Step;
  selection: RestoreSelection;
  /** `openCount` is the number of differences that the user has not decided yet. */
  openCount: number;
  changeSelection: (change: Partial<RestoreSelection>) => void;
  isReading: boolean;
  isRestoring: boolean;
  progress: Progress | null;
  chooseFile: () => void;
  confirm: () => void;
  retrySettings: () => void;
  cancel: () => void;
}

/** The restore has a screen of its own, so that the user changes no work while the preview is shown. */
export function useRestore(): Restore {
  const services = useServices();
  const settings = useSettings();
  const writeSettings = useWriteSettings();
  const client = useQueryClient();
  const logError = useLogError('restore');
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const [selection, setSelection] = useState<RestoreSelection>({ choices: {}, tickedSettings: [] });
  const differences = step.name === 'offer' ? step.preview.plan.differences : [];
  const refuse = (error: Error) => setStep({ name: 'refused', problem: problemOf(error) });

  // The file stays open for as long as its preview is shown.
  useEffect(() => (step.name === 'offer' ? step.file.close : undefined), [step]);

  /**
   * If the part cannot be recorded, the restore has still succeeded. The app only asks for that
   * part again.
   */
  async function recordPart(backup: Backup): Promise<void> {
    await recordRestoredPart(services.workDb, backup).catch(logError);
    await client.invalidateQueries({ queryKey: queryKeys.restoredParts });
  }

  async function readChosenFile(control: TaskControl): Promise<Offer | null> {
    const file = await services.files.pick().catch((error: unknown) => {
      logError(error);
      throw new BackupError('notOpened');
    });
    if (file === null) return null;

    try {
      const backup = await openBackup(services, file, control);
      const preview = await previewRestore(services, backup, settings);
      if (!preview.hasChanges) await recordPart(backup);

      return { file, backup, preview };
    } catch (error) {
      file.close();
      throw error;
    }
  }

  function showOffer(offer: Offer): void {
    const { phone, offeredSettings } = offer.preview;

    setSelection({ choices: {}, tickedSettings: hasRecords(phone) ? [] : offeredSettings });
    setStep({ name: 'offer', ...offer });
  }

  const reading: ProgressMutation<void, Offer | null> = useProgressMutation({
    mutationKey: ['readBackup'],
    mutationFn: (_variables, control) => readChosenFile(control),
    onSuccess: (offer) => offer && showOffer(offer),
    onError: refuse,
  });

  const savingSettings = useAppMutation({
    mutationKey: ['restoreSettings'],
    exclusive: true,
    mutationFn: async ({ backup, tickedSettings }: Restored) => {
      if (backup.settings && tickedSettings.length > 0)
        await writeSettings(withRestoredSettings(settings, backup.settings, tickedSettings));
    },
    onSuccess: (_result, { backup }) => setStep({ name: 'done', backup }),
    onError: (error, restored) => setStep({ ...restored, name: 'settingsNotSaved', error }),
  });

  const restoring = useProgressMutation({
    mutationKey: ['restore'],
    mutationFn: async ({ backup, choices }: Offer & RestoreSelection, control) => {
      await restoreWork(services, backup, choices, control);
      await recordPart(backup);
    },
    onSuccess: (_result, { backup, tickedSettings }) => {
      void client.invalidateQueries();
      savingSettings.mutate({ backup, tickedSettings });
    },
    onError: refuse,
  });
  const isRestoring = restoring.isPending || savingSettings.isPending;

  return {
    step,
    selection,
    openCount: differences.filter(({ id }) => !(id in selection.choices)).length,
    changeSelection: (change) => {
      if (!isRestoring) setSelection({ ...selection, ...change });
    },
    isReading: reading.isPending,
    isRestoring,
    progress: reading.progress ?? restoring.progress,
    chooseFile: () => reading.mutate(),
    confirm: () => {
      if (step.name === 'offer') restoring.mutate({ ...step, ...selection });
    },
    retrySettings: () => {
      if (step.name === 'settingsNotSaved') savingSettings.mutate(step);
    },
    cancel: reading.isPending ? reading.cancel : restoring.cancel,
  };
}
