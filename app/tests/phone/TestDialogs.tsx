import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DayPickerProps, Dialogs } from '../../src/types/dialogs';

export class TestDialogs implements Dialogs {
  userConfirms = true;
  /** This lists the title and message of each dialog that has been shown. */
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
