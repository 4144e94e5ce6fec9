import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SelectionMark } from '@/components/ChoiceRow';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMoney } from '@/domain/format';
import type { PaidPlan } from '@/domain/ledger/plans';
import { applyRatio } from '@/domain/money';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import { PLAN_LABELS, PLAN_PERIODS, PLAN_PRICES } from './plusOffer';

const YEARLY_SAVING_PERCENT = Math.floor(100 - (100 * PLAN_PRICES.yearly) / (12 * PLAN_PRICES.monthly));

const PLAN_OPTIONS = [
  {
    plan: 'yearly',
    caption: `${formatMoney(applyRatio(PLAN_PRICES.yearly, 1, 12))} a month`,
    badge: `Save ${YEARLY_SAVING_PERCENT}%`,
  },
  { plan: 'monthly', caption: 'Cancel any time', badge: null },
] as const;

interface PlanPickerProps {
  selectedPlan: PaidPlan;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanPicker({ selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {PLAN_OPTIONS.map(({ plan, caption, badge }) => (
        <Touchable
          key={plan}
          role="radio"
          aria-checked={plan === selectedPlan}
          onPress={() => onSelect(plan)}
          style={[styles.option, plan === selectedPlan && styles.selected]}
        >
          <SelectionMark isSelected={plan === selectedPlan} />
          <View style={[styles.body, isLargeText && styles.stackedBody]}>
            <View style={!isLargeText && styles.titles}>
              <View style={styles.title}>
                <Text variant="bodyStrong">{PLAN_LABELS[plan]}</Text>
                {badge && <Badge label={badge} tone="positive" />}
              </View>
              <Caption>{caption}</Caption>
            </View>
            <View style={!isLargeText && styles.price}>
              <Text variant="heading">{formatMoney(PLAN_PRICES[plan])}</Text>
              <Caption>{PLAN_PERIODS[plan]}</Caption>
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the border's growth, so the content does not move.
  selected: { borderWidth: 2, padding: 13, borderColor: colors.primary },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedBody: { flexDirection: 'column', alignItems: 'stretch' },
  titles: { flex: 1 },
  title: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  price: { alignItems: 'flex-end' },
}));
