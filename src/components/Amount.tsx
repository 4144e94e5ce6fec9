import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatShortMoney } from '@/domain/format';
import type { Cents } from '@/domain/money';
import type { ColorName } from '@/theme/colors';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

import { Text } from './Text';

const AVERAGE_GLYPH_WIDTH_EM = 0.6;
const HORIZONTAL_INSET = 80;

/** Returns the largest headline size, before font scaling, at which `characterCount` characters fit one line. */
export function useHeadlineFontSize(characterCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  return Math.min(
    TEXT_STYLES.amount.fontSize,
    availableWidth / (characterCount * AVERAGE_GLYPH_WIDTH_EM * fontScale),
  );
}

interface AmountProps {
  amountCents: Cents;
  color?: ColorName;
  centsColor?: ColorName;
  align?: 'center';
}

/** A headline amount with smaller cents. */
export function Amount({
  amountCents,
  color = 'text',
  centsColor = 'textSecondary',
  align,
}: AmountProps): ReactElement {
  const [dollars = '', cents] = formatShortMoney(amountCents).split('.');
  const fontSize = useHeadlineFontSize(dollars.length + 2);
  return (
    <Text variant="amount" color={color} align={align} style={{ fontSize, lineHeight: fontSize * 1.2 }}>
      {dollars}
      {cents && (
        <Text
          variant="amount"
          color={centsColor}
          style={{ fontSize: fontSize * 0.57, lineHeight: fontSize * 1.2, letterSpacing: -0.4 }}
        >
          .{cents}
        </Text>
      )}
    </Text>
  );
}
