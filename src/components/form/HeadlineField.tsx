import { useField } from 'formik';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { groupThousands } from '@/domain/format';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

import { useHeadlineFontSize } from '../Amount';
import { Text } from '../Text';
import { DECIMAL_KEYBOARD_TYPE, TextInput } from '../TextInput';
import { FieldError } from './FieldRow';

interface HeadlineFieldProps {
  name: string;
  label: string;
  prefix?: string;
  suffix?: string;
  color?: ColorName;
  autoFocus?: boolean;
  /** Shown under the number, such as a badge. */
  children?: ReactNode;
}

const PLACEHOLDER = '0';

/** The large number at the top of a form. */
export function HeadlineField({
  name,
  label,
  prefix,
  suffix,
  color = 'text',
  autoFocus,
  children,
}: HeadlineFieldProps): ReactElement {
  const [{ value: text }, , { setValue, setTouched }] = useField<string>(name);
  const { colors } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const value = isFocused ? text : text.replace(/^\d+/, groupThousands);
  const fontSize = useHeadlineFontSize(value.length + 2);
  const font = { ...TEXT_STYLES.amount, fontSize, lineHeight: fontSize * 1.25 };
  return (
    <View style={styles.container}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.line}
      >
        {prefix && !value.startsWith(prefix) ? (
          <Text aria-hidden color={value ? color : 'textSecondary'} style={font}>
            {prefix}
          </Text>
        ) : null}
        <View>
          {/* An input does not size itself to its text, so this invisible copy sets its width. */}
          <Text aria-hidden numberOfLines={1} style={[font, styles.sizer]}>
            {value || PLACEHOLDER}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            autoFocus={autoFocus}
            keyboardType={DECIMAL_KEYBOARD_TYPE}
            returnKeyType="done"
            placeholder={PLACEHOLDER}
            value={value}
            onChangeText={(typedText) => setValue(typedText)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              if (text) setTouched(true);
            }}
            style={[font, styles.input, { color: colors[color] }]}
          />
        </View>
        {suffix ? (
          <Text aria-hidden variant="subtitle" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </Pressable>
      <FieldError name={name} align="center" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  line: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-end' },
  sizer: { opacity: 0, paddingRight: SPACING.xs },
  // The extra width keeps a new digit from scrolling the text before the copy is measured.
  input: { position: 'absolute', top: 0, bottom: 0, left: 0, right: -40, lineHeight: undefined },
  suffix: { marginBottom: 5, pointerEvents: 'none' },
});
