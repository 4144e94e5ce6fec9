import { countDaysBetween, type IsoDate } from '../dates';
import type { YearTotals } from '../ledger/yearTotals';
import { applyRatio, type Cents } from '../money';

/** A shorter history would turn one early payment into a year of them. */
const MIN_ELAPSED_DAYS = 30;

/** The amounts that grow through the year. Depreciation and the home office are annual and come off later. */
export interface BusinessActivity {
  incomeCents: Cents;
  tipsCents: Cents;
  operatingProfitCents: Cents;
}

export interface Projection {
  elapsedDayCount: number;
  remainingDayCount: number;
  /** The profit at the current pace, whether or not the user replaced it. */
  paceProfitCents: Cents;
  isUserProvided: boolean;
  activity: BusinessActivity;
}

/** Returns null once the year has ended, when the books are the whole year. */
export function projectYear(
  totals: YearTotals,
  today: IsoDate,
  expectedProfitCents: Cents | null,
): Projection | null {
  const lastDay = `${totals.year}-12-31`;
  if (today > lastDay) return null;

  const firstDay = `${totals.year}-01-01`;
  const asOfDate = today < firstDay ? firstDay : today;
  const elapsedDayCount = Math.max(
    MIN_ELAPSED_DAYS,
    countDaysBetween(totals.firstEntryDate ?? asOfDate, asOfDate),
  );
  const remainingDayCount = countDaysBetween(asOfDate, lastDay);
  const extrapolate = (soFarCents: Cents): Cents =>
    soFarCents + applyRatio(soFarCents, remainingDayCount, elapsedDayCount);

  const paceProfitCents = extrapolate(totals.operatingProfitCents);
  const operatingProfitCents = expectedProfitCents ?? paceProfitCents;
  // Income and tips follow the profit: at the same margin when there is one, otherwise at their own pace.
  const followsProfit = expectedProfitCents !== null && totals.operatingProfitCents > 0;
  const project = (soFarCents: Cents): Cents =>
    followsProfit
      ? Math.max(soFarCents, applyRatio(soFarCents, operatingProfitCents, totals.operatingProfitCents))
      : extrapolate(soFarCents);

  return {
    elapsedDayCount,
    remainingDayCount,
    paceProfitCents,
    isUserProvided: expectedProfitCents !== null,
    activity: {
      incomeCents: Math.max(project(totals.incomeCents), operatingProfitCents),
      tipsCents: project(totals.tipsCents),
      operatingProfitCents,
    },
  };
}
