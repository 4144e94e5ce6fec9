import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Caption } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

export const CODE_LENGTH = 6;

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeInputProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One plain input, so that autofill, paste and screen readers work. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, error !== null && styles.invalid]}>
      <Caption aria-hidden align="center">
        {LABEL}
      </Caption>
      <TextInput
        aria-label={LABEL}
        value={code}
        // No maxLength: it would truncate a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        placeholder={'·'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {error !== null && (
        <Caption role="alert" color="negative" align="center">
          {error}
        </Caption>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.md },
  invalid: { borderColor: colors.negative },
  input: {
    minHeight: 52,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: SPACING.sm,
    textAlign: 'center',
  },
}));
