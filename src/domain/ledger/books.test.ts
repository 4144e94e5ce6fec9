import * as fc from 'fast-check';

import { listEntriesInYear, updateRecords } from './books';

const YEARS = [2025, 2026, 2027];

test('the updated year index equals one built from scratch', () => {
  const updates = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(fc.constantFrom(...YEARS)));
  fc.assert(
    fc.property(fc.array(fc.array(updates)), (batches) => {
      let records = new Map();
      for (const batch of batches) {
        listEntriesInYear(records, 2026);
        records = updateRecords(
          records,
          new Map(batch.map(([id, year]) => [id, year && { id, date: `${year}-06-01` }])),
        );
      }
      for (const year of YEARS) {
        expect(new Set(listEntriesInYear(records, year))).toEqual(
          new Set(listEntriesInYear(new Map(records), year)),
        );
      }
    }),
  );
});

test('a year that an update does not touch keeps its array', () => {
  const records = new Map([['a', { id: 'a', date: '2025-06-01' }]]);
  const entries = listEntriesInYear(records, 2025);
  const updatedRecords = updateRecords(records, new Map([['b', { id: 'b', date: '2026-06-01' }]]));
  expect(listEntriesInYear(updatedRecords, 2025)).toBe(entries);
});
