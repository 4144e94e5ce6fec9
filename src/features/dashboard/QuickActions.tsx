import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/navigation/hooks';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

const QUICK_ACTIONS = [
  { label: 'Voice', icon: 'mic', route: 'Voice' },
  { label: 'Scan', icon: 'scan-outline', route: 'Scan' },
  { label: 'Trip', icon: 'car-outline', route: 'TripForm' },
  { label: 'Expense', icon: 'receipt-outline', route: 'ExpenseForm' },
  { label: 'Income', icon: 'wallet-outline', route: 'IncomeForm' },
] as const;

export function QuickActions(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappedRow]}>
      {QUICK_ACTIONS.map(({ label, icon, route }) => {
        const isPrimary = route === 'Voice';
        return (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => navigation.navigate(route)}
            style={[styles.action, isPrimary && styles.primary, isLargeText && styles.wrappedAction]}
          >
            <Icon name={icon} size={23} color={isPrimary ? 'onFill' : 'primary'} />
            <Text variant="label" color={isPrimary ? 'onFill' : 'text'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  wrappedRow: { flexWrap: 'wrap' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 11.5, letterSpacing: -0.2 },
  wrappedAction: { flexBasis: '40%' },
  primary: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
