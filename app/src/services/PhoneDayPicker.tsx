import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useColors } from '../theme/colors';
import type { DayPickerProps } from '../types/dialogs';

/** A calendar in place on iOS, and a dialog on Android. Both count days in the phone's zone. */
export function PhoneDayPicker({ day, language, onPick, onCancel }: DayPickerProps): ReactElement {
  const { primary } = useColors();

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      accentColor={primary}
      value={parseISO(day)}
      onValueChange={(_event, date) => onPick(formatISO(date, { representation: 'date' }))}
      onDismiss={onCancel}
    />
  );
}
