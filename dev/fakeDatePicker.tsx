import { InsetInput } from '@/components/TextInput';
import { isIsoDate } from '@/domain/dates';
import type { DatePicker, DatePickerProps } from '@/services/datePicker';
import type { ReactElement } from 'react';

function TypedDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  return (
    <InsetInput
      aria-label="Date as YYYY-MM-DD"
      icon="calendar-outline"
      defaultValue={value}
      onChangeText={(text) => isIsoDate(text) && onSelect(text)}
    />
  );
}

export const FAKE_DATE_PICKER: DatePicker = { presentation: 'inline', Component: TypedDatePicker };
