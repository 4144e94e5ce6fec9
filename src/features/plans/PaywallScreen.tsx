import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FeatureList } from '@/components/FeatureList';
import { Logo } from '@/components/Logo';
import { useShowToast } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMoney } from '@/domain/format';
import type { PaidPlan } from '@/domain/ledger/plans';
import { useDraftActions } from '@/features/drafts/useDraftActions';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useIsPaid, useToday } from '@/store/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { BillingNotice } from './BillingNotice';
import { describePaywall } from './describePaywall';
import { PlanPicker } from './PlanPicker';
import { PLAN_LABELS, PLAN_PERIODS, PLAN_PRICES, PLUS_FEATURES } from './plusOffer';
import { useBillingRequest } from './useBillingRequest';

const LEGAL_ROUTES = ['Disclaimer', 'Privacy'] as const;

/** Leaves the Paywall and resumes the blocked action once the plan is paid, by a purchase, restore or sign-in. */
function useResumeWhenPaid(): void {
  const navigation = useAppNavigation();
  const { reason, draftIds, text } = useRouteParams<'Paywall'>();
  const draftActions = useDraftActions();
  const showToast = useShowToast();
  const isPaid = useIsPaid();
  const isFocused = useIsFocused();

  const resumeAction = useEffectEvent(() => {
    showToast({ message: 'Milepenny Plus is active' });
    if (reason === 'voice') navigation.replace('Voice', { text });
    else if (reason === 'export') navigation.replace('Export');
    // Suggestions may already be open beneath the Paywall. If it is not, `popTo` acts like `replace`.
    else if (reason === 'suggestions') navigation.popTo('Suggestions');
    else navigation.goBack();
    if (draftIds) draftActions.confirm(draftIds);
  });
  useEffect(() => {
    if (isPaid && isFocused) resumeAction();
  }, [isPaid, isFocused]);
}

function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.legal}>
      {LEGAL_ROUTES.map((route) => (
        <Touchable key={route} role="link" onPress={() => navigation.navigate(route)} style={styles.link}>
          <Caption color="primary">{route}</Caption>
        </Touchable>
      ))}
    </View>
  );
}

export function PaywallScreen(): ReactElement {
  const { title, message } = describePaywall(useRouteParams<'Paywall'>(), useToday());
  const { sendRequest, pendingType, result } = useBillingRequest();
  const [plan, setPlan] = useState<PaidPlan>('yearly');
  useResumeWhenPaid();

  const footer = (
    <>
      {result && <BillingNotice {...result} />}
      <Button
        label={pendingType === 'purchase' ? 'Completing your purchase' : `Continue with ${PLAN_LABELS[plan]}`}
        isBusy={pendingType === 'purchase'}
        onPress={() => sendRequest({ type: 'purchase', plan })}
      />
      <Caption align="center">
        {formatMoney(PLAN_PRICES[plan])} {PLAN_PERIODS[plan]}. Renews until canceled.
      </Caption>
    </>
  );
  return (
    <Screen
      title="Plans"
      isModal
      footer={footer}
      headerAction={
        <Button
          label="Restore"
          variant="plain"
          isBusy={pendingType === 'restore'}
          onPress={() => sendRequest({ type: 'restore' })}
        />
      }
    >
      <Logo size={52} />
      <View style={styles.introduction}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      <FeatureList features={PLUS_FEATURES} />
      <View style={styles.plans}>
        <PlanPicker selectedPlan={plan} onSelect={setPlan} />
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginBottom: SPACING.xs },
  plans: { marginTop: SPACING.md },
  legal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
