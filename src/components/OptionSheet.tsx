import type { ReactElement, ReactNode } from 'react';

import { BottomSheet, SHEET_ROWS_STYLE } from './BottomSheet';
import { RowGroup } from './Card';
import { ChoiceRow } from './ChoiceRow';
import type { IconStyle } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

export interface Option<Value> extends Partial<IconStyle> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** Omit to list the options as actions, without radio buttons. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

/** Closes when an option is chosen. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const { title, message, options, selectedValue, onSelect, onClose, children } = props;
  return (
    <BottomSheet title={title} onClose={onClose}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      <RowGroup style={SHEET_ROWS_STYLE}>
        {options.map(({ value, label, description, icon, tone }) => {
          const selectOption = (): void => {
            onClose();
            onSelect(value);
          };
          const rowProps = { title: label, subtitle: description, icon, tone, onPress: selectOption };
          return selectedValue === undefined ? (
            <ListRow key={String(value)} {...rowProps} hasChevron />
          ) : (
            <ChoiceRow key={String(value)} {...rowProps} isSelected={value === selectedValue} />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
