import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toIsoDate, toLocalDate } from '@/domain/dates';
import { useTheme } from '@/theme/theme';

import type { DatePicker, DatePickerProps } from '../datePicker';

function IosDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(value)}
      accentColor={colors.primaryFill}
      themeVariant={scheme}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onSelect(toIsoDate(date))}
    />
  );
}

/** Uses the imperative API, because the library's component reopens its dialog on every render. */
function AndroidDatePicker({ value, onSelect, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      onValueChange: (_event, date) => onSelect(toIsoDate(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export function createDeviceDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDatePicker }
    : { presentation: 'inline', Component: IosDatePicker };
}
