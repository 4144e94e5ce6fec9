import { removeUnusedReceipts } from './receipts';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { buildAsset, buildExpense, buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { buildTemplate } from '../../../test/buildTemplate';
import { createTestStore } from '../../../test/createTestStore';

function createMediaStore(ids) {
  return createFakeMediaStore(undefined, new Map(ids.map((id) => [id, Uint8Array.of(1)])));
}

function buildConflictDraft(collection, record) {
  return { ...buildExpenseDraft(), kind: 'conflict', payload: { collection, record } };
}

test('only images that no record refers to are removed', async () => {
  const { store } = createTestStore({
    records: {
      expenses: [buildExpense({ receiptId: 'expense' })],
      assets: [buildAsset({ receiptId: 'asset' })],
      templates: [buildTemplate({ payload: buildExpenseDraft({ receiptId: 'template' }).payload })],
      drafts: [
        buildExpenseDraft({ receiptId: 'pending' }),
        buildExpenseDraft({ receiptId: 'discarded' }, { status: 'discarded' }),
        buildConflictDraft('expenses', buildExpense({ receiptId: 'conflict' })),
        buildConflictDraft('drafts', buildExpenseDraft({ receiptId: 'nested' })),
      ],
    },
  });
  const referencedIds = ['expense', 'asset', 'template', 'pending', 'discarded', 'conflict', 'nested'];
  const mediaStore = createMediaStore(['unused', ...referencedIds]);
  await removeUnusedReceipts(store, mediaStore);
  expect(await mediaStore.listIds()).toEqual(referencedIds);
});

test('no image is removed while damaged records are set aside', async () => {
  const { restart, storage } = createTestStore();
  storage.values.set('milepenny/damaged/books/expenses/3', '{');
  const mediaStore = createMediaStore(['unused']);
  await removeUnusedReceipts(restart(), mediaStore);
  expect(await mediaStore.listIds()).toEqual(['unused']);
});

test('a confirmed draft does not keep the image of its deleted expense', async () => {
  const { store } = createTestStore({
    records: { drafts: [buildExpenseDraft({ receiptId: 'scan' }, { status: 'confirmed' })] },
  });
  const mediaStore = createMediaStore(['scan']);
  await removeUnusedReceipts(store, mediaStore);
  expect(await mediaStore.listIds()).toEqual([]);
});

test('an image stored during the cleanup is kept', async () => {
  const mediaStore = createMediaStore([]);
  await Promise.all([
    removeUnusedReceipts(createTestStore().store, mediaStore),
    mediaStore.put('new', Uint8Array.of(1)),
  ]);
  expect(await mediaStore.listIds()).toEqual(['new']);
});
