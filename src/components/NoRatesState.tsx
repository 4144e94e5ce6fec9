import type { ReactElement } from 'react';

import { getNearestTaxYear, TAX_YEARS } from '@/domain/tax/rates';
import { useAppStore } from '@/store/hooks';

import { EmptyState } from './EmptyState';
import { useWriteAction } from './useWriteAction';

/** What a tax screen shows for a year without rate tables. */
export function NoRatesState({ year }: { year: number }): ReactElement {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const nearestYear = getNearestTaxYear(year);
  return (
    <EmptyState
      icon="calendar-outline"
      title={`Rates for ${year} are not in this version`}
      message={`Your entries are saved and totaled. Tax estimates cover ${Math.min(...TAX_YEARS)} to ${Math.max(...TAX_YEARS)}.`}
      action={{
        label: `Show ${nearestYear}`,
        onPress: () => runWrite(() => store.updatePreferences({ selectedYear: nearestYear })),
      }}
    />
  );
}
