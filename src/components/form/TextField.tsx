import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatShortMoney } from '@/domain/format';
import { MAX_AMOUNT_CENTS, parseAmount } from '@/domain/money';
import { normalizeName } from '@/domain/text';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

import { Chip } from '../Chip';
import { Text } from '../Text';
import { DECIMAL_KEYBOARD_TYPE, TextInput, type TextInputProps } from '../TextInput';
import { FIELD_HEIGHT, FieldRow, type FieldProps } from './FieldRow';

const MAX_SUGGESTION_COUNT = 6;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'value'> {
  hasWideLabel?: boolean;
  /** A unit after the text, such as "%". */
  suffix?: string;
  /** Formats the text for display while the field is not being edited. */
  formatText?: (text: string) => string;
  /** Offered as chips, filtered by the typed text, until the text equals one of them. */
  suggestions?: readonly string[];
  onSelectSuggestion?: (suggestion: string) => void;
}

function filterSuggestions(suggestions: readonly string[], text: string): string[] {
  const query = normalizeName(text);
  if (suggestions.includes(text)) return [];
  return suggestions
    .filter((suggestion) => suggestion.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    name,
    label,
    hint,
    hasWideLabel,
    suffix,
    formatText,
    suggestions = [],
    onSelectSuggestion,
    ...inputProps
  } = props;
  const [{ value }, , { setValue, setTouched }] = useField<string>(name);
  // The chips stay after a blur, so that the layout does not shift under the tap that caused it.
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const isRightAligned = hasWideLabel && (!isLargeText || Boolean(suffix));
  const visibleSuggestions = hasHadFocus ? filterSuggestions(suggestions, value) : [];

  function selectSuggestion(suggestion: string): void {
    setValue(suggestion);
    onSelectSuggestion?.(suggestion);
  }

  const chips = visibleSuggestions.length > 0 && (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.suggestions}
    >
      {visibleSuggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          icon="time-outline"
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </ScrollView>
  );
  return (
    <FieldRow
      name={name}
      label={label}
      hint={hint}
      hasWideLabel={hasWideLabel}
      isMultiline={inputProps.multiline}
      accessory={chips}
    >
      <TextInput
        aria-label={label}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        onChangeText={(text) => setValue(text)}
        {...inputProps}
        value={formatText && !isFocused ? formatText(value) : value}
        onFocus={() => {
          setIsFocused(true);
          setHasHadFocus(true);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setTouched(true);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          isRightAligned && styles.rightAligned,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {suffix ? (
        <Text aria-hidden color="textSecondary">
          {suffix}
        </Text>
      ) : null}
    </FieldRow>
  );
}

function formatAmountText(text: string): string {
  const amountCents = parseAmount(text);
  return amountCents === null || amountCents > MAX_AMOUNT_CENTS ? text : formatShortMoney(amountCents);
}

export function MoneyField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={DECIMAL_KEYBOARD_TYPE}
      placeholder="$0"
      hasWideLabel
      formatText={formatAmountText}
      {...props}
    />
  );
}

export function WholeNumberField(props: TextFieldProps): ReactElement {
  return <TextField keyboardType="number-pad" selectTextOnFocus hasWideLabel {...props} />;
}

export function NoteField({ placeholder }: { placeholder: string }): ReactElement {
  return <TextField name="note" label="Note" placeholder={placeholder} multiline scrollEnabled={false} />;
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: FIELD_HEIGHT },
  rightAligned: { textAlign: 'right' },
  multiline: { paddingTop: 15, paddingBottom: SPACING.md, textAlignVertical: 'top' },
  suggestions: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
