import { captureVoicePhrase } from './voice';
import { createTestStore } from '../../../test/createTestStore';

const PHRASE = 'Starbucks 6.45 client coffee';
const FULL_COUNTER = { id: '2027-01', expensesConfirmed: 0, voiceCaptures: 5 };

function getCounts(store) {
  const { drafts, counters } = store.getState().books;
  return { draftCount: drafts.size, captureCount: counters.get('2027-01')?.voiceCaptures ?? 0 };
}

test('a capture stores a pending draft with its transcript and counts once', async () => {
  const { store, restart } = createTestStore();

  expect(await captureVoicePhrase(store, 'draft', PHRASE)).toBe('saved');
  expect(restart().getState().books.drafts.get('draft')).toMatchObject({
    status: 'pending',
    source: 'voice',
    sourceText: PHRASE,
    payload: { payee: 'Starbucks', amountCents: 645, categoryId: 'meals', date: '2027-01-11' },
  });
  expect(getCounts(store)).toEqual({ draftCount: 1, captureCount: 1 });
});

test('a transcript of fillers is neither stored nor counted', async () => {
  const { store } = createTestStore();

  expect(await captureVoicePhrase(store, 'draft', 'um, okay')).toBe('empty');
  expect(getCounts(store)).toEqual({ draftCount: 0, captureCount: 0 });
});

test('the sixth capture of a month is refused on the free plan', async () => {
  const { store } = createTestStore({ records: { counters: [FULL_COUNTER] } });

  expect(await captureVoicePhrase(store, 'draft', PHRASE)).toBe('overLimit');
  expect(getCounts(store)).toEqual({ draftCount: 0, captureCount: 5 });
});

test('a paid plan has no limit', async () => {
  const preferences = { entitlement: { plan: 'yearly', expiresAt: null } };
  const { store } = createTestStore({ records: { counters: [FULL_COUNTER] }, preferences });

  expect(await captureVoicePhrase(store, 'draft', PHRASE)).toBe('saved');
});

test('a retry after a partial write leaves one draft and one count', async () => {
  const { store, storage } = createTestStore();
  storage.remainingWriteCount = 1;
  await expect(captureVoicePhrase(store, 'draft', PHRASE)).rejects.toThrow();

  storage.remainingWriteCount = Infinity;
  await captureVoicePhrase(store, 'draft', PHRASE);

  expect(getCounts(store)).toEqual({ draftCount: 1, captureCount: 1 });
});
