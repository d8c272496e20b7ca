import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { queryKeys } from './queryKeys';
import { useSaveSettings } from './useChangeSettings';
import { useLongTask } from './useLongTask';
import { useTask } from './useTask';
import { BackupError, problemOf } from '../backup/format';
import { openBackup, type Backup } from '../backup/openBackup';
import { planFor, restoreWork } from '../backup/restoreBackup';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { withRestoredSettings } from '../rules/restore/settings';
import type { BackupPart, BackupProblem, RestorePlan } from '../types/backup';
import type { PickedFile } from '../types/files';
import type { Progress } from '../types/running';

const RESTORED_QUERIES = [
  queryKeys.jobs,
  queryKeys.favorites,
  queryKeys.siteNotes,
  queryKeys.wrenches,
  queryKeys.logo,
];

interface Offer {
  file: PickedFile;
  backup: Backup;
  plan: RestorePlan;
}

type Step =
  | { name: 'choose' | 'done' }
  | { name: 'partDone'; part: BackupPart }
  | { name: 'refused'; problem: BackupProblem | 'storage' }
  | ({ name: 'offer' } & Offer);

export interface Restore {
  step: Step;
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
  const saveSettings = useSaveSettings();
  const client = useQueryClient();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const restoredParts = useRef(new Set<number>());
  const refuse = (error: Error) => setStep({ name: 'refused', problem: problemOf(error) });

  // The file is open for as long as it is on offer.
  useEffect(() => (step.name === 'offer' ? step.file.close : undefined), [step]);

  async function readChosenFile(): Promise<Offer | null> {
    const file = await services.files.pick().catch(() => {
      throw new BackupError('notOpened');
    });
    if (file === null) return null;

    try {
      const backup = await openBackup(services, file);
      return { file, backup, plan: await planFor(services, backup, settings) };
    } catch (error) {
      file.close();
      throw error;
    }
  }

  const reading = useTask({
    mutationKey: ['readBackup'],
    mutationFn: readChosenFile,
    onSuccess: (offer) => offer && setStep({ name: 'offer', ...offer }),
    onError: refuse,
  });

  const restoring = useLongTask({
    mutationKey: ['restore'],
    run: async ({ backup, plan }: Offer, running) => {
      await restoreWork(services, backup, plan, running);
      saveSettings(withRestoredSettings(settings, backup.settings));

      return backup.part;
    },
    onSuccess: (part) => {
      for (const queryKey of RESTORED_QUERIES) void client.invalidateQueries({ queryKey });

      restoredParts.current.add(part.number);
      setStep(
        restoredParts.current.size < part.total ? { name: 'partDone', part } : { name: 'done' },
      );
    },
    onFailure: refuse,
  });

  return {
    step,
    isReading: reading.isRunning,
    isRestoring: restoring.isRunning,
    progress: restoring.progress,
    chooseFile: () => reading.start(),
    confirm: () => {
      if (step.name === 'offer') restoring.start(step);
    },
    cancel: restoring.cancel,
  };
}
