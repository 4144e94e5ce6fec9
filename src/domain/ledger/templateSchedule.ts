import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';

import { addDaysToDate, countDaysBetween, toIsoDate, toLocalDate, type IsoDate } from '../dates';
import type { Template, TemplateFrequency } from './records';

export type Schedule = Pick<Template, 'anchorDate' | 'frequency'>;

const MAX_PERIOD_DAYS: Record<TemplateFrequency, number> = { weekly: 7, monthly: 31, quarterly: 92 };

/** Each occurrence counts from the anchor, so a short month does not shift the ones after it. */
function getOccurrence({ anchorDate, frequency }: Schedule, index: number): IsoDate {
  const anchor = toLocalDate(anchorDate);
  if (frequency === 'weekly') return toIsoDate(addWeeks(anchor, index));
  return toIsoDate(addMonths(anchor, frequency === 'monthly' ? index : 3 * index));
}

/** Returns the first occurrence on or after `date`. */
export function findOccurrenceFrom(schedule: Schedule, date: IsoDate): IsoDate {
  const dayCount = Math.max(0, countDaysBetween(schedule.anchorDate, date));
  let index = Math.floor(dayCount / MAX_PERIOD_DAYS[schedule.frequency]);
  while (getOccurrence(schedule, index) < date) index += 1;
  return getOccurrence(schedule, index);
}

export function findOccurrenceAfter(schedule: Schedule, date: IsoDate): IsoDate {
  return findOccurrenceFrom(schedule, addDaysToDate(date, 1));
}

/** Returns `nextDate` and the occurrences after it, through `today`. */
export function listDueDates(schedule: Schedule & Pick<Template, 'nextDate'>, today: IsoDate): IsoDate[] {
  const dueDates: IsoDate[] = [];
  for (let date = schedule.nextDate; date <= today; date = findOccurrenceAfter(schedule, date))
    dueDates.push(date);
  return dueDates;
}

/** Keeps the anchor when `nextDate` is one of its occurrences, so February 28 still leads to March 31. */
export function resolveAnchorDate(schedule: Schedule, nextDate: IsoDate): IsoDate {
  return findOccurrenceFrom(schedule, nextDate) === nextDate ? schedule.anchorDate : nextDate;
}
