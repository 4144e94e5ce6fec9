import * as fc from 'fast-check';

import { addDaysToDate } from '../dates';
import { findOccurrenceAfter, listDueDates } from './templateSchedule';

test.each([
  ['monthly', '2027-01-31', '2027-04-30', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2028-01-30', '2028-03-30', ['2028-01-30', '2028-02-29', '2028-03-30']],
  ['quarterly', '2026-11-30', '2027-06-01', ['2026-11-30', '2027-02-28', '2027-05-30']],
  ['weekly', '2026-10-26', '2026-11-09', ['2026-10-26', '2026-11-02', '2026-11-09']],
])('a %s template from %s keeps its anchor day', (frequency, anchorDate, today, expectedDates) => {
  expect(listDueDates({ frequency, anchorDate, nextDate: anchorDate }, today)).toEqual(expectedDates);
});

test('the due dates do not depend on which days the app was opened', () => {
  const frequencies = fc.constantFrom('weekly', 'monthly', 'quarterly');
  fc.assert(
    fc.property(
      frequencies,
      fc.nat(800),
      fc.array(fc.nat(100), { maxLength: 8 }),
      (frequency, offset, gaps) => {
        const anchorDate = addDaysToDate('2026-01-01', offset);
        const schedule = { frequency, anchorDate, nextDate: anchorDate };
        let today = anchorDate;
        let nextDate = anchorDate;
        const dueDates = [0, ...gaps].flatMap((gap) => {
          today = addDaysToDate(today, gap);
          const dates = listDueDates({ ...schedule, nextDate }, today);
          nextDate = findOccurrenceAfter(schedule, today);
          return dates;
        });
        expect(dueDates).toEqual(listDueDates(schedule, today));
      },
    ),
  );
});
