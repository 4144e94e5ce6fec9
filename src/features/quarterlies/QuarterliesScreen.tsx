import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { NoRatesState } from '@/components/NoRatesState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOpenUrl } from '@/components/SourceSheet';
import { Text } from '@/components/Text';
import { useWriteAction } from '@/components/useWriteAction';
import { formatDate } from '@/domain/format';
import { describeBalance } from '@/domain/tax/figures/installmentFigures';
import { describeSafeHarbor } from '@/domain/tax/figures/safeHarborFigure';
import { AGENCIES } from '@/domain/tax/quarterlies/agencies';
import { listPaymentPlans, type PaymentPlan } from '@/domain/tax/quarterlies/installments';
import { getDefaultPaymentPeriod } from '@/domain/tax/quarterlies/paymentForm';
import { getReturnDueDate } from '@/domain/tax/quarterlies/returnDueDate';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { DamagedBooksNotice } from '@/features/recovery/DamagedBooksNotice';
import { RemindersSettingsRow } from '@/features/reminders/RemindersSettingsRow';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { updateProfile } from '@/store/commands/records';
import { useAppStore, useBooks, useSelectedYear, useToday, useYearEstimate } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { InstallmentSection } from './InstallmentSection';
import { LlcSection } from './LlcSection';
import { NextPaymentSummary } from './NextPaymentSummary';
import {
  EarlierPaymentsQuestion,
  EarlierYearNotice,
  EstimateBasisNotice,
  PriorYearQuestion,
} from './notices';
import { PaymentsSection } from './PaymentsSection';

const TARGETS = [
  { value: 'fullEstimate', label: 'Full estimate' },
  { value: 'safeHarbor', label: 'Safe harbor' },
] as const;

function AnnualSections({ year, plans }: { year: number; plans: PaymentPlan[] }): ReactElement {
  const navigation = useAppNavigation();
  const profileAction = {
    label: `Enter your ${year - 1} tax`,
    onPress: () => navigation.navigate('TaxProfile', { year }),
  };
  return (
    <>
      <Section
        title="Required for the year"
        footnote="Safe harbor is the least you can pay on time without a penalty, with the rest due in April. Full estimate spreads the whole tax."
      >
        <ListCard>
          {plans.map((plan) => (
            <FigureRow key={plan.jurisdiction} figure={describeSafeHarbor(plan)} action={profileAction} />
          ))}
        </ListCard>
      </Section>
      <Section title="With your return" detail={formatDate(getReturnDueDate(year))}>
        <ListCard>
          {plans.map((plan) => (
            <FigureRow key={plan.jurisdiction} figure={describeBalance(plan)} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function PaymentSiteSection({ plans }: { plans: PaymentPlan[] }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Section title="Pay online" footnote="Milepenny never moves money. Pay on these sites, then add it here.">
      <ListCard>
        {plans
          .map((plan) => AGENCIES[plan.jurisdiction])
          .map(({ name, paymentSiteName, paymentUrl }) => (
            <ListRow
              key={paymentUrl}
              icon="business-outline"
              title={paymentSiteName}
              subtitle={`To ${name}, from your bank account`}
              trailing={<Icon name="open-outline" size={18} />}
              accessibility={{ role: 'link' }}
              onPress={() => openUrl(paymentUrl)}
            />
          ))}
      </ListCard>
    </Section>
  );
}

function YearQuarterlies({ yearEstimate }: { yearEstimate: YearEstimate }): ReactElement {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const plans = listPaymentPlans(useBooks(), yearEstimate, useToday());
  const { year, profile } = yearEstimate;
  return (
    <>
      <EarlierPaymentsQuestion year={year} plans={plans} />
      <NextPaymentSummary year={year} plans={plans} />
      <EstimateBasisNotice yearEstimate={yearEstimate} />
      <PriorYearQuestion year={year} plans={plans} />
      <SegmentedControl
        options={TARGETS}
        value={profile.paymentTarget}
        onChange={(paymentTarget) => runWrite(() => updateProfile(store, year, { paymentTarget }))}
      />
      {plans.map((plan) => (
        <InstallmentSection key={plan.jurisdiction} plan={plan} />
      ))}
      {!profile.isCaliforniaResident && (
        <Notice
          tone="neutral"
          title="State tax not included"
          message="These payments are federal only. Your state may have its own estimated tax and due dates."
        />
      )}
      <LlcSection yearEstimate={yearEstimate} />
      <AnnualSections year={year} plans={plans} />
      <PaymentsSection year={year} />
      <PaymentSiteSection plans={plans} />
      <ListCard>
        <RemindersSettingsRow />
      </ListCard>
    </>
  );
}

export function QuarterliesScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const selectedYear = useSelectedYear();
  const routeYear = useRouteParams<'Quarterlies'>()?.year;
  const year = routeYear ?? selectedYear;
  const yearEstimate = useYearEstimate(year);

  function addPayment(): void {
    const { books, today } = store.getState();
    navigation.navigate('PaymentForm', { period: getDefaultPaymentPeriod(books, year, today) });
  }

  const yearLabel = (
    <Text variant="bodyStrong" color="textSecondary" style={{ paddingHorizontal: SPACING.md }}>
      {year}
    </Text>
  );
  return (
    <Screen
      title="Quarterlies"
      hasYearSelector={!routeYear}
      headerAction={routeYear && yearLabel}
      footer={yearEstimate && <Button label="Add a payment" onPress={addPayment} />}
      hasDisclaimer
    >
      <DamagedBooksNotice />
      <EarlierYearNotice year={year} />
      {yearEstimate ? <YearQuarterlies yearEstimate={yearEstimate} /> : <NoRatesState year={year} />}
    </Screen>
  );
}
