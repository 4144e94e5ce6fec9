import type { ComponentType } from 'react';

import type { IsoDate } from '@/domain/dates';

export interface DatePickerProps {
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** An `inline` picker is drawn inside the app's sheet. A `dialog` presents itself when it mounts. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
