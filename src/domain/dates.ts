import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

/** A local calendar month, `YYYY-MM`. */
export type IsoMonth = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | Timestamp): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight on `date`. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for January through 11 for December. */
export function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** `items` must not be empty. */
export function getDateRange(items: readonly { date: IsoDate }[]): DateRange {
  const dates = items.map(({ date }) => date);
  return {
    firstDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    lastDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(toLocalDate(text).getTime());
}
