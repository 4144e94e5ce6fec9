import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import type { IsoDate } from '@/domain/dates';
import { formatMonthDay } from '@/domain/format';
import type { TemplateFrequency } from '@/domain/ledger/records';
import type { TemplateFormValues } from '@/domain/ledger/templateForm';
import { findFirstRepeatDate } from '@/domain/ledger/templates';
import { findOccurrenceAfter, resolveAnchorDate } from '@/domain/ledger/templateSchedule';
import { useToday } from '@/store/hooks';

import { FREQUENCY_LABELS } from './frequencyLabels';

/** `repeat` starts from an entry that is already in the books. */
export type TemplateFormMode = 'new' | 'repeat' | 'edit';

const FREQUENCY_OPTIONS = Object.entries(FREQUENCY_LABELS).map(([value, label]) => ({
  value: value as TemplateFrequency,
  label,
}));

function describeSchedule(values: TemplateFormValues, today: IsoDate): string {
  const { frequency, nextDate } = values;
  const schedule = { frequency, anchorDate: resolveAnchorDate(values, nextDate) };
  const secondDate = findOccurrenceAfter(schedule, nextDate);
  const thirdDate = findOccurrenceAfter(schedule, secondDate);
  const laterDates = `Then ${formatMonthDay(secondDate)}, ${formatMonthDay(thirdDate)} and so on.`;
  return nextDate < today && values.isActive
    ? `${laterDates} Each date up to today gets a draft now.`
    : laterDates;
}

export function ScheduleFields({ mode }: { mode: TemplateFormMode }): ReactElement {
  const { values, setValues, setFieldValue } = useFormikContext<TemplateFormValues>();
  const today = useToday();

  function selectFrequency(frequency: TemplateFrequency): void {
    const isDateProposed = mode === 'repeat' && values.nextDate === findFirstRepeatDate(values, today);
    const nextDate = isDateProposed ? findFirstRepeatDate({ ...values, frequency }, today) : values.nextDate;
    setValues({ ...values, frequency, nextDate });
  }

  return (
    <Section title="Repeats">
      <SegmentedControl options={FREQUENCY_OPTIONS} value={values.frequency} onChange={selectFrequency} />
      <ListCard>
        <DateField name="nextDate" label="Next date" hint={describeSchedule(values, today)} />
        {mode === 'edit' && (
          <SwitchRow
            title="Paused"
            subtitle="Skips each date until you resume"
            isOn={!values.isActive}
            onChange={(isPaused) => setFieldValue('isActive', !isPaused)}
          />
        )}
      </ListCard>
    </Section>
  );
}
