import { listPendingDrafts } from '@/domain/ledger/drafts';

import { confirmDrafts, deleteExpiredDrafts, discardDrafts } from './drafts';
import { saveRecord } from './records';
import { generateTemplateDrafts } from './templates';
import { buildTemplate } from '../../../test/buildTemplate';
import { createTestStore } from '../../../test/createTestStore';
import { getEnvelope } from '../persistence/layout';

const DRAFT_ID = 'template-adobe-2027-01-11';

async function createGeneratedStore(values = {}) {
  const context = createTestStore({ records: { templates: [buildTemplate(values)] } });
  await generateTemplateDrafts(context.store);
  return context;
}

function listPendingDates(store) {
  return listPendingDrafts(store.getState().books)
    .map((draft) => draft.payload.date)
    .sort();
}

test('three missed months give three drafts with their own dates and no entry', async () => {
  const { store } = await createGeneratedStore({ anchorDate: '2026-10-31' });
  expect(listPendingDates(store)).toEqual(['2026-10-31', '2026-11-30', '2026-12-31']);
  expect(store.getState().books.templates.get('adobe').nextDate).toBe('2027-01-31');
  expect(store.getState().books.expenses.size).toBe(0);
});

test('a draft has the same id and change id on every device', async () => {
  const { store } = await createGeneratedStore();
  expect(getEnvelope(store.getState().shards, 'drafts', DRAFT_ID).pending.changeIds).toEqual(['generated']);
});

test.each([
  ['paused', { isActive: false }],
  ['due tomorrow', { anchorDate: '2027-01-12' }],
])('a template that is %s gives no draft', async (_state, values) => {
  expect(listPendingDates((await createGeneratedStore(values)).store)).toEqual([]);
});

test('a discarded occurrence stays discarded, also after its draft expires', async () => {
  const { store, clock } = await createGeneratedStore();
  await discardDrafts(store, [DRAFT_ID]);
  clock.setLocalTime('2027-02-11');
  store.refreshToday();
  await deleteExpiredDrafts(store);
  await saveRecord(store, 'templates', buildTemplate());
  await generateTemplateDrafts(store);
  expect([...store.getState().books.drafts.keys()]).toEqual(['template-adobe-2027-02-11']);
});

test('a confirmed occurrence is not proposed again when the next date moves back', async () => {
  const { store } = await createGeneratedStore();
  await confirmDrafts(store, [DRAFT_ID]);
  await saveRecord(store, 'templates', buildTemplate());
  await generateTemplateDrafts(store);
  expect(store.getState().books.drafts.get(DRAFT_ID).status).toBe('confirmed');
});

test.each([0, 1, 2, 3])(
  'a crash after %i writes neither loses nor repeats an occurrence',
  async (writeCount) => {
    const { store, storage, restart } = createTestStore({
      records: { templates: [buildTemplate({ anchorDate: '2026-11-11' })] },
    });
    storage.remainingWriteCount = writeCount;
    await expect(generateTemplateDrafts(store)).rejects.toThrow();
    const restartedStore = restart();
    await generateTemplateDrafts(restartedStore);
    expect(listPendingDates(restartedStore)).toEqual(['2026-11-11', '2026-12-11', '2027-01-11']);
  },
);
