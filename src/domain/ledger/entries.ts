import { getYear, type Timestamp } from '../dates';
import { computeDigest, stringifyCanonically } from '../hash';
import { ENTRY_COLLECTIONS, type Books } from './books';
import { putRecord, type Change } from './changes';
import { listMissingFields } from './drafts';
import { getPayerName, resolvePayer } from './payers';
import type { EntryKind, EntryProposal, EntrySource, Expense, Income, Payer, Trip } from './records';

/** An entry with its kind, for code that handles all three. */
export type Entry =
  { kind: 'expense'; record: Expense } | { kind: 'income'; record: Income } | { kind: 'trip'; record: Trip };

export interface EntryIdentity {
  id: string;
  source: EntrySource;
  confirmedAt: Timestamp;
}

export function findEntry(books: Books, kind: EntryKind, id: string): Entry | undefined {
  const record = books[ENTRY_COLLECTIONS[kind]].get(id);
  return record && ({ kind, record } as Entry);
}

/** Returns the editable fields of `entry`. */
export function toProposal(payers: Books['payers'], entry: Entry): EntryProposal {
  const { id, source, confirmedAt, ...fields } = entry.record;
  if (!('payerId' in fields)) return { kind: entry.kind, payload: fields } as EntryProposal;
  const { payerId, ...incomeFields } = fields;
  return {
    kind: 'income',
    payload: { ...incomeFields, payerName: getPayerName(payers, payerId), form1099Status: null },
  };
}

/**
 * Plans the writes that store `proposal` as an entry: its payer when that is new or changed, then the entry.
 * A changed payer is also set in `payers`, so a batch creates it once.
 */
export function planEntryWrite(
  payers: Map<string, Payer>,
  proposal: EntryProposal,
  { id, source, confirmedAt }: EntryIdentity,
): Change[] {
  const identity = { id, source, confirmedAt };
  const missingFields = listMissingFields(proposal);
  if (missingFields.length > 0)
    throw new Error(`Entry ${identity.id} is incomplete: ${missingFields.join(', ')}`);

  const changeId = computeDigest(identity.id + stringifyCanonically(proposal.payload));
  if (proposal.kind !== 'income') {
    const record = { ...proposal.payload, ...identity } as Expense | Trip;
    return [putRecord(ENTRY_COLLECTIONS[proposal.kind], record, changeId)];
  }

  const { payerName, form1099Status, ...fields } = proposal.payload;
  const payer = resolvePayer(payers, payerName, getYear(fields.date), form1099Status);
  const incomeChange = putRecord('income', { ...fields, ...identity, payerId: payer.id } as Income, changeId);
  if (payers.get(payer.id) === payer) return [incomeChange];
  payers.set(payer.id, payer);
  return [putRecord('payers', payer, computeDigest(stringifyCanonically(payer))), incomeChange];
}
