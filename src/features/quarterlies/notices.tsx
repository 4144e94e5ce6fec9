// What Quarterlies asks or points out before its amounts can be relied on.
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { formatDate, formatMonthDay, formatRoundedMoney, formatShortMoney } from '@/domain/format';
import { startsAfterMarch } from '@/domain/tax/booksCoverage';
import type { PaymentPlan } from '@/domain/tax/quarterlies/installments';
import { needsEarlierPayments } from '@/domain/tax/quarterlies/paymentForm';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useAppNavigation } from '@/navigation/hooks';
import { updateProfile } from '@/store/commands/records';
import { useAppStore, usePreference } from '@/store/hooks';

import { useNextPayments } from './useNextPayments';

interface PlanProps {
  year: number;
  plans: PaymentPlan[];
}

/** In January the payment that matters is for the year before the one on screen. */
export function EarlierYearNotice({ year }: { year: number }): ReactElement | null {
  const navigation = useAppNavigation();
  const payment = useNextPayments().find((candidate) => candidate.year < year);
  if (!payment) return null;
  return (
    <Notice
      tone="accent"
      icon="time-outline"
      title={`${payment.year} isn’t fully paid`}
      message={`${formatShortMoney(payment.amountCents)} is due ${formatDate(payment.dueDate)}, apart from the amounts below.`}
      actions={[
        {
          label: `Show ${payment.year}`,
          onPress: () => navigation.push('Quarterlies', { year: payment.year }),
        },
      ]}
    />
  );
}

export function EarlierPaymentsQuestion({ year, plans }: PlanProps): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const dismissedPromptIds = usePreference('dismissedPromptIds');
  const promptId = `earlierPayments-${year}`;
  if (!needsEarlierPayments(plans) || dismissedPromptIds.includes(promptId)) return null;

  const dismiss = (): unknown =>
    runWrite(() => store.updatePreferences({ dismissedPromptIds: [...dismissedPromptIds, promptId] }));
  return (
    <Notice
      icon="help-circle-outline"
      title={`Already paid some ${year} tax?`}
      message="Add the estimated payments you made earlier, and they come off the amount below."
      actions={[
        { label: 'Add earlier payments', onPress: () => navigation.navigate('EarlierPayments', { year }) },
        { label: 'I haven’t paid', onPress: dismiss },
      ]}
    />
  );
}

export function PriorYearQuestion({ year, plans }: PlanProps): ReactElement | null {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  const priorYear = plans
    .map((plan) => plan.safeHarbor.priorYear)
    .find((prior) => prior.origin === 'unconfirmed');
  if (!priorYear) return null;

  async function saveAnswer(arePriorYearBooksComplete: boolean): Promise<void> {
    const undo = await runWrite(() => updateProfile(store, year, { arePriorYearBooksComplete }));
    const outcome = arePriorYearBooksComplete ? 'uses' : 'leaves out';
    if (undo) showUndoToast(`Your safe harbor ${outcome} your ${year - 1} books`, undo);
  }

  return (
    <Notice
      icon="help-circle-outline"
      title={`Is all your ${year - 1} income in Milepenny?`}
      message={`Your ${year - 1} books start on ${formatMonthDay(priorYear.firstEntryDate)}. If they hold the whole year, wages included, that year’s tax may lower what is required.`}
      actions={[
        { label: 'Yes, all of it', onPress: () => saveAnswer(true) },
        { label: 'No, only part', onPress: () => saveAnswer(false) },
      ]}
    />
  );
}

/** Says what the amounts rest on when that is not a whole year of books. */
export function EstimateBasisNotice({ yearEstimate }: { yearEstimate: YearEstimate }): ReactElement | null {
  const navigation = useAppNavigation();
  const { year, projection, totals } = yearEstimate;
  const lateStartText =
    totals.firstEntryDate && startsAfterMarch(totals) && !projection?.isUserProvided
      ? `Your ${year} books start on ${formatMonthDay(totals.firstEntryDate)}. Add any income from before then, or these amounts are too low.`
      : '';
  if (!projection) return lateStartText ? <Notice tone="neutral" message={lateStartText} /> : null;

  const profit = formatRoundedMoney(projection.activity.operatingProfitCents);
  const basis = projection.isUserProvided ? 'as you entered it' : 'at your pace so far';
  const hasBasis = projection.isUserProvided || totals.firstEntryDate !== null;
  return (
    <Notice
      icon="trending-up-outline"
      title={hasBasis ? 'Based on a projection' : `Planning ahead for ${year}?`}
      message={
        hasBasis
          ? `These amounts assume a ${year} profit of ${profit}, ${basis}. ${lateStartText}`.trim()
          : 'Enter the profit you expect to see your payments now.'
      }
      actions={[
        { label: 'Set expected profit', onPress: () => navigation.navigate('ExpectedProfit', { year }) },
      ]}
    />
  );
}
