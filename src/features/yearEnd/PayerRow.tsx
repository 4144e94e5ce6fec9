import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import type { IconStyle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { formatCount, formatMoney } from '@/domain/format';
import type { FormGroup, PayerTotal } from '@/domain/yearEnd/form1099s';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

import { DifferenceLabel } from './FormDifference';

export const GROUP_ICONS: Record<FormGroup, IconStyle> = {
  expected: { icon: 'mail-unread-outline', tone: 'accent' },
  optional: { icon: 'mail-outline', tone: 'primary' },
  received: { icon: 'document-text-outline', tone: 'positive' },
  belowThreshold: { icon: 'person-outline', tone: 'neutral' },
};

interface PayerRowProps {
  total: PayerTotal;
  onPress: () => void;
  /** Omit for a row without the button. */
  onMarkReceived?: () => void;
}

export function PayerRow({ total, onPress, onMarkReceived }: PayerRowProps): ReactElement {
  const { payer, group, payments, incomeCents, differenceCents } = total;
  const isLargeText = useIsLargeText();
  const missingAmountCaption = group === 'received' ? 'Not compared' : undefined;
  return (
    <>
      <ListRow
        {...GROUP_ICONS[group]}
        title={payer.name}
        subtitle={formatCount(payments.length, 'payment')}
        isSingleLine
        value={formatMoney(incomeCents)}
        valueCaption={
          differenceCents === null ? (
            missingAmountCaption
          ) : (
            <DifferenceLabel differenceCents={differenceCents} />
          )
        }
        onPress={onPress}
      />
      {onMarkReceived && (
        <View style={[styles.actions, !isLargeText && styles.indented]}>
          <ChipGroup>
            <Chip
              label="Mark received"
              accessibilityLabel={`Mark received from ${payer.name}`}
              icon="checkmark"
              isLink
              onPress={onMarkReceived}
            />
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  indented: { paddingLeft: 68 },
});
