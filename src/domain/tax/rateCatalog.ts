// Every bundled rate in readable form, with its source.
import { formatDate, formatDollars } from '../format';
import { getReturnDueDate, RETURN_DUE_DATE_SOURCES } from './quarterlies/returnDueDate';
import { getRates } from './rates';
import { formatMileageRate } from '../ledger/mileage';
import * as california from './rates/californiaConstants';
import { BONUS_DEPRECIATION, MACRS_PERCENTS } from './rates/depreciationTables';
import * as federal from './rates/federalConstants';
import { MILEAGE_RATES } from './rates/mileageRates';
import type {
  Bracket,
  ByFilingStatus,
  Cited,
  DueDates,
  FilingStatus,
  Section179Limits,
  Source,
} from './rates/types';

export interface CatalogItem {
  source: Source;
  text: string;
}

export interface CatalogSection {
  title: string;
  items: CatalogItem[];
}

function toItem<Value>({ value, source }: Cited<Value>, describe: (value: Value) => string): CatalogItem {
  return { source, text: describe(value) };
}

function toStatusItem(cited: Cited<ByFilingStatus<number>>, status: FilingStatus): CatalogItem {
  return toItem(cited, (amounts) => formatDollars(amounts[status]));
}

function describeBrackets(brackets: readonly Bracket[]): string {
  return brackets
    .map(([overDollars, ratePercent]) => `${ratePercent}% over ${formatDollars(overDollars)}`)
    .join('\n');
}

function describeDueDates(dueDates: DueDates): string {
  return dueDates.map(formatDate).join(' · ');
}

function describeSection179({ dollarLimit, phaseOutThreshold }: Section179Limits): string {
  return `${formatDollars(dollarLimit)}, reduced above ${formatDollars(phaseOutThreshold)} of purchases`;
}

function describeEstimatedTax(
  rule: (typeof federal.FEDERAL_ESTIMATED_TAX | typeof california.CALIFORNIA_ESTIMATED_TAX)['value'],
): string {
  const priorYear = `${rule.priorYearPercent}% or ${rule.highIncomePriorYearPercent}% of last year’s`;
  return `${rule.currentYearPercent}% of this year’s tax, or ${priorYear}, split ${rule.installmentPercents.join(' / ')}`;
}

function listFederalItems(year: number, status: FilingStatus): CatalogItem[] {
  const rates = getRates(year).federal;
  return [
    toItem(rates.brackets, (brackets) => describeBrackets(brackets[status])),
    toStatusItem(rates.standardDeduction, status),
    toItem(
      federal.SELF_EMPLOYMENT_TAX,
      (rule) =>
        `${rule.socialSecurityRatePercent}% Social Security and ${rule.medicareRatePercent}% Medicare, on ${rule.netEarningsPercent}% of profit`,
    ),
    toItem(rates.socialSecurityWageBase, formatDollars),
    toItem(
      federal.ADDITIONAL_MEDICARE_TAX,
      (rule) => `${rule.ratePercent}% above ${formatDollars(rule.threshold[status])}`,
    ),
    toItem(federal.QBI_DEDUCTION, (rule) => `${rule.deductionPercent}%`),
    toStatusItem(rates.qbiThreshold, status),
    toStatusItem(rates.qbiPhaseInRange, status),
    ...(rates.qbiMinimum
      ? [
          toItem(
            rates.qbiMinimum,
            (rule) =>
              `${formatDollars(rule.deduction)} with ${formatDollars(rule.minimumActiveQbi)} of income`,
          ),
        ]
      : []),
    toItem(rates.childTaxCredit, (amount) => `${formatDollars(amount)} a child`),
    toItem(federal.CHILD_CREDIT_PHASE_OUT, (rule) => `Starts at ${formatDollars(rule.threshold[status])}`),
    toItem(
      federal.TIPS_DEDUCTION,
      (rule) => `Up to ${formatDollars(rule.limitPerReturn)}, ${rule.firstTaxYear} to ${rule.lastTaxYear}`,
    ),
    toItem(
      federal.FEDERAL_MEALS,
      (rule) =>
        `Meals ${rule.mealsDeductiblePercent}%, entertainment ${rule.entertainmentDeductiblePercent}%`,
    ),
    toItem(
      federal.SIMPLIFIED_HOME_OFFICE,
      (rule) => `${formatDollars(rule.ratePerSquareFoot)} a square foot, up to ${rule.maximumSquareFeet}`,
    ),
    toItem(rates.section179, describeSection179),
    toItem(BONUS_DEPRECIATION, (rows) =>
      rows.map((row) => `${row.percent}% from ${formatDate(row.placedInServiceFrom)}`).join('\n'),
    ),
    toItem(
      MACRS_PERCENTS,
      (tables) => `Half-year and mid-quarter, for ${Object.keys(tables.halfYear).join(', ')} years`,
    ),
    toItem(federal.FEDERAL_ESTIMATED_TAX, describeEstimatedTax),
    toItem(rates.dueDates, describeDueDates),
    { source: RETURN_DUE_DATE_SOURCES.federal, text: formatDate(getReturnDueDate(year)) },
    toItem(rates.form1099Threshold, formatDollars),
  ];
}

function listCaliforniaItems(year: number, status: FilingStatus): CatalogItem[] {
  const rates = getRates(year).california;
  return [
    toItem(rates.brackets, (brackets) => describeBrackets(brackets[status])),
    toStatusItem(rates.standardDeduction, status),
    toItem(rates.personalExemptionCredit, formatDollars),
    toItem(rates.dependentExemptionCredit, formatDollars),
    toStatusItem(rates.exemptionPhaseOutThreshold, status),
    toItem(
      california.BEHAVIORAL_HEALTH_TAX,
      (rule) => `${rule.ratePercent}% above ${formatDollars(rule.taxableIncomeThreshold)}`,
    ),
    toItem(california.CALIFORNIA_MEALS, (rule) => `Entertainment ${rule.entertainmentDeductiblePercent}%`),
    toItem(california.CALIFORNIA_SECTION_179, describeSection179),
    toItem(california.CALIFORNIA_ESTIMATED_TAX, describeEstimatedTax),
    toItem(rates.dueDates, describeDueDates),
    { source: RETURN_DUE_DATE_SOURCES.california, text: formatDate(getReturnDueDate(year)) },
    toItem(
      rates.llcAnnualTax,
      (tax) => `${formatDollars(tax.amount)}, first year ${formatDollars(tax.firstYearAmount)}`,
    ),
    toItem(california.LLC_FEE_TIERS, (tiers) =>
      tiers
        .slice(1)
        .map(
          (tier) => `${formatDollars(tier.fee)} from ${formatDollars(tier.totalIncomeAtLeast)} of receipts`,
        )
        .join('\n'),
    ),
  ];
}

export function listRateCatalog(year: number, status: FilingStatus): CatalogSection[] {
  const mileageItems = MILEAGE_RATES.map((rate) => ({
    source: rate.source,
    text: `${formatMileageRate(rate)} a mile`,
  }));
  return [
    { title: 'Mileage', items: mileageItems.reverse() },
    { title: 'Federal', items: listFederalItems(year, status) },
    { title: 'California', items: listCaliforniaItems(year, status) },
  ];
}
