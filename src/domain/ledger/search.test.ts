import { createBooks } from './books';
import { searchLedger } from './search';
import { buildExpense, buildIncome, buildTrip, DEFAULT_PAYER } from '../../../dev/sampleBooks/builders';

const books = createBooks({
  clients: [{ id: 'lumen', name: 'Lumen Magazine' }],
  payers: [DEFAULT_PAYER],
  expenses: [
    buildExpense({
      id: 'lumber',
      date: '2026-03-02',
      payee: 'Home Depot',
      note: 'Lumber',
      amountCents: 120_050,
      clientId: 'lumen',
    }),
    buildExpense({ id: 'toll', date: '2026-04-09', payee: 'FasTrak', categoryId: 'parking' }),
    buildExpense({ id: 'old', date: '2025-12-31', payee: 'Home Depot' }),
  ],
  income: [buildIncome({ id: 'fee', date: '2026-04-01' })],
  trips: [buildTrip({ id: 'drive', date: '2026-05-01', fromLabel: 'Office', toLabel: 'Airport' })],
});

const searchIds = (filter, searchedBooks = books) =>
  searchLedger(searchedBooks, 2026, filter).map((entry) => entry.record.id);

test.each([
  [{}, ['drive', 'toll', 'fee', 'lumber']],
  [{ query: 'DEPOT lumber' }, ['lumber']],
  [{ query: 'depot airport' }, []],
  [{ query: '1200.5' }, ['lumber']],
  [{ query: '$1,200' }, ['lumber']],
  [{ query: 'acme' }, ['fee']],
  [{ query: 'magazine' }, ['lumber']],
  [{ kind: 'trip' }, ['drive']],
  [{ categoryId: 'parking' }, ['toll']],
  [{ clientId: 'lumen' }, ['lumber']],
  [{ monthIndex: 3 }, ['toll', 'fee']],
  [{ lineId: 'carAndTruck' }, ['drive', 'toll']],
])('the filter %j finds %j', (filter, expectedIds) => {
  expect(searchIds(filter)).toEqual(expectedIds);
});

test('a renamed client is found by its new name', () => {
  searchIds({ query: 'magazine' });
  const renamedBooks = { ...books, clients: new Map([['lumen', { id: 'lumen', name: 'Lumen Press' }]]) };
  expect(searchIds({ query: 'press' }, renamedBooks)).toEqual(['lumber']);
});
