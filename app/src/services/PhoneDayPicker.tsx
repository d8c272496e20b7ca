import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useColors } from '../theme/colors';
import type { DayPickerProps } from '../types/dialogs';

/** Both kinds count days in the phone's zone. */
export const PhoneDayPicker = Platform.OS === 'ios' ? CalendarInPlace : CalendarDialog;

/** It stays open, since turning its wheel of months counts as a pick too. */
function CalendarInPlace({ day, language, onPick }: DayPickerProps): ReactElement {
  const { primary } = useColors();

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={language}
      accentColor={primary}
      value={parseISO(day)}
      onValueChange={(_event, date) => onPick(toDay(date))}
    />
  );
}

/** The library's own component would reset the open dialog with every render. */
function CalendarDialog({ day, onPick, onClose }: DayPickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseISO(day),
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onPick(toDay(date));
        onClose();
      },
    }),
  );
  useEffect(() => {
    open();
  }, []);

  return null;
}

function toDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
