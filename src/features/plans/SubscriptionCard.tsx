import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { SummarySurface } from '@/components/SummaryCard';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useIsPaid, useRemainingQuota } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { usePlanDescription } from './usePlanDescription';

export function PlanSummary({
  caption,
  hasChevron,
}: {
  caption: string;
  hasChevron?: boolean;
}): ReactElement {
  return (
    <SummarySurface>
      <View style={styles.row}>
        <Logo size={44} />
        <View style={styles.text}>
          <Text variant="heading" color="onSummary">
            {usePlanDescription().name}
          </Text>
          <Caption color="onSummarySecondary">{caption}</Caption>
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} color="onSummarySecondary" />}
      </View>
    </SummarySurface>
  );
}

export function SubscriptionCard(): ReactElement {
  const navigation = useAppNavigation();
  const { term } = usePlanDescription();
  const isPaid = useIsPaid();
  const expenseCount = useRemainingQuota('expensesConfirmed');
  const voiceCount = useRemainingQuota('voiceCaptures');
  const caption =
    isPaid && term
      ? term
      : `${formatCount(expenseCount, 'expense')} and ${formatCount(voiceCount, 'voice capture')} left this month`;
  return (
    <Touchable
      accessibilityHint="Opens your subscription"
      onPress={() => navigation.navigate('Subscription')}
    >
      <PlanSummary caption={caption} hasChevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
