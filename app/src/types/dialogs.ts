import type { Language } from './language';

interface Message {
  title: string;
  message: string;
}

/** The system's own alerts. */
export interface Dialogs {
  tell: (message: Message) => void;
  /** Asks before something is destroyed. Anything but the confirm button is a no. */
  confirm: (question: Message & { confirmLabel: string; cancelLabel: string }) => Promise<boolean>;
}

export interface DayPickerProps {
  /** An ISO day. */
  day: string;
  language: Language;
  onPick: (day: string) => void;
  onClose: () => void;
}
