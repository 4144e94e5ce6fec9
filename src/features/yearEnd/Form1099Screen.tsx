import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { RadioField } from '@/components/form/RadioField';
import { MoneyField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import type { Option } from '@/components/OptionSheet';
import { useShowUndoToast } from '@/components/useWriteAction';
import { formatMoney } from '@/domain/format';
import { toAmountText } from '@/domain/ledger/fieldSchemas';
import { getForm1099 } from '@/domain/ledger/payers';
import type { Form1099Status } from '@/domain/ledger/records';
import { parseAmount, type Cents } from '@/domain/money';
import { form1099Schema, getPayerTotal, type Form1099Values } from '@/domain/yearEnd/form1099s';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useBooks } from '@/store/hooks';

import { DifferenceNotice } from './FormDifference';
import { useSaveForm1099 } from './useSaveForm1099';

const STATUS_OPTIONS: Option<Form1099Status>[] = [
  { value: 'received', label: 'Received' },
  { value: 'expected', label: 'Expected', description: 'Listed as missing until it arrives' },
  { value: 'notExpected', label: 'Not sure', description: 'Listed by how much they paid' },
];

function AmountFields({ incomeCents }: { incomeCents: Cents }): ReactElement | null {
  const { values, errors } = useFormikContext<Form1099Values>();
  const amountCents = errors.amount ? null : parseAmount(values.amount);
  if (values.status !== 'received') return null;
  return (
    <>
      <ListCard>
        <MoneyField
          name="amount"
          label="Amount on the form"
          placeholder="Optional"
          hint="Box 1 of a 1099-NEC"
        />
      </ListCard>
      {amountCents !== null && <DifferenceNotice differenceCents={amountCents - incomeCents} />}
    </>
  );
}

export function Form1099Screen(): ReactElement {
  const navigation = useAppNavigation();
  const showUndoToast = useShowUndoToast();
  const { payerId, year } = useRouteParams<'Form1099'>();
  const saveForm = useSaveForm1099(year);
  const books = useBooks();
  const [{ payer, incomeCents }] = useState(() => getPayerTotal(books, payerId, year));
  const form = getForm1099(payer, year);

  async function submitForm({ status, amount }: Form1099Values): Promise<void> {
    const undo = await saveForm(payer, {
      status,
      amountCents: status === 'received' ? parseAmount(amount) : null,
    });
    navigation.goBack();
    showUndoToast('Form 1099 saved', undo);
  }

  return (
    <FormScreen<Form1099Values>
      title={`${year} Form 1099`}
      initialValues={{ status: form.status, amount: toAmountText(form.amountCents) }}
      schema={form1099Schema}
      submitLabel="Save form"
      onSubmit={submitForm}
    >
      <ListCard>
        <ListRow title={payer.name} value={formatMoney(incomeCents)} valueCaption="In your books" />
      </ListCard>
      <RadioField name="status" options={STATUS_OPTIONS} />
      <AmountFields incomeCents={incomeCents} />
    </FormScreen>
  );
}
