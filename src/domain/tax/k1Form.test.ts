import { toK1, toK1FormValues } from './k1Form';

test.each([
  [120_050, { amount: '1200.50', isLoss: false }],
  [-120_050, { amount: '1200.50', isLoss: true }],
])('%i cents is edited as %j', (ordinaryIncomeCents, expected) => {
  const k1 = {
    id: 'k1',
    year: 2026,
    entityName: 'Studio',
    ordinaryIncomeCents,
    isSelfEmploymentIncome: true,
  };

  expect(toK1FormValues(k1)).toMatchObject(expected);
  expect(toK1(toK1FormValues(k1))).toEqual(k1);
});
