import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ClientField } from '@/components/form/ClientField';
import { HeadlineField } from '@/components/form/HeadlineField';
import { SwitchField } from '@/components/form/SwitchField';
import { NoteField, TextField, WholeNumberField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { createCategorizer } from '@/domain/capture/categorizer';
import { getYear } from '@/domain/dates';
import { listRecentPayees, listRecentPlaces, listRecentPurposes } from '@/domain/ledger/recents';
import type { EntryKind } from '@/domain/ledger/records';
import type { TemplateFormValues } from '@/domain/ledger/templateForm';
import { sortByName } from '@/domain/text';
import { CategoryField } from '@/features/entries/CategoryField';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';
import { useBooks, useCollection } from '@/store/hooks';

import { ScheduleFields, type TemplateFormMode } from './ScheduleFields';

const KIND_OPTIONS = Object.entries(ENTRY_KINDS).map(([value, { label }]) => ({
  value: value as EntryKind,
  label,
}));

function ExpenseFields(): ReactElement {
  const { values, setValues } = useFormikContext<TemplateFormValues>();
  const books = useBooks();

  function fillCategory(payee: string): void {
    const categoryId = createCategorizer(books)(payee);
    setValues((current) => ({ ...current, payee, categoryId: current.categoryId ?? categoryId }));
  }

  return (
    <>
      <HeadlineField name="amount" label="Amount" prefix="$" color={values.isRefund ? 'positive' : 'text'} />
      <ListCard>
        <TextField
          name="payee"
          label="Payee"
          placeholder="Who do you pay?"
          autoCapitalize="words"
          suggestions={listRecentPayees(books.expenses)}
          onSelectSuggestion={fillCategory}
          onBlur={() => fillCategory(values.payee)}
        />
      </ListCard>
      <CategoryField year={getYear(values.nextDate)} />
    </>
  );
}

function IncomeFields(): ReactElement {
  const { values } = useFormikContext<TemplateFormValues>();
  const payers = sortByName(useCollection('payers').values());
  return (
    <>
      <HeadlineField name="amount" label="Amount" prefix="$" color={values.isRefund ? 'text' : 'positive'} />
      <ListCard>
        <TextField
          name="payerName"
          label="Payer"
          placeholder="Who pays you?"
          autoCapitalize="words"
          suggestions={payers.map((payer) => payer.name)}
        />
      </ListCard>
    </>
  );
}

function TripFields(): ReactElement {
  const { values, setFieldValue } = useFormikContext<TemplateFormValues>();
  const trips = useCollection('trips');
  const locationProps = { autoCapitalize: 'words', suggestions: listRecentPlaces(trips) } as const;
  const isRoundTrip = values.mode === 'roundTrip';
  return (
    <>
      <HeadlineField name="distance" label="Miles" suffix={isRoundTrip ? 'mi each way' : 'mi'} />
      <ListCard>
        <TextField name="fromLabel" label="From" placeholder="Start" {...locationProps} />
        <TextField name="toLabel" label="To" placeholder="Destination" {...locationProps} />
        <TextField
          name="purpose"
          label="Purpose"
          placeholder="Why do you drive?"
          suggestions={listRecentPurposes(trips)}
        />
        <SwitchRow
          title="Round trip"
          isOn={isRoundTrip}
          onChange={(isOn) => setFieldValue('mode', isOn ? 'roundTrip' : 'oneWay')}
        />
      </ListCard>
    </>
  );
}

export function TemplateFields({ mode }: { mode: TemplateFormMode }): ReactElement {
  const { values, initialValues, setFieldValue } = useFormikContext<TemplateFormValues>();
  const { kind } = values;
  return (
    <>
      {mode === 'new' && (
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => setFieldValue('kind', value)}
        />
      )}
      {kind === 'expense' && <ExpenseFields />}
      {kind === 'income' && <IncomeFields />}
      {kind === 'trip' && <TripFields />}
      <ScheduleFields mode={mode} />
      <ListCard>
        <TextField name="name" label="Name" placeholder="Optional" />
        <ClientField />
        {kind === 'expense' && <WholeNumberField name="businessUse" label="Business use" suffix="%" />}
        {kind !== 'trip' && <NoteField placeholder="What is it for?" />}
        {initialValues.isRefund && <SwitchField name="isRefund" label="This is a refund" />}
      </ListCard>
    </>
  );
}
