import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryKeys } from './queryKeys';
import { useChangeSettings } from './useChangeSettings';
import { useLongTask, type LongTask } from './useLongTask';
import { BackupError, problemOf } from '../backup/format';
import { openBackup, type Backup } from '../backup/openBackup';
import { previewRestore, type RestorePreview } from '../backup/previewRestore';
import { planFor, restoreWork } from '../backup/restoreBackup';
import { recordRestoredPart } from '../backup/restoredParts';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { withRestoredSettings } from '../rules/restore/settings';
import { hasRecords } from '../rules/work';
import type { BackupProblem } from '../types/backup';
import type { PickedFile } from '../types/files';
import type { Choices } from '../types/restore';
import type { Progress, Running } from '../types/running';
import type { SettingName } from '../types/settings';
import type { Kind } from '../types/work';

const QUERY_OF_KIND: Record<Kind, QueryKey> = {
  jobs: queryKeys.jobs,
  photos: queryKeys.jobs,
  lmras: queryKeys.jobs,
  reports: queryKeys.jobs,
  lmraDrafts: queryKeys.jobs,
  heldPictures: queryKeys.jobs,
  favorites: queryKeys.favorites,
  siteNotes: queryKeys.siteNotes,
  wrenches: queryKeys.wrenches,
  logos: queryKeys.logo,
};

export interface Offer {
  file: PickedFile;
  backup: Backup;
  preview: RestorePreview;
}

export interface Answers {
  choices: Choices;
  tickedSettings: SettingName[];
}

type Step =
  | { name: 'choose' }
  | { name: 'done'; backup: Backup }
  | { name: 'refused'; problem: BackupProblem }
  | ({ name: 'offer' } & Offer);

export interface Restore {
  step: Step;
  answers: Answers;
  /** This many differences have no choice yet. */
  openCount: number;
  answer: (change: Partial<Answers>) => void;
  isReading: boolean;
  isRestoring: boolean;
  progress: Progress | null;
  chooseFile: () => void;
  confirm: () => void;
  cancel: () => void;
}

/** Has a screen of its own, so that nothing on the phone changes between the plan and the restore. */
export function useRestore(): Restore {
  const services = useServices();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const client = useQueryClient();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const [answers, setAnswers] = useState<Answers>({ choices: {}, tickedSettings: [] });
  const differences = step.name === 'offer' ? step.preview.plan.differences : [];
  const refuse = (error: Error) => setStep({ name: 'refused', problem: problemOf(error) });

  // The file is open for as long as it is on offer.
  useEffect(() => (step.name === 'offer' ? step.file.close : undefined), [step]);

  /** A failure to note the part must not report the restore as failed. It only asks for the part again. */
  async function notePart(backup: Backup): Promise<void> {
    await recordRestoredPart(services.workDb, backup).catch(() => undefined);
    await client.invalidateQueries({ queryKey: queryKeys.restoredParts });
  }

  async function readChosenFile(running: Running): Promise<Offer | null> {
    const file = await services.files.pick().catch(() => {
      throw new BackupError('notOpened');
    });
    if (file === null) return null;

    try {
      const backup = await openBackup(services, file, running);
      const preview = await previewRestore(services, backup, settings);
      if (!preview.hasChanges) await notePart(backup);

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

  const reading: LongTask<void, Offer | null> = useLongTask({
    mutationKey: ['readBackup'],
    run: (_input, running) => readChosenFile(running),
    onSuccess: (offer) => offer && showOffer(offer),
    onFailure: refuse,
  });

  const restoring = useLongTask({
    mutationKey: ['restore'],
    run: async ({ backup, choices, tickedSettings }: Offer & Answers, running) => {
      const plan = await planFor(services, backup, choices);
      await restoreWork(services, backup, plan, running);
      changeSettings(withRestoredSettings(settings, backup.settings, tickedSettings));
      await notePart(backup);

      return backup;
    },
    onSuccess: (backup) => {
      for (const queryKey of new Set(Object.values(QUERY_OF_KIND)))
        void client.invalidateQueries({ queryKey });

      setStep({ name: 'done', backup });
    },
    onFailure: refuse,
  });

  return {
    step,
    answers,
    openCount: differences.filter(({ id }) => !(id in answers.choices)).length,
    answer: (change) => {
      if (!restoring.isRunning) setAnswers({ ...answers, ...change });
    },
    isReading: reading.isRunning,
    isRestoring: restoring.isRunning,
    progress: reading.progress ?? restoring.progress,
    chooseFile: () => reading.start(),
    confirm: () => {
      if (step.name === 'offer') restoring.start({ ...step, ...answers });
    },
    cancel: reading.isRunning ? reading.cancel : restoring.cancel,
  };
}
