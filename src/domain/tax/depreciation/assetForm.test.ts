import { assetFormSchema, retirementFormSchema, toAsset, toAssetFormValues } from './assetForm';
import { buildAsset } from '../../../../dev/sampleBooks/builders';

const VALUES = { ...toAssetFormValues(buildAsset({ businessUsePct: 80 })), method: 'S179' };

test.each([
  [
    { section179Amount: '8000.01' },
    'Section 179 can’t be more than the business share of the cost, $8,000.00.',
  ],
  [{ businessUse: '50' }, 'Section 179 needs more than 50% business use.'],
  [{ lifeYears: 15 }, 'Section 179 doesn’t cover buildings or improvements to land.'],
  [{ section179Amount: '0' }, 'Section 179 amount must be more than $0'],
  [{ section179Amount: '1,20' }, 'Section 179 amount must be dollars and cents'],
  [{ retiredOn: '2026-03-01' }, 'This can’t be after you retired it, Mar 1, 2026.'],
])('%j is rejected with a message that names the rule', (values, message) => {
  expect(() => assetFormSchema.validateSync({ ...VALUES, ...values })).toThrow(message);
});

test.each([
  { section179Amount: '8000' },
  { businessUse: '51' },
  { method: 'MACRS', businessUse: '50', section179Amount: '99999' },
])('%j is valid', (values) => {
  expect(assetFormSchema.isValidSync({ ...VALUES, ...values })).toBe(true);
});

test('a blank election is the whole business basis, and follows an edited cost', () => {
  const asset = toAsset(VALUES);

  expect(asset.s179Cents).toBe(800_000);
  expect(toAsset({ ...toAssetFormValues(asset), cost: '5000' }).s179Cents).toBe(400_000);
});

test('a partial election survives an edit', () => {
  const asset = buildAsset({ method: 'S179', s179Cents: 123_456 });

  expect(toAsset(toAssetFormValues(asset))).toEqual(asset);
});

test('another method stores no election', () => {
  expect(toAsset({ ...VALUES, method: 'SL', section179Amount: '500' }).s179Cents).toBe(0);
});

test('an asset cannot be retired before it was placed in service', () => {
  expect(() => retirementFormSchema.validateSync(buildAsset({ retiredOn: '2026-03-01' }))).toThrow(
    'This can’t be before you first used it, Mar 2, 2026.',
  );
});
