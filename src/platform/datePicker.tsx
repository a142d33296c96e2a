import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '../types/platform';
import { toCalendarDate } from '../utils/parseCalendarDate';

interface NativeDateProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** The pickers show local dates. Converting both ways in the local zone keeps the calendar date. */
function convertProps({
  date,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps): NativeDateProps {
  return {
    value: parseISO(date),
    minimumDate: parseISO(minimumDate),
    maximumDate: parseISO(maximumDate),
    onValueChange: (_event, selectedDate) => onSelect(toCalendarDate(selectedDate)),
  };
}

/** Opens once: the library's component would reset the selection whenever its caller re-renders. */
function AndroidDatePicker(props: DatePickerProps): null {
  // The dialog takes its colors from the native theme; see app.config.ts.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...convertProps(props),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { name, isDark, colors } = props.theme;
  return (
    <DateTimePicker
      {...convertProps(props)}
      // Only the spinner accepts a text color, and the calendar's white would spoil night vision.
      display={name === 'night' ? 'spinner' : 'inline'}
      themeVariant={isDark ? 'dark' : 'light'}
      textColor={colors.text}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
    />
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', Component: IosDatePicker }
    : { presentation: 'dialog', Component: AndroidDatePicker };
}
