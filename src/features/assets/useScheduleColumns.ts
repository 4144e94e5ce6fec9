import type { Books } from '@/domain/ledger/books';
import { getNearestTaxYear } from '@/domain/tax/rates';
import { getYearEstimate } from '@/domain/tax/yearEstimate';
import { useToday } from '@/store/hooks';

import type { ScheduleColumn } from './ScheduleTable';

/** Returns an asset's schedules as seen from `year`: none if it is not depreciated, and California's for a resident. */
export function useScheduleColumns(books: Books, assetId: string, year: number): ScheduleColumn[] {
  const { profile, fullYear } = getYearEstimate(books, getNearestTaxYear(year), useToday())!;
  return (['federal', 'california'] as const).flatMap((jurisdiction) => {
    const schedule = fullYear.depreciation[jurisdiction].find(({ asset }) => asset.id === assetId);
    const isShown = jurisdiction === 'federal' || profile.isCaliforniaResident;
    return schedule && isShown ? { jurisdiction, schedule } : [];
  });
}
