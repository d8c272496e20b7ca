import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useColors } from '../theme/colors';
import type { DayPickerProps } from '../types/dialogs';

/** The date pickers of iOS and Android use the phone's time zone. */
export const PhoneDayPicker = Platform.OS === 'ios' ? CalendarInPlace : CalendarDialog;

/** The calendar stays open after a pick, because turning its month wheel counts as a pick too. */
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

/** Opens the dialog once, because the library's component would reset it on every render. */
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
