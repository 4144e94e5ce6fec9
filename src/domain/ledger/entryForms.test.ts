import * as fc from 'fast-check';

import { createExpensePayload, createIncomePayload, createTripPayload } from './drafts';
import {
  expenseFormSchema,
  incomeFormSchema,
  toExpenseFormValues,
  toExpensePayload,
  toIncomeFormValues,
  toTripFormValues,
  toTripPayload,
  tripFormSchema,
} from './entryForms';

const DATE = '2026-03-02';
const EXPENSE_VALUES = toExpenseFormValues(
  createExpensePayload(DATE, { amountCents: 100, categoryId: 'supplies' }),
);
const INCOME_VALUES = toIncomeFormValues(
  createIncomePayload(DATE, { amountCents: 10_000, payerName: 'Acme' }),
);
const TRIP_VALUES = toTripFormValues(createTripPayload(DATE, { miles: 10 }));

test.each([
  [{ amount: '' }, 'Amount must be more than $0.'],
  [{ amount: '0.00' }, 'Amount must be more than $0.'],
  [{ amount: '-5' }, 'Amount can’t be negative.'],
  [{ amount: '12,34' }, 'Amount must be dollars and cents, like 1,200 or 45.50.'],
  [{ amount: '100000000' }, 'Amount can be at most $99,999,999.99.'],
  [{ businessUse: '101' }, 'Business use must be a whole number from 0 to 100.'],
  [{ categoryId: null }, 'Choose a category.'],
])('an expense with %j is refused with %j', (values, expectedMessage) => {
  expect(() => expenseFormSchema.validateSync({ ...EXPENSE_VALUES, ...values })).toThrow(expectedMessage);
});

test.each([
  ['payee', 201, 'Payee can be at most 200 characters.'],
  ['note', 2001, 'Note can be at most 2,000 characters.'],
])('a %s of %i characters is refused', (field, length, expectedMessage) => {
  expect(() => expenseFormSchema.validateSync({ ...EXPENSE_VALUES, [field]: 'x'.repeat(length) })).toThrow(
    expectedMessage,
  );
});

test.each([
  [{ tips: '100.01' }, 'Tips can’t be more than the amount.'],
  [{ payerName: '  ' }, 'Enter who paid you.'],
])('income with %j is refused with %j', (values, expectedMessage) => {
  expect(() => incomeFormSchema.validateSync({ ...INCOME_VALUES, ...values })).toThrow(expectedMessage);
});

test.each([
  [{ distance: '0.04' }, 'Miles must be a number of at least 0.1, like 18.4.'],
  [{ distance: '1000.1', mode: 'roundTrip' }, 'One trip can be at most 2,000 miles.'],
  [
    { mode: 'odometer', odometerStart: '500', odometerEnd: '499' },
    'End reading must be a number above the start reading.',
  ],
])('a trip with %j is refused with %j', (values, expectedMessage) => {
  expect(() => tripFormSchema.validateSync({ ...TRIP_VALUES, ...values })).toThrow(expectedMessage);
});

test.each([
  [{ distance: '1.45' }, 1.5],
  [{ distance: '9.2', mode: 'roundTrip' }, 18.4],
  [{ mode: 'odometer', odometerStart: '48,210.3', odometerEnd: '48274.5' }, 64.2],
])('a trip with %j is %d miles', (values, expectedMiles) => {
  expect(toTripPayload({ ...TRIP_VALUES, ...values }).miles).toBe(expectedMiles);
});

test('opening and saving an expense changes nothing', () => {
  fc.assert(
    fc.property(
      fc.integer().filter(Boolean),
      fc.integer({ min: 0, max: 100 }),
      (amountCents, businessUsePct) => {
        const payload = createExpensePayload(DATE, { amountCents, businessUsePct });
        expect(toExpensePayload(toExpenseFormValues(payload))).toEqual(payload);
      },
    ),
  );
});

test('opening and saving a trip changes nothing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), fc.boolean(), (tenths, isRoundTrip) => {
      const payload = createTripPayload(DATE, { miles: tenths / 10, isRoundTrip });
      expect(toTripPayload(toTripFormValues(payload))).toEqual(payload);
    }),
  );
});
