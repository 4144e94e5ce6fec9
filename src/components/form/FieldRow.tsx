import { useField } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

import { RowFrame } from '../Card';
import { Caption, Text } from '../Text';

export interface FieldProps {
  /** The key in the form's values. */
  name: string;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export const FIELD_HEIGHT = 50;

/** Returns the field's error once the user has left the field or tried to save. */
export function useVisibleError(name: string): string | undefined {
  const [, { touched, error }] = useField(name);
  return touched ? error : undefined;
}

export function FieldError({ name, align }: { name: string; align?: 'center' }): ReactElement | null {
  const error = useVisibleError(name);
  if (!error) return null;
  return (
    <Caption role="alert" color="negative" align={align}>
      {error}
    </Caption>
  );
}

interface FieldRowProps extends FieldProps {
  children: ReactNode;
  /** Gives the label most of the row, for a short value such as an amount. */
  hasWideLabel?: boolean;
  /** Keeps the label beside the first line of a value that can grow. */
  isMultiline?: boolean;
  /** Shown under the field, such as suggestions. */
  accessory?: ReactNode;
}

/** A labelled row of a form's `ListCard`, with its hint or error. */
export function FieldRow({
  name,
  label,
  hint,
  hasWideLabel,
  isMultiline,
  accessory,
  children,
}: FieldRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const error = useVisibleError(name);
  const rowLabelStyle = hasWideLabel ? styles.wideLabel : styles.label;
  return (
    <RowFrame>
      <View style={isLargeText ? styles.stacked : styles.row}>
        <Text
          aria-hidden
          color={error ? 'negative' : 'textSecondary'}
          style={!isLargeText && [rowLabelStyle, isMultiline && styles.topLabel]}
        >
          {label}
        </Text>
        <View style={[styles.control, !isLargeText && styles.fill]}>{children}</View>
      </View>
      {error || hint ? (
        <View style={styles.message}>{error ? <FieldError name={name} /> : <Caption>{hint}</Caption>}</View>
      ) : null}
      {accessory}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { paddingTop: SPACING.md },
  label: { width: 100, paddingVertical: SPACING.md },
  topLabel: { alignSelf: 'flex-start', paddingTop: 15 },
  wideLabel: { width: '54%', paddingVertical: SPACING.md },
  control: { minHeight: FIELD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
  message: { marginTop: -SPACING.sm, paddingBottom: SPACING.md },
});
