import { act, fireEvent } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { advanceTime, press, renderApp, screen } from '../../../test/renderApp';

const ADOBE = buildExpenseDraft({ payee: 'Adobe' });
const CANVA = buildExpenseDraft({ payee: 'Canva' });

async function openDrafts(drafts) {
  const app = await renderApp({ records: { drafts } });
  await press(/Drafts to review/);
  return app;
}

test('a double tap on Confirm writes one entry, although the next card moves under the finger', async () => {
  const app = await openDrafts([ADOBE, CANVA]);
  for (const tapIntervalMs of [120, 400]) {
    fireEvent.press(screen.getAllByRole('button', { name: /^Confirm/ })[0]);
    await advanceTime(tapIntervalMs);
  }
  expect(app.listRecords('expenses')).toHaveLength(1);
});

test('confirm, Undo, confirm writes one entry', async () => {
  const app = await openDrafts([ADOBE]);
  await press('Confirm Adobe $69.99');
  await press('Undo');
  await press('Confirm Adobe $69.99');
  expect(app.listRecords('expenses')).toMatchObject([{ id: ADOBE.id }]);
});

test('Undo brings back a discarded draft', async () => {
  await openDrafts([ADOBE]);
  await press('Discard Adobe $69.99');
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Adobe')).toBeOnTheScreen();
});

test.each([
  ['right', 'confirmed'],
  ['left', 'discarded'],
])('a swipe to the %s leaves the draft %s', async (direction, expectedStatus) => {
  const app = await openDrafts([ADOBE]);
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen(direction));
  await advanceTime();
  expect(app.listRecords('drafts')).toMatchObject([{ status: expectedStatus }]);
});

test('Confirm on an incomplete draft opens its form with the field marked', async () => {
  await openDrafts([buildExpenseDraft({ categoryId: null })]);
  await press('Confirm Adobe $69.99');
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

test('a bulk confirmation books the complete drafts and reports the rest', async () => {
  const app = await openDrafts([ADOBE, CANVA, buildExpenseDraft({ amountCents: null })]);
  await press('Select');
  await press('Select all 3');
  await press('Confirm 3');
  expect(app.listRecords('expenses')).toHaveLength(2);
  expect(screen.getByText('1 draft needs more details. 2 drafts confirmed')).toBeOnTheScreen();
});

test('a bulk confirmation leaves a sync conflict for the user to decide', async () => {
  const conflict = {
    ...CANVA,
    kind: 'conflict',
    payload: { collection: 'clients', record: { id: 'acme', name: 'Old name' } },
  };
  const app = await openDrafts([ADOBE, conflict]);
  await press('Select');
  await press('Select all 1');
  await press('Confirm 1');
  expect(app.listRecords('clients')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Use other version' })).toBeOnTheScreen();
});

test('a failed confirmation says so and keeps the draft', async () => {
  const app = await openDrafts([ADOBE]);
  app.results.storage = 'failed';
  await press('Confirm Adobe $69.99');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Adobe')).toBeOnTheScreen();
});
