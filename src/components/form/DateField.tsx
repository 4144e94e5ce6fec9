import { useField } from 'formik';
import { useState, type ReactElement } from 'react';

import type { IsoDate } from '@/domain/dates';
import { formatDate, formatMonthDay } from '@/domain/format';
import { useServices } from '@/services/services';
import { useToday } from '@/store/hooks';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { FieldProps } from './FieldRow';
import { PickerRow } from './SelectField';

export function DateField(props: FieldProps): ReactElement {
  const { presentation, Component: Picker } = useServices().datePicker;
  const today = useToday();
  const [{ value }, , { setValue, setTouched }] = useField<IsoDate>(props.name);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  function select(date: IsoDate): void {
    // An inline picker also reports each turn of its month and year wheels, so it stays open until Done.
    if (presentation === 'dialog') close();
    setTouched(true, false);
    setValue(date);
  }

  const picker = <Picker value={value} onSelect={select} onCancel={close} />;
  const valueLabel = value === today ? `Today, ${formatMonthDay(value)}` : formatDate(value);
  return (
    <>
      <PickerRow {...props} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && presentation === 'dialog' && picker}
      {isOpen && presentation === 'inline' && (
        <BottomSheet title={props.label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          {picker}
        </BottomSheet>
      )}
    </>
  );
}
