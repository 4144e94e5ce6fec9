import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ClientField } from '@/components/form/ClientField';
import { FormScreen } from '@/components/form/FormScreen';
import { HeadlineField } from '@/components/form/HeadlineField';
import { SwitchField } from '@/components/form/SwitchField';
import { MoneyField, NoteField, TextField } from '@/components/form/TextField';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useWriteAction } from '@/components/useWriteAction';
import { getYear } from '@/domain/dates';
import { formatRoundedMoney } from '@/domain/format';
import { createIncomePayload } from '@/domain/ledger/drafts';
import {
  incomeFormSchema,
  toIncomeFormValues,
  toIncomePayload,
  type IncomeFormValues,
} from '@/domain/ledger/entryForms';
import { MAX_NAME_LENGTH } from '@/domain/ledger/limits';
import { getForm1099, getPayerName } from '@/domain/ledger/payers';
import { listLatestIncomePerPayer } from '@/domain/ledger/recents';
import type { Form1099Status } from '@/domain/ledger/records';
import { applyPercent } from '@/domain/money';
import { computeSetAsidePercent } from '@/domain/tax/businessTax';
import { findByName } from '@/domain/text';
import { ensureClient } from '@/store/commands/records';
import { useAppStore, useBooks, useYearEstimate } from '@/store/hooks';

import { EntryDateField } from './EntryDateField';
import { useEntryForm } from './useEntryForm';

const FORM_1099_OPTIONS: { value: Form1099Status; label: string }[] = [
  { value: 'notExpected', label: 'Not sure' },
  { value: 'expected', label: 'Expected' },
  { value: 'received', label: 'Received' },
];

function SetAsideBadge(): ReactElement | null {
  const { amountCents, date } = toIncomePayload(useFormikContext<IncomeFormValues>().values);
  const yearEstimate = useYearEstimate(getYear(date));
  const percent = yearEstimate && computeSetAsidePercent(yearEstimate.fullYear);
  if (!percent || !amountCents || amountCents < 0) return null;
  return (
    <Badge
      tone="accent"
      icon="shield-checkmark-outline"
      label={`Set aside about ${formatRoundedMoney(applyPercent(amountCents, percent))} for tax`}
    />
  );
}

function IncomeFields(): ReactElement {
  const { values, initialValues, setFieldValue } = useFormikContext<IncomeFormValues>();
  const store = useAppStore();
  const books = useBooks();
  const runWrite = useWriteAction();
  const year = getYear(values.date);
  const payerName = values.payerName.trim();
  const latestPayments = listLatestIncomePerPayer(books.income);
  const storedForm = getForm1099(findByName(books.payers.values(), payerName), year);
  const canBecomeClient = values.clientId === null && payerName !== '' && payerName.length <= MAX_NAME_LENGTH;

  function fillFromPayer(name: string): void {
    const payerId = findByName(books.payers.values(), name)?.id;
    const clientId = latestPayments.find((payment) => payment.payerId === payerId)?.clientId;
    if (clientId && values.clientId === null) setFieldValue('clientId', clientId, false);
  }

  async function makePayerClient(): Promise<void> {
    const client = await runWrite(() => ensureClient(store, payerName));
    if (client) setFieldValue('clientId', client.id);
  }

  return (
    <>
      <HeadlineField
        name="amount"
        label="Amount"
        prefix="$"
        color={values.isRefund ? 'text' : 'positive'}
        autoFocus={!initialValues.amount}
      >
        <SetAsideBadge />
      </HeadlineField>
      <ListCard>
        <TextField
          name="payerName"
          label="Payer"
          placeholder="Who paid you?"
          autoCapitalize="words"
          suggestions={latestPayments.map((payment) => getPayerName(books.payers, payment.payerId))}
          onSelectSuggestion={fillFromPayer}
        />
        <EntryDateField />
        <ClientField />
      </ListCard>
      {canBecomeClient && (
        <ChipGroup>
          <Chip
            label={`Use ${payerName} as the client`}
            icon="person-add-outline"
            isLink
            onPress={makePayerClient}
          />
        </ChipGroup>
      )}
      <ListCard>
        {!values.isRefund && <MoneyField name="tips" label="Tips included" />}
        <NoteField placeholder="What was it for?" />
        <SwitchField name="isRefund" label="I paid this back" hint="A refund to a payer lowers your income" />
      </ListCard>
      <Section title={`Form 1099 from this payer for ${year}`}>
        <SegmentedControl
          options={FORM_1099_OPTIONS}
          value={values.form1099Status ?? storedForm.status}
          onChange={(status) => setFieldValue('form1099Status', status)}
        />
      </Section>
    </>
  );
}

export function IncomeFormScreen(): ReactElement {
  const { payload, screenProps } = useEntryForm({
    kind: 'income',
    createPayload: createIncomePayload,
    toPayload: toIncomePayload,
  });
  return (
    <FormScreen {...screenProps} initialValues={toIncomeFormValues(payload)} schema={incomeFormSchema}>
      <IncomeFields />
    </FormScreen>
  );
}
