import * as fc from 'fast-check';

import { isValidRemoteVersion, isValidVersion } from './validation';
import { buildExpense, buildExpenseDraft, buildTrip } from '../../../dev/sampleBooks/builders';
import { SCENARIOS } from '../../../dev/sampleBooks/scenarios';
import { COLLECTION_NAMES } from '../ledger/books';
import { createProfile } from '../ledger/profile';

const buildVersion = (data) => ({ data, deleted: false, updatedAt: 1, changeIds: ['a'] });
const isValid = (collection, record) => isValidVersion(collection, record.id, buildVersion(record));
const buildConflict = (collection, record) => ({
  ...buildExpenseDraft(),
  kind: 'conflict',
  payload: { collection, record },
});

test.each(['photographer', 'driver', 'extreme'])('every record of the %s sample is valid', (name) => {
  const invalidRecords = Object.entries(SCENARIOS[name]().records).flatMap(([collection, records]) =>
    records.filter((record) => !isValid(collection, record)),
  );

  expect(invalidRecords).toEqual([]);
});

test.each([
  ['a leap day', 'expenses', buildExpense({ date: '2028-02-29' })],
  ['a field from a later release', 'expenses', { ...buildExpense(), currency: 'USD' }],
  ['a draft with no amount', 'drafts', buildExpenseDraft({ amountCents: null })],
  ['a conflict between two drafts', 'drafts', buildConflict('drafts', buildExpenseDraft())],
])('%s is valid', (_name, collection, record) => {
  expect(isValid(collection, record)).toBe(true);
});

test.each([
  ['February 30', 'expenses', buildExpense({ date: '2026-02-30' })],
  ['a fraction of a cent', 'expenses', buildExpense({ amountCents: 1.5 })],
  ['an entry with no amount', 'expenses', buildExpense({ amountCents: null })],
  ['250% business use', 'expenses', buildExpense({ businessUsePct: 250 })],
  ['miles as text', 'trips', buildTrip({ miles: '10' })],
  ['a negative count', 'counters', { id: '2027-01', expensesConfirmed: -1, voiceCaptures: 0 }],
  ['a profile whose id is not a year', 'profile', { ...createProfile(2026), id: 'latest' }],
  ['incomplete vehicle details', 'profile', createProfile(2026, { vehicleUse: { otherMiles: 1 } })],
  ['an id with a slash', 'expenses', buildExpense({ id: 'a/b' })],
  ['the id __proto__', 'expenses', buildExpense({ id: '__proto__' })],
  ['an empty id', 'expenses', buildExpense({ id: '' })],
  [
    'alternative amounts that are not a list',
    'drafts',
    { ...buildExpenseDraft(), alternativeAmountsCents: 5 },
  ],
  ['a conflict that holds a malformed record', 'drafts', buildConflict('expenses', { id: 'x' })],
  [
    'a conflict inside a conflict',
    'drafts',
    buildConflict('drafts', buildConflict('expenses', buildExpense())),
  ],
])('%s is invalid', (_name, collection, record) => {
  expect(isValid(collection, record)).toBe(false);
});

test('a record stored under another id is invalid', () => {
  expect(isValidVersion('expenses', 'other', buildVersion(buildExpense({ id: 'x' })))).toBe(false);
});

test('a tombstone needs no record but does need a usable id', () => {
  const tombstone = { ...buildVersion({}), deleted: true };

  expect(['x', '__proto__'].map((id) => isValidVersion('expenses', id, tombstone))).toEqual([true, false]);
});

test('a remote version needs an integer sequence', () => {
  const version = buildVersion(buildExpense({ id: 'x' }));

  expect(
    [1, 1.5, undefined].map((sequence) => isValidRemoteVersion('expenses', 'x', { ...version, sequence })),
  ).toEqual([true, false, false]);
});

test('arbitrary JSON is refused without an exception', () => {
  fc.assert(
    fc.property(fc.constantFrom(...COLLECTION_NAMES), fc.jsonValue(), (collection, value) => {
      expect(isValidVersion(collection, 'x', value)).toBe(false);
      expect(isValidVersion(collection, 'x', buildVersion(value))).toBe(false);
    }),
  );
});
