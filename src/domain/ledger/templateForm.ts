// The template form holds the fields of all three kinds, so that switching the kind loses nothing typed.
import * as yup from 'yup';

import { getYear, type IsoDate } from '../dates';
import { createExpensePayload, createIncomePayload, createTripPayload } from './drafts';
import {
  expenseFormSchema,
  incomeFormSchema,
  toExpenseFormValues,
  toExpensePayload,
  toIncomeFormValues,
  toIncomePayload,
  toTripFormValues,
  toTripPayload,
  tripFormSchema,
  type ExpenseFormValues,
  type IncomeFormValues,
  type TripFormValues,
} from './entryForms';
import { createNameSchema, createTextSchema } from './fieldSchemas';
import type { EntryKind, EntryProposal, Template } from './records';
import { copyProposal, getUpcomingDate } from './templates';
import { resolveAnchorDate } from './templateSchedule';

export type TemplateFormValues = Omit<Template, 'payload'> &
  ExpenseFormValues &
  IncomeFormValues &
  TripFormValues;

const ENTRY_SCHEMAS: Record<EntryKind, yup.AnyObjectSchema> = {
  expense: expenseFormSchema,
  income: incomeFormSchema,
  // The mileage rate is checked for each draft's own date, when it is confirmed.
  trip: tripFormSchema.omit(['date']),
};

/** The earliest next date keeps a mistyped year from creating hundreds of drafts. */
export function createTemplateFormSchema(today: IsoDate): yup.AnyObjectSchema {
  const earliestYear = getYear(today) - 1;
  return yup
    .object({
      name: createNameSchema('Name'),
      nextDate: createTextSchema((date) =>
        getYear(date) < earliestYear ? `Next date can’t be before January 1, ${earliestYear}.` : null,
      ),
    })
    .when('.kind', ([kind], schema) => schema.concat(ENTRY_SCHEMAS[kind as EntryKind]));
}

function toEntryFormValues(proposal: EntryProposal): ExpenseFormValues | IncomeFormValues | TripFormValues {
  if (proposal.kind === 'expense') return toExpenseFormValues(proposal.payload);
  return proposal.kind === 'income'
    ? toIncomeFormValues(proposal.payload)
    : toTripFormValues(proposal.payload);
}

export function toTemplateFormValues(template: Template, today: IsoDate): TemplateFormValues {
  const { payload, ...fields } = template;
  return {
    ...toExpenseFormValues(createExpensePayload(today)),
    ...toIncomeFormValues(createIncomePayload(today)),
    ...toTripFormValues(createTripPayload(today)),
    ...toEntryFormValues(copyProposal(template, payload.date)),
    ...fields,
    nextDate: getUpcomingDate(template, today),
  };
}

function toProposal(values: TemplateFormValues, date: IsoDate): EntryProposal {
  const { amount, isRefund, clientId, note, payee, categoryId, businessUse, payerName } = values;
  const sharedValues = { date, amount, isRefund, clientId, note, importHash: null };
  switch (values.kind) {
    case 'expense':
      return {
        kind: 'expense',
        payload: toExpensePayload({ ...sharedValues, payee, categoryId, businessUse, receiptId: null }),
      };
    case 'income':
      return {
        kind: 'income',
        payload: toIncomePayload({ ...sharedValues, payerName, tips: '', form1099Status: null }),
      };
    case 'trip':
      return { kind: 'trip', payload: toTripPayload({ ...values, date }) };
  }
}

export function toTemplate(values: TemplateFormValues): Template {
  const { id, name, frequency, nextDate, isActive } = values;
  const anchorDate = resolveAnchorDate(values, nextDate);
  return {
    ...toProposal(values, anchorDate),
    id,
    name: name.trim(),
    frequency,
    anchorDate,
    nextDate,
    isActive,
  };
}
