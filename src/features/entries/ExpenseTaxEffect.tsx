import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { getYear } from '@/domain/dates';
import { formatRoundedMoney } from '@/domain/format';
import { getCategory } from '@/domain/ledger/categories';
import { computeExpenseDeduction, getTreatment, type Treatment } from '@/domain/ledger/deductions';
import { toExpensePayload, type ExpenseFormValues } from '@/domain/ledger/entryForms';
import { computeTaxSaving } from '@/domain/tax/businessTax';
import { useCollection, useProfile, useYearEstimate } from '@/store/hooks';

const MIN_SHOWN_SAVING_CENTS = 50;

export function TaxSavingBadge(): ReactElement | null {
  const { amountCents, businessUsePct, categoryId, date } = toExpensePayload(
    useFormikContext<ExpenseFormValues>().values,
  );
  const userCategories = useCollection('categories');
  const yearEstimate = useYearEstimate(getYear(date));
  if (!yearEstimate || !amountCents || !categoryId || !(businessUsePct <= 100)) return null;

  const deduction = computeExpenseDeduction(
    { amountCents, businessUsePct },
    getCategory(userCategories, categoryId),
    yearEstimate.profile,
  );
  const savingCents = computeTaxSaving(yearEstimate.fullYear, deduction);
  if (savingCents < MIN_SHOWN_SAVING_CENTS) return null;
  return (
    <Badge
      tone="positive"
      icon="trending-down"
      label={`Lowers your tax by about ${formatRoundedMoney(savingCents)}`}
    />
  );
}

/** Says why the chosen category is not deducted in full. */
export function TreatmentNotice(): ReactElement | null {
  const { categoryId, date } = useFormikContext<ExpenseFormValues>().values;
  const userCategories = useCollection('categories');
  const profile = useProfile(getYear(date));
  const messages: Partial<Record<Treatment, string>> = {
    meals: 'Half of a business meal is deductible. Enter the whole bill.',
    entertainment: 'Entertainment has no federal deduction. California allows half.',
    coveredByMileage:
      'Recorded, but not deducted: the standard mileage rate on your trips already covers this.',
    actualVehicleCost: `Deducted at your vehicle’s ${profile.vehicleBusinessUsePct}% business share, unless you lower Business use below.`,
    llcAnnualTax: 'Deducted federally. California adds it back.',
  };
  const message = categoryId && messages[getTreatment(getCategory(userCategories, categoryId), profile)];
  return message ? <Notice message={message} /> : null;
}
