import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ClientField } from '@/components/form/ClientField';
import { FormScreen } from '@/components/form/FormScreen';
import { HeadlineField } from '@/components/form/HeadlineField';
import { SwitchField } from '@/components/form/SwitchField';
import { NoteField, TextField, WholeNumberField } from '@/components/form/TextField';
import { createCategorizer } from '@/domain/capture/categorizer';
import { getYear } from '@/domain/dates';
import { formatMoney } from '@/domain/format';
import { getCategory } from '@/domain/ledger/categories';
import { createExpensePayload } from '@/domain/ledger/drafts';
import {
  expenseFormSchema,
  toExpenseFormValues,
  toExpensePayload,
  type ExpenseFormValues,
} from '@/domain/ledger/entryForms';
import { toAmountText } from '@/domain/ledger/fieldSchemas';
import { createKeywordRule } from '@/domain/ledger/keywordRules';
import { indexLatestExpenseByPayee, listRecentPayees } from '@/domain/ledger/recents';
import { parseAmount, type Cents } from '@/domain/money';
import { normalizeName } from '@/domain/text';
import { SuggestionChip } from '@/features/cloud/SuggestionChip';
import { useQuotaLabel } from '@/features/plans/useQuotaLabel';
import { ReceiptField } from '@/features/receipts/ReceiptField';
import { saveRecord } from '@/store/commands/records';
import { useAppStore, useBooks } from '@/store/hooks';

import { CategoryField } from './CategoryField';
import { EntryDateField } from './EntryDateField';
import { TaxSavingBadge, TreatmentNotice } from './ExpenseTaxEffect';
import { useEntryForm } from './useEntryForm';

interface Values extends ExpenseFormValues {
  savesRule: boolean;
}

function ExpenseFields({
  mode,
  alternativeAmountsCents = [],
}: {
  mode: 'new' | 'draft' | 'entry';
  alternativeAmountsCents?: Cents[];
}): ReactElement {
  const { values, initialValues, setFieldValue, setValues } = useFormikContext<Values>();
  const books = useBooks();
  const { categoryId, payee } = values;
  const isCorrected =
    mode !== 'new' && categoryId !== null && categoryId !== initialValues.categoryId && payee.trim() !== '';

  function fillFromPayee(chosenPayee: string): void {
    if (categoryId !== null) return;
    const latestExpense = indexLatestExpenseByPayee(books.expenses).get(normalizeName(chosenPayee));
    const payeeCategoryId = createCategorizer(books)(chosenPayee);
    setValues((current) => ({
      ...current,
      payee: chosenPayee,
      categoryId: current.categoryId ?? payeeCategoryId,
      businessUse:
        current.businessUse === '100' ? String(latestExpense?.businessUsePct ?? 100) : current.businessUse,
    }));
  }

  return (
    <>
      <HeadlineField
        name="amount"
        label="Amount"
        prefix="$"
        color={values.isRefund ? 'positive' : 'text'}
        autoFocus={!initialValues.amount}
      >
        {mode !== 'entry' && <TaxSavingBadge />}
        {alternativeAmountsCents.length > 0 && (
          <ChipGroup>
            {alternativeAmountsCents.map((amountCents) => (
              <Chip
                key={amountCents}
                label={`Use ${formatMoney(amountCents)}`}
                onPress={() => setFieldValue('amount', toAmountText(amountCents))}
              />
            ))}
          </ChipGroup>
        )}
      </HeadlineField>
      <ListCard>
        <TextField
          name="payee"
          label="Payee"
          placeholder="Who did you pay?"
          autoCapitalize="words"
          suggestions={listRecentPayees(books.expenses)}
          onSelectSuggestion={fillFromPayee}
          onBlur={() => fillFromPayee(payee)}
        />
        <EntryDateField />
      </ListCard>
      <CategoryField year={getYear(values.date)} />
      {mode === 'draft' && (
        <SuggestionChip
          description={initialValues.payee}
          amountCents={parseAmount(initialValues.amount)}
          categoryId={categoryId}
          onAccept={(suggestedId) => setFieldValue('categoryId', suggestedId)}
        />
      )}
      <TreatmentNotice />
      <ListCard>
        {isCorrected && (
          <SwitchField
            name="savesRule"
            label={`Always use ${getCategory(books.categories, categoryId).name} for ${payee.trim()}`}
          />
        )}
        <ClientField />
        <WholeNumberField name="businessUse" label="Business use" suffix="%" />
        <NoteField placeholder="What was it for?" />
        <SwitchField name="isRefund" label="This is a refund" />
      </ListCard>
      <ReceiptField />
    </>
  );
}

export function ExpenseFormScreen(): ReactElement {
  const store = useAppStore();
  const quotaLabel = useQuotaLabel('expensesConfirmed');
  const { mode, payload, draft, screenProps } = useEntryForm({
    kind: 'expense',
    createPayload: createExpensePayload,
    async toPayload({ savesRule, ...values }: Values) {
      if (savesRule && values.categoryId && values.payee.trim()) {
        await saveRecord(store, 'keywordRules', createKeywordRule(values.payee, values.categoryId));
      }
      return toExpensePayload(values);
    },
  });
  return (
    <FormScreen<Values>
      {...screenProps}
      initialValues={{ ...toExpenseFormValues(payload), savesRule: false }}
      schema={expenseFormSchema}
      footnote={mode === 'entry' ? undefined : quotaLabel}
    >
      <ExpenseFields mode={mode} alternativeAmountsCents={draft?.alternativeAmountsCents} />
    </FormScreen>
  );
}
