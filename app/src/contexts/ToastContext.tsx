import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

/** A toast stays long enough to take a glove off and reach Undo. */
const TOAST_DURATION_MILLIS = 8000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;

    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLIS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useToast(): Toast | null {
  return use(ToastContext);
}

/** Passing null to the returned function hides the current toast. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}
