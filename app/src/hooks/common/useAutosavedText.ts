import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirmLeave } from './useConfirmLeave';
import type { Mutation } from '../query/useAppMutation';

export interface AutosavedText {
  text: string;
  changeText: (text: string) => void;
  /** `saveError` is null unless the last write failed. */
  saveError: Error | null;
  /** `isUnsaved` is true if the last write failed or the text is too long. */
  isUnsaved: boolean;
  retry: () => void;
}

/** Saves a text field on every keystroke, so that nothing is lost when the app is killed. */
export function useAutosavedText(
  savedText: string,
  save: Mutation<string>,
  fits: (text: string) => boolean = () => true,
): AutosavedText {
  const navigation = useNavigation();
  const [typed, setTyped] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const hasFailed = saveError !== null;
  const text = typed ?? savedText;

  const isUnsaved = hasFailed || !fits(text);
  useConfirmLeave(isUnsaved);

  // The same text may have been changed on another screen in the meantime.
  useEffect(
    () => (hasFailed ? undefined : navigation.addListener('focus', () => setTyped(null))),
    [navigation, hasFailed],
  );

  function changeText(newText: string): void {
    setTyped(newText);
    save.mutate(newText, { onSettled: (_result, error) => setSaveError(error) });
  }

  return { text, changeText, saveError, isUnsaved, retry: () => changeText(text) };
}
