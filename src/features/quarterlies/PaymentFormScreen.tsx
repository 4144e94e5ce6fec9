import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { HeadlineField } from '@/components/form/HeadlineField';
import { SelectField } from '@/components/form/SelectField';
import { Footnote } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { formatDate, formatShortMoney } from '@/domain/format';
import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { toAmountText } from '@/domain/ledger/fieldSchemas';
import type { EstimatedPayment } from '@/domain/ledger/records';
import { AGENCIES } from '@/domain/tax/quarterlies/agencies';
import { getInstallment, listPlansForYear, QUARTERS } from '@/domain/tax/quarterlies/installments';
import {
  paymentFormSchema,
  toPayment,
  toPaymentFormValues,
  type PaymentFormValues,
} from '@/domain/tax/quarterlies/paymentForm';
import { getNearestRates, TAX_YEARS } from '@/domain/tax/rates';
import { useRouteParams } from '@/navigation/hooks';
import { useAppStore, useBooks, useProfile, useToday } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

const JURISDICTION_OPTIONS = [
  { value: 'federal', label: 'IRS' },
  { value: 'california', label: 'California' },
] as const;

const YEAR_OPTIONS = [...TAX_YEARS].reverse().map((year) => ({ value: year, label: String(year) }));

/** Offers what is still to pay through the chosen quarter. */
function AmountChips(): ReactElement | null {
  const { values, setFieldValue } = useFormikContext<PaymentFormValues>();
  const plans = listPlansForYear(useBooks(), values.taxYear, useToday());
  const plan = plans.find(({ jurisdiction }) => jurisdiction === values.jurisdiction);
  if (!plan) return null;

  const { outstandingCents, outstandingRequiredCents } = getInstallment(plan, values.quarter);
  const suggestions = [
    { prefix: 'Use', amountCents: outstandingCents },
    {
      prefix: 'Minimum',
      amountCents: outstandingRequiredCents < outstandingCents ? outstandingRequiredCents : 0,
    },
  ];
  return (
    <View style={styles.chips}>
      {suggestions
        .filter(({ amountCents }) => amountCents > 0)
        .map(({ prefix, amountCents }) => (
          <Chip
            key={prefix}
            label={`${prefix} ${formatShortMoney(amountCents)}`}
            onPress={() => setFieldValue('amount', toAmountText(amountCents))}
          />
        ))}
    </View>
  );
}

function PaymentFields({ isNew }: { isNew: boolean }): ReactElement {
  const { values, setFieldValue } = useFormikContext<PaymentFormValues>();
  const { taxYear, jurisdiction } = values;
  const { isCaliforniaResident } = useProfile(taxYear);
  const dueDates = getNearestRates(taxYear)[jurisdiction].dueDates.value;
  const quarterOptions = QUARTERS.map((quarter, index) => ({
    value: quarter,
    label: `Q${quarter} · due ${formatDate(dueDates[index]!)}`,
  }));
  return (
    <>
      {(isCaliforniaResident || jurisdiction === 'california') && (
        <SegmentedControl
          options={JURISDICTION_OPTIONS}
          value={jurisdiction}
          onChange={(value) => setFieldValue('jurisdiction', value)}
        />
      )}
      <HeadlineField name="amount" label="Amount" prefix="$" autoFocus={isNew}>
        {isNew && <AmountChips />}
      </HeadlineField>
      <ListCard>
        <SelectField name="taxYear" label="Tax year" options={YEAR_OPTIONS} />
        <SelectField name="quarter" label="Quarter" options={quarterOptions} />
        <DateField name="date" label="Date paid" />
      </ListCard>
      <Footnote>
        This records a payment you made or scheduled. It doesn’t send money. Leave out tax withheld from
        wages.
      </Footnote>
    </>
  );
}

export function PaymentFormScreen(): ReactElement {
  const store = useAppStore();
  const params = useRouteParams<'PaymentForm'>();
  const commitAndClose = useCommitAndClose();
  const today = useToday();
  const isNew = 'period' in params;
  const [payment] = useState<EstimatedPayment>(() =>
    isNew ? { ...params.period, id: store.services.createId(), date: today, amountCents: 0 } : params.payment,
  );

  function savePayment(values: PaymentFormValues): Promise<void> {
    const savedPayment = toPayment(values);
    const { amountCents, jurisdiction, quarter, taxYear } = savedPayment;
    return commitAndClose(
      [putRecord('payments', savedPayment)],
      `${formatShortMoney(amountCents)} to ${AGENCIES[jurisdiction].name} saved for Q${quarter} ${taxYear}`,
    );
  }

  const deleteAction = {
    label: 'Delete payment',
    onDelete: () => commitAndClose([deleteRecord('payments', payment.id)], 'Payment deleted'),
  };
  return (
    <FormScreen
      title={isNew ? 'New payment' : 'Edit payment'}
      initialValues={toPaymentFormValues(payment)}
      schema={paymentFormSchema}
      submitLabel="Save payment"
      onSubmit={savePayment}
      deleteAction={isNew ? undefined : deleteAction}
      hasDisclaimer
    >
      <PaymentFields isNew={isNew} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  chips: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
