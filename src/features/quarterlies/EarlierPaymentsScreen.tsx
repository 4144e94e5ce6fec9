import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/TextField';
import { Footnote, Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { formatCount, formatMonthDay } from '@/domain/format';
import { putRecord } from '@/domain/ledger/changes';
import { AGENCIES } from '@/domain/tax/quarterlies/agencies';
import { JURISDICTION_LABELS, listPlansForYear } from '@/domain/tax/quarterlies/installments';
import {
  createEarlierPaymentsSchema,
  listPastInstallments,
  toEarlierPayments,
} from '@/domain/tax/quarterlies/paymentForm';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useAppStore } from '@/store/hooks';

export function EarlierPaymentsScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const commitAndClose = useCommitAndClose();
  const { year } = useRouteParams<'EarlierPayments'>();
  // Read once, so that the fields still match the form's values after midnight or a sync.
  const [{ books, today }] = useState(store.getState);
  const plans = listPlansForYear(books, year, today);
  const installments = plans.flatMap((plan) => listPastInstallments(plan, today));

  async function savePayments(amountsByFieldName: Record<string, string>): Promise<void> {
    const payments = toEarlierPayments(installments, amountsByFieldName, store.services.createId);
    if (payments.length === 0) return navigation.goBack();
    const changes = payments.map((payment) => putRecord('payments', payment));
    return commitAndClose(changes, `${formatCount(payments.length, 'payment')} saved`);
  }

  return (
    <FormScreen
      title="Earlier payments"
      initialValues={Object.fromEntries(installments.map(({ fieldName }) => [fieldName, '']))}
      schema={createEarlierPaymentsSchema(installments)}
      submitLabel="Save payments"
      onSubmit={savePayments}
      hasDisclaimer
    >
      <Text color="textSecondary">
        Enter the estimated tax you paid for {year}. Add any {year - 1} refund that you applied to Q1, and
        leave out tax withheld from wages.
      </Text>
      {plans.map((plan) => (
        <Section key={plan.jurisdiction} title={`Paid to ${AGENCIES[plan.jurisdiction].name}`}>
          <ListCard>
            {listPastInstallments(plan, today).map(({ fieldName, jurisdiction, quarter, dueDate }) => (
              <MoneyField
                key={fieldName}
                name={fieldName}
                label={`Q${quarter} · ${formatMonthDay(dueDate)}`}
                aria-label={`${JURISDICTION_LABELS[jurisdiction]} Q${quarter}`}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <Footnote>
        Each is saved as paid on its due date. If you paid later, change its date under Your payments.
      </Footnote>
    </FormScreen>
  );
}
