import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DayPickerProps, Dialogs } from '../../src/types/dialogs';

export class TestDialogs implements Dialogs {
  userConfirms = true;
  /** Each dialog that is shown adds its title and message here. */
  readonly shown: string[] = [];

  alert: Dialogs['alert'] = ({ title, message }) => {
    this.shown.push(`${title} ${message}`);
  };

  confirm: Dialogs['confirm'] = (question) => {
    this.alert(question);

    return Promise.resolve(this.userConfirms);
  };
}

export function TestDayPicker({ day, onPick }: DayPickerProps): ReactElement {
  return <TextInput aria-label="Calendar" value={day} onChangeText={onPick} />;
}
