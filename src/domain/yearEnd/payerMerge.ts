import type { Books } from '../ledger/books';
import { deleteRecord, putRecord, type Change } from '../ledger/changes';
import { getForm1099, setForm1099 } from '../ledger/payers';
import type { Draft, Form1099Status, Payer, Template } from '../ledger/records';
import { normalizeName } from '../text';

const STATUS_RANKS: Record<Form1099Status, number> = { notExpected: 0, expected: 1, received: 2 };

/** For each year, the form with the more advanced status wins. A tie goes to `target`. */
function mergeForms(source: Payer, target: Payer): Payer {
  return Object.keys(source.forms)
    .map(Number)
    .reduce((merged, year) => {
      const [sourceForm, targetForm] = [getForm1099(source, year), getForm1099(target, year)];
      const isSourceAhead = STATUS_RANKS[sourceForm.status] > STATUS_RANKS[targetForm.status];
      const [primary, secondary] = isSourceAhead ? [sourceForm, targetForm] : [targetForm, sourceForm];
      return setForm1099(merged, year, {
        status: primary.status,
        amountCents: primary.amountCents ?? secondary.amountCents,
      });
    }, target);
}

/** Pending drafts and templates name their payer, and would create the source again when confirmed. */
function planProposalRenames(books: Books, source: Payer, target: Payer): Change[] {
  return (['drafts', 'templates'] as const).flatMap((collection) =>
    [...books[collection].values()].flatMap((record) => {
      if (record.kind !== 'income' || ('status' in record && record.status !== 'pending')) return [];
      if (normalizeName(record.payload.payerName) !== normalizeName(source.name)) return [];
      const renamed: Draft | Template = { ...record, payload: { ...record.payload, payerName: target.name } };
      return putRecord(collection, renamed);
    }),
  );
}

/** Moves every year's income and forms from `sourceId` to `targetId`, then deletes `sourceId`. */
export function planPayerMerge(books: Books, sourceId: string, targetId: string): Change[] {
  const target = books.payers.get(targetId);
  if (!target || sourceId === targetId)
    throw new Error(`targetId "${targetId}" must name an existing payer other than sourceId "${sourceId}"`);

  const incomeChanges = [...books.income.values()]
    .filter((payment) => payment.payerId === sourceId)
    .map((payment) => putRecord('income', { ...payment, payerId: targetId }));
  const source = books.payers.get(sourceId);
  if (!source) return incomeChanges;
  // The store writes a collection's changes together, so the payers come last: no income is ever orphaned.
  return [
    ...incomeChanges,
    ...planProposalRenames(books, source, target),
    putRecord('payers', mergeForms(source, target)),
    deleteRecord('payers', sourceId),
  ];
}
