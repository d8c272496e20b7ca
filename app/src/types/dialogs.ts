import type { Language } from './language';

interface Message {
  title: string;
  message: string;
}

/** Dialogs are shown as the system's own alerts. */
export interface Dialogs {
  alert: (message: Message) => void;
  /** Asks before something is destroyed. Anything but the confirm button is a no. */
  confirm: (question: Message & { confirmLabel: string; cancelLabel: string }) => Promise<boolean>;
}

export interface DayPickerProps {
  /** The day is written as YYYY-MM-DD. */
  day: string;
  language: Language;
  onPick: (day: string) => void;
  onClose: () => void;
}
