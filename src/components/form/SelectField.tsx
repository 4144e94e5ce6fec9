import { useField } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { OptionSheet, type Option } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldRow, useVisibleError, type FieldProps } from './FieldRow';

interface PickerRowProps extends FieldProps {
  /** Undefined shows `placeholder`. */
  valueLabel: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A field row that opens a picker. */
export function PickerRow({
  valueLabel,
  placeholder = 'Choose',
  onPress,
  ...fieldProps
}: PickerRowProps): ReactElement {
  const error = useVisibleError(fieldProps.name);
  return (
    <Touchable
      aria-label={`${fieldProps.label}, ${valueLabel ?? placeholder}`}
      accessibilityHint={error ?? fieldProps.hint}
      onPress={onPress}
    >
      <FieldRow {...fieldProps}>
        <Text
          variant="bodyMedium"
          color={valueLabel ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueLabel ?? placeholder}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </FieldRow>
    </Touchable>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  /** Renders above the options. It receives a function that sets the value and closes the sheet. */
  renderSheetHeader?: (select: (value: Value) => void) => ReactNode;
}

export function SelectField<Value>({
  options,
  renderSheetHeader,
  ...rowProps
}: SelectFieldProps<Value>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value>(rowProps.name);
  const [isOpen, setIsOpen] = useState(false);

  function select(selectedValue: Value): void {
    setIsOpen(false);
    setValue(selectedValue);
  }

  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerRow {...rowProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={rowProps.label}
          options={options}
          selectedValue={value}
          onSelect={select}
          onClose={() => setIsOpen(false)}
        >
          {renderSheetHeader?.(select)}
        </OptionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
