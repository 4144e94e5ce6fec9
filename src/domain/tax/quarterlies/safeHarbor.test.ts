import { computeSafeHarbor } from './safeHarbor';

const UNKNOWN = { origin: 'unknown' };

function buildFigures(taxDollars, values = {}) {
  return { taxCents: taxDollars * 100, agiCents: 10_000_000, withholdingCents: 0, ...values };
}

function buildPriorYear(taxDollars, values = {}) {
  return { origin: 'entered', ...buildFigures(taxDollars, values) };
}

test('without a prior year, 90% of this year is required', () => {
  expect(computeSafeHarbor('federal', 'single', buildFigures(20_000), UNKNOWN)).toMatchObject({
    rule: 'currentYear',
    requiredCents: 1_800_000,
  });
});

test('90% of this year wins over a larger prior year', () => {
  expect(computeSafeHarbor('federal', 'single', buildFigures(20_000), buildPriorYear(19_000))).toMatchObject({
    rule: 'currentYear',
    requiredCents: 1_800_000,
  });
});

describe.each(['federal', 'california'])('%s prior-year percent', (jurisdiction) => {
  test.each([
    ['single', 15_000_000, 1_000_000],
    ['single', 15_000_100, 1_100_000],
    ['married_filing_jointly', 15_000_100, 1_100_000],
    ['married_filing_separately', 7_500_000, 1_000_000],
    ['married_filing_separately', 7_500_100, 1_100_000],
    ['single', null, 1_100_000],
  ])('%s with a prior AGI of %s cents requires %i cents', (filingStatus, agiCents, requiredCents) => {
    const priorYear = buildPriorYear(10_000, { agiCents });

    expect(computeSafeHarbor(jurisdiction, filingStatus, buildFigures(50_000), priorYear)).toMatchObject({
      rule: 'priorYear',
      requiredCents,
    });
  });
});

test('a prior-year tax of zero requires nothing', () => {
  expect(computeSafeHarbor('federal', 'single', buildFigures(20_000), buildPriorYear(0)).requiredCents).toBe(
    0,
  );
});

test('an unconfirmed prior year is not used', () => {
  const priorYear = { origin: 'unconfirmed', computedTaxCents: 0, firstEntryDate: '2025-09-01' };

  expect(computeSafeHarbor('federal', 'single', buildFigures(20_000), priorYear).requiredCents).toBe(
    1_800_000,
  );
});

test.each([
  [500_000, 1_300_000],
  [1_850_000, 0],
])('withholding of %i cents comes off after the 90%%, leaving %i', (withholdingCents, requiredCents) => {
  const current = buildFigures(20_000, { withholdingCents });

  expect(computeSafeHarbor('federal', 'single', current, UNKNOWN).requiredCents).toBe(requiredCents);
});

test.each([
  ['federal', 'single', 99_999, 'belowFloor'],
  ['federal', 'single', 100_000, 'currentYear'],
  ['california', 'single', 49_999, 'belowFloor'],
  ['california', 'single', 50_000, 'currentYear'],
  ['california', 'married_filing_separately', 24_999, 'belowFloor'],
  ['california', 'married_filing_separately', 25_000, 'currentYear'],
])('%s, %s: %i cents after withholding is %s', (jurisdiction, filingStatus, netCents, rule) => {
  const current = buildFigures(0, { taxCents: netCents + 100_000, withholdingCents: 100_000 });

  expect(computeSafeHarbor(jurisdiction, filingStatus, current, UNKNOWN).rule).toBe(rule);
});

test.each([
  ['california', 0],
  ['federal', 40_000],
])('a prior-year tax of $400 requires, for %s, %i cents', (jurisdiction, requiredCents) => {
  const safeHarbor = computeSafeHarbor(jurisdiction, 'single', buildFigures(9000), buildPriorYear(400));

  expect(safeHarbor.requiredCents).toBe(requiredCents);
});

test.each([
  ['california', 'single', 99_999_999, 'priorYear'],
  ['california', 'single', 100_000_000, 'currentYear'],
  ['california', 'married_filing_separately', 50_000_000, 'currentYear'],
  ['federal', 'single', 100_000_000, 'priorYear'],
])('%s, %s: a current AGI of %i cents uses the %s rule', (jurisdiction, filingStatus, agiCents, rule) => {
  const current = buildFigures(100_000, { agiCents });

  expect(computeSafeHarbor(jurisdiction, filingStatus, current, buildPriorYear(5000)).rule).toBe(rule);
});
