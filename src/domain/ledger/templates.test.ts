import { createExpensePayload, createIncomePayload, createTripPayload } from './drafts';
import { computeMonthlyAverage, copyProposal, findFirstRepeatDate, sortTemplates } from './templates';
import { buildTemplate } from '../../../test/buildTemplate';

const TODAY = '2027-01-11';

test.each([
  ['expense', createExpensePayload, { receiptId: 'image', importHash: 'hash' }],
  ['income', createIncomePayload, { importHash: 'hash', tipsCents: 500, form1099Status: 'received' }],
  ['trip', createTripPayload, { odometer: { start: 1, end: 2 } }],
])('a copied %s drops the facts of its own occurrence', (kind, createPayload, values) => {
  const proposal = { kind, payload: createPayload('2026-03-02', values) };
  expect(copyProposal(proposal, TODAY).payload).toEqual(createPayload(TODAY));
});

test.each([
  ['2026-03-02', '2027-02-02'],
  ['2026-12-11', '2027-01-11'],
  ['2027-01-11', '2027-02-11'],
  ['2027-01-20', '2027-02-20'],
])('an entry of %s first repeats on %s', (anchorDate, expectedDate) => {
  expect(findFirstRepeatDate({ anchorDate, frequency: 'monthly' }, TODAY)).toBe(expectedDate);
});

test('the monthly average weighs each frequency and omits paused templates', () => {
  const templates = [
    buildTemplate({ frequency: 'weekly' }),
    buildTemplate({ frequency: 'quarterly' }),
    buildTemplate({ isActive: false }),
  ];
  expect(computeMonthlyAverage(templates, 'expense')).toBe(32662);
});

test('active templates sort by next date, before paused ones', () => {
  const templates = [
    buildTemplate({ id: 'paused', anchorDate: '2026-01-01', isActive: false }),
    buildTemplate({ id: 'later', anchorDate: '2027-03-01' }),
    buildTemplate({ id: 'sooner', anchorDate: '2027-02-01' }),
  ];
  expect(sortTemplates(templates).map(({ id }) => id)).toEqual(['sooner', 'later', 'paused']);
});
