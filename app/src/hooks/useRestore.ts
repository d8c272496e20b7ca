import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryKeys } from './queryKeys';
import { useAppMutation } from './useAppMutation';
import { useLogError } from './useErrorLog';
import { type ProgressMutation, useProgressMutation } from './useProgressMutation';
import { BackupError, problemOf } from '../backup/format';
import { openBackup, type Backup } from '../backup/openBackup';
import { previewRestore, type RestorePreview } from '../backup/previewRestore';
import { restoreWork } from '../backup/restoreBackup';
import { recordRestoredPart } from '../backup/restoredParts';
import { useServices } from '../contexts/ServicesContext';
import { useSettings, useWriteSettings } from '../contexts/SettingsContext';
import { withRestoredSettings } from '../rules/restore/settings';
import { hasRecords } from '../rules/work';
import type { BackupProblem } from '../types/backup';
import type { PickedFile } from '../types/files';
import type { Choices } from '../types/restore';
import type { Progress, Running } from '../types/running';
import type { SettingName } from '../types/settings';

export interface Offer {
  file: PickedFile;
  backup: Backup;
  preview: RestorePreview;
}

export interface Answers {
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
  answers: Answers;
  /** This is the number of differences that the user has not decided yet. */
  openCount: number;
  answer: (change: Partial<Answers>) => void;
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
  const [answers, setAnswers] = useState<Answers>({ choices: {}, tickedSettings: [] });
  const differences = step.name === 'offer' ? step.preview.plan.differences : [];
  const refuse = (error: Error) => setStep({ name: 'refused', problem: problemOf(error) });

  // The file stays open for as long as its preview is shown.
  useEffect(() => (step.name === 'offer' ? step.file.close : undefined), [step]);

  /** If the part cannot be recorded, the restore has still succeeded. The app only asks for that part again. */
  async function recordPart(backup: Backup): Promise<void> {
    await recordRestoredPart(services.workDb, backup).catch(logError);
    await client.invalidateQueries({ queryKey: queryKeys.restoredParts });
  }

  async function readChosenFile(control: Running): Promise<Offer | null> {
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

    setAnswers({ choices: {}, tickedSettings: hasRecords(phone) ? [] : offeredSettings });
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
      if (tickedSettings.length > 0)
        await writeSettings(withRestoredSettings(settings, backup.settings, tickedSettings));
    },
    onSuccess: (_result, { backup }) => setStep({ name: 'done', backup }),
    onError: (error, restored) => setStep({ ...restored, name: 'settingsNotSaved', error }),
  });

  const restoring = useProgressMutation({
    mutationKey: ['restore'],
    mutationFn: async ({ backup, choices }: Offer & Answers, control) => {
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
    answers,
    openCount: differences.filter(({ id }) => !(id in answers.choices)).length,
    answer: (change) => {
      if (!isRestoring) setAnswers({ ...answers, ...change });
    },
    isReading: reading.isPending,
    isRestoring,
    progress: reading.progress ?? restoring.progress,
    chooseFile: () => reading.mutate(),
    confirm: () => {
      if (step.name === 'offer') restoring.mutate({ ...step, ...answers });
    },
    retrySettings: () => {
      if (step.name === 'settingsNotSaved') savingSettings.mutate(step);
    },
    cancel: reading.isPending ? reading.cancel : restoring.cancel,
  };
}
