import { useField } from 'formik';
import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { getYear, type IsoDate } from '@/domain/dates';
import { useSelectedYear } from '@/store/hooks';

export function EntryDateField(): ReactElement {
  const year = getYear(useField<IsoDate>('date')[0].value);
  const selectedYear = useSelectedYear();
  return (
    <DateField
      name="date"
      label="Date"
      hint={year === selectedYear ? undefined : `Counts toward ${year}. You’re viewing ${selectedYear}.`}
    />
  );
}
