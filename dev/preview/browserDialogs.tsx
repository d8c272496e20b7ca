import type { ReactElement } from 'react';

import type { DayPickerProps, Dialogs } from '../../app/src/types/dialogs';

export const browserDialogs: Dialogs = {
  alert: ({ title, message }) => window.alert(`${title}\n\n${message}`),
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
};

export function BrowserDayPicker({ day, onPick }: DayPickerProps): ReactElement {
  return (
    <input
      type="date"
      defaultValue={day}
      style={{ padding: 12 }}
      onChange={({ target }) => target.value && onPick(target.value)}
    />
  );
}
