import { getLocales } from 'expo-localization';
import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import { Platform, TextInput as NativeTextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

import { Icon, type IconName } from './Icon';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** Amounts take a decimal point, and iOS's decimal pad has only the region's own separator. */
export const DECIMAL_KEYBOARD_TYPE =
  Platform.OS === 'ios' && getLocales()[0].decimalSeparator === ','
    ? 'numbers-and-punctuation'
    : 'decimal-pad';

export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.chartBlue}
      keyboardAppearance={scheme}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

/** A text input on an inset ground, for search and for sheets. */
export function InsetInput({
  icon,
  trailing,
  ...props
}: TextInputProps & { icon?: IconName; trailing?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      {icon && <Icon name={icon} size={19} />}
      <TextInput {...props} style={[styles.insetInput, props.style]} />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // A line height misaligns the text of a single-line input on iOS.
  input: {
    ...TEXT_STYLES.bodyMedium,
    lineHeight: undefined,
    color: colors.text,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  inset: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    gap: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
  insetInput: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontFamily: TEXT_STYLES.body.fontFamily },
}));
