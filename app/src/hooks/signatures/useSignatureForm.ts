import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import {
  copyToSign,
  isComplete,
  isOutdated,
  lacksName,
  type SignedJob,
} from '../../rules/signatures';
import { saveSignature } from '../../storage/work/signatures';
import type { Signature, Stroke } from '../../types/signature';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';

export interface SignatureForm {
  /** An outdated signature is given without its strokes, so that they never get a new copy of the job. */
  signature: Signature;
  isOutdated: boolean;
  /** A complete signature from an earlier visit to the screen can only be replaced as a whole. */
  isLocked: boolean;
  lacksName: boolean;
  saveError: Error | null;
  changeName: (name: string) => void;
  changeStrokes: (strokes: Stroke[]) => void;
  /** Removes the name and the strokes. */
  reset: (options: { isAbsent: boolean }) => void;
  retry: () => void;
}

/** Saves a signature with every stroke and letter, so that nothing is lost when the app is killed. */
export function useSignatureForm(
  records: SignedJob,
  role: Signature['role'],
  defaultName = '',
): SignatureForm {
  const { workDb, now } = useServices();
  const jobId = records.job.id;
  const [edited, setEdited] = useState<Signature | null>(null);
  // A name that is typed over an outdated signature replaces it only with the first new stroke.
  const [newName, setNewName] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const mutation = useAppMutation({
    mutationKey: ['saveSignature'],
    mutationFn: (changed: Signature) => saveSignature(workDb, changed),
    invalidates: queryKeys.signedJob(jobId),
  });

  const copy = copyToSign(records);
  const blank = (): Signature => ({
    jobId,
    role,
    name: defaultName,
    strokes: [],
    isAbsent: false,
    signedAt: now().toISOString(),
    ...copy,
  });
  const latest = edited ?? records.signatures.find((saved) => saved.role === role) ?? blank();
  const hasJobChanged = isOutdated(latest, copy);
  const signature = hasJobChanged
    ? { ...latest, name: newName ?? latest.name, strokes: [] }
    : latest;

  function save(changed: Signature): void {
    setEdited(changed);
    setNewName(null);
    mutation.mutate(changed, { onSettled: (_result, error) => setSaveError(error) });
  }

  return {
    signature,
    isOutdated: hasJobChanged,
    isLocked: edited === null && isComplete(signature),
    lacksName: lacksName(signature),
    saveError,
    changeName: (name) => (hasJobChanged ? setNewName(name) : save({ ...signature, name })),
    changeStrokes: (strokes) => save({ ...blank(), name: signature.name, strokes }),
    reset: ({ isAbsent }) => save({ ...blank(), isAbsent }),
    retry: () => save(latest),
  };
}
