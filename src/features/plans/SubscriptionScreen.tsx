import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FeatureList } from '@/components/FeatureList';
import { RowContent } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { FREE_MONTHLY_LIMITS, type Quota } from '@/domain/ledger/plans';
import { useAppNavigation } from '@/navigation/hooks';
import { useIsPaid, useRemainingQuota, useToday } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { BillingNotice } from './BillingNotice';
import { formatQuotaResetDate } from './describePaywall';
import { PLUS_FEATURES } from './plusOffer';
import { PlanSummary } from './SubscriptionCard';
import { useBillingRequest } from './useBillingRequest';
import { usePlanDescription } from './usePlanDescription';

function QuotaMeter({ label, quota }: { label: string; quota: Quota }): ReactElement {
  const remainingCount = useRemainingQuota(quota);
  const limit = FREE_MONTHLY_LIMITS[quota];
  const usedCount = limit - remainingCount;
  return (
    <View style={{ gap: SPACING.sm }}>
      <RowContent title={label} titleVariant="bodyMedium" value={`${usedCount} of ${limit} used`} />
      <ProgressBar
        label={`${label} used`}
        fraction={usedCount / limit}
        color={remainingCount === 0 ? 'chartCopper' : 'chartBlue'}
      />
    </View>
  );
}

export function SubscriptionScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const isPaid = useIsPaid();
  const { term } = usePlanDescription();
  const { sendRequest, pendingType, result } = useBillingRequest();

  const footer = (
    <>
      {result && <BillingNotice {...result} />}
      {!isPaid && (
        <Button
          label="See Milepenny Plus"
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
      <Button
        label="Restore purchases"
        variant="plain"
        isBusy={pendingType === 'restore'}
        onPress={() => sendRequest({ type: 'restore' })}
      />
    </>
  );
  return (
    <Screen title="Subscription" footer={footer}>
      <PlanSummary caption={term ?? 'No ads and no tracking'} />
      {!isPaid && (
        <Section
          title="This month"
          detail={`Resets on ${formatQuotaResetDate(today)}`}
          footnote="Income, trips, edits, tax estimates, sync and backup are always free."
        >
          <Card style={{ gap: SPACING.lg }}>
            <QuotaMeter label="Expenses" quota="expensesConfirmed" />
            <QuotaMeter label="Voice captures" quota="voiceCaptures" />
          </Card>
        </Section>
      )}
      <Section
        title={isPaid ? 'Your plan includes' : 'Plus adds'}
        footnote="When Plus ends, nothing in your books is hidden or deleted."
      >
        <Card>
          <FeatureList features={PLUS_FEATURES} />
        </Card>
      </Section>
    </Screen>
  );
}
