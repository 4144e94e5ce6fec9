// Random schedules of edits and failures on three phones, and the properties that must hold afterwards.
import * as fc from 'fast-check';

import { COLLECTION_NAMES } from '@/domain/ledger/books';
import { putRecord } from '@/domain/ledger/changes';
import { createExpensePayload, listPendingDrafts } from '@/domain/ledger/drafts';
import { toProposal } from '@/domain/ledger/entries';
import { confirmDraft, confirmDrafts, discardDrafts, updateEntry } from '@/store/commands/drafts';
import { removeRecord } from '@/store/commands/records';

import { buildExpenseDraft } from '../../dev/sampleBooks/builders';

export const PHONE_COUNT = 3;

const CLOCK_TIMES = ['2020-01-01', '2027-01-11', '2027-01-12', '2099-01-01'];

const pickItem = (items, choice) => items[choice % items.length];

/** Each action may resolve to its Undo. An edit writes `note`, which no other step uses. */
const ACTIONS = {
  async add({ phone, note }) {
    const payload = createExpensePayload('2027-01-05', {
      payee: note,
      note,
      amountCents: 100,
      categoryId: 'meals',
    });
    return (await confirmDraft(phone.store, note, { kind: 'expense', payload })).undo;
  },
  async edit({ phone, note, choice }) {
    const record = pickItem(phone.listRecords('expenses'), choice);
    if (!record) return;
    const { payload } = toProposal(new Map(), { kind: 'expense', record });
    return updateEntry(phone.store, record.id, { kind: 'expense', payload: { ...payload, note } });
  },
  async delete({ phone, choice }) {
    const record = pickItem(phone.listRecords('expenses'), choice);
    return record && removeRecord(phone.store, 'expenses', record.id);
  },
  async undo({ phone }) {
    await phone.undo?.();
    phone.undo = undefined;
  },
  /** Every phone generates and confirms the same occurrence of a template. */
  async confirmOccurrence({ phone, choice }) {
    const id = `template-rent-${choice % 2}`;
    const draft = buildExpenseDraft({ payee: id }, { id });
    await phone.store.commit(({ books }) =>
      books.drafts.has(id) ? [] : [putRecord('drafts', draft, 'generated')],
    );
    return (await confirmDrafts(phone.store, [id])).undo;
  },
  async resolveConflict({ phone, choice }) {
    const draft = pickItem(phone.listConflicts(), choice);
    if (draft) await (choice % 2 ? confirmDrafts : discardDrafts)(phone.store, [draft.id]);
  },
  goOffline: ({ phone }) => phone.setOnline(false),
  goOnline: ({ phone }) => phone.setOnline(true),
  loseAcknowledgement: ({ phone }) => void (phone.network.losesNextAcknowledgement = true),
  setClock: ({ phone, choice }) => phone.clock.setLocalTime(pickItem(CLOCK_TIMES, choice)),
  /** Storage stops accepting writes partway through whatever sync is doing, and the app is then relaunched. */
  async crash({ phone, choice, wait }) {
    phone.storage.remainingWriteCount = choice % 4;
    phone.undo = undefined;
    await wait(30);
    await phone.restart();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'edit', 'edit', 'edit'),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  choice: fc.nat(11),
  delayMs: fc.constantFrom(0, 5, 15, 60),
});

export function createScheduleArbitrary(stepCount) {
  return fc.array(fc.noBias(stepArbitrary), { minLength: stepCount / 2, maxLength: stepCount, size: 'max' });
}

/** The notes that the user can see, by the id of the expense or conflict draft that holds each. */
function indexNotes({ books }) {
  const conflicts = listPendingDrafts(books).filter(({ kind }) => kind === 'conflict');
  return new Map([
    ...[...books.expenses.values()].map(({ id, note }) => [id, note]),
    ...conflicts.map(({ id, payload }) => [id, payload.record.note]),
  ]);
}

/** Reports the notes that each of the user's own writes replaces and writes. Pulled changes bypass it. */
function observeCommits(phone, onCommit) {
  const { store } = phone;
  if (store.isObserved) return;
  const { commit } = store;
  store.isObserved = true;
  store.commit = async (planChanges) => {
    let inverseChanges;
    await commit((state) => {
      const changes = planChanges(state);
      const visibleNotes = indexNotes(state);
      const noteChanges = changes.filter(
        ({ collection, record }) => collection === 'expenses' || record?.kind === 'conflict',
      );
      onCommit(
        noteChanges.map(({ id }) => visibleNotes.get(id)),
        noteChanges.flatMap(({ record }) => record?.note || []),
      );
      inverseChanges = changes.map(({ collection, id }) => ({
        collection,
        id,
        record: state.books[collection].get(id) ?? null,
      }));
      return changes;
    });
    return () => store.commit(() => inverseChanges);
  };
}

export function haveEqualBooks(phones) {
  const listSequences = (phone) =>
    [...phone.store.getState().shards]
      .flatMap(([key, shard]) =>
        Object.entries(shard).map(([id, { remote }]) => `${key}/${id}/${remote?.sequence}`),
      )
      .sort()
      .join();
  return phones.every((phone) => phone.isSynced() && listSequences(phone) === listSequences(phones[0]));
}

/** Runs `steps` on signed-in `phones`, reconnects them, and asserts the properties. Resolves to the conflict count. */
export async function runSchedule(phones, steps, { wait, waitForSync }) {
  /** Notes that were written and that no user has since knowingly replaced or deleted. */
  const expectedNotes = new Set();
  const writtenNotes = [];
  function recordCommit(replacedNotes, newNotes) {
    replacedNotes.forEach((note) => expectedNotes.delete(note));
    newNotes.forEach((note) => expectedNotes.add(note));
    writtenNotes.push(...newNotes);
  }

  const firstStep = { action: 'add', phoneIndex: 0, choice: 0, delayMs: 100 };
  for (const [index, { action, phoneIndex, choice, delayMs }] of [firstStep, ...steps].entries()) {
    const phone = phones[phoneIndex];
    observeCommits(phone, recordCommit);
    const undo = await ACTIONS[action]({ phone, choice, wait, note: `step-${index}` });
    phone.undo = undo ?? phone.undo;
    await wait(delayMs);
  }
  phones.forEach((phone) => phone.setOnline(true));
  await waitForSync();

  const [phone] = phones;
  const { books } = phone.store.getState();
  expect(phones.map((each) => each.isSynced())).toEqual([true, true, true]);
  for (const name of COLLECTION_NAMES) {
    phones.forEach((each) => expect(each.store.getState().books[name]).toEqual(books[name]));
  }
  expect([...indexNotes({ books }).values()]).toEqual(expect.arrayContaining([...expectedNotes]));

  const payees = phone.listRecords('expenses').map(({ payee }) => payee);
  expect(payees).toEqual([...new Set(payees)]);

  const conflictNotes = phone
    .listRecords('drafts')
    .filter(({ kind, payload }) => kind === 'conflict' && payload.record.note)
    .map(({ payload }) => payload.record.note);
  const countNote = (notes, note) => notes.filter((each) => each === note).length;
  expect(
    conflictNotes.filter((note) => countNote(conflictNotes, note) > countNote(writtenNotes, note)),
  ).toEqual([]);
  return conflictNotes.length;
}
