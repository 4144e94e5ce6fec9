import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDatePicker } from './datePicker';

const { Component, presentation } = createDeviceDatePicker();

/** Returns the options that the adapter gave the library. */
function openPicker(onSelect = jest.fn()) {
  render(<Component value="2026-07-01" onSelect={onSelect} onCancel={jest.fn()} />);
  return Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.root.props;
}

test('Android uses a dialog and iOS an inline calendar', () => {
  expect(presentation).toBe({ android: 'dialog', ios: 'inline' }[Platform.OS]);
});

test('the picker opens on the local date', () => {
  expect(openPicker().value).toEqual(new Date(2026, 6, 1));
});

test('a late evening is reported as its local date', () => {
  const onSelect = jest.fn();
  openPicker(onSelect).onValueChange({}, new Date(2026, 11, 31, 23, 30));
  expect(onSelect).toHaveBeenCalledWith('2026-12-31');
});
