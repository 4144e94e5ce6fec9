import { format } from 'date-fns/format';

import { addDaysToDate, getMonthIndex, getYear, toLocalDate, type IsoDate } from './dates';
import type { Cents } from './money';

const MINUS_SIGN = '−';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats the absolute value with no symbol or grouping, as in "1200.50". */
export function formatPlainAmount(amountCents: Cents): string {
  const magnitude = Math.abs(amountCents);
  const remainder = magnitude % 100;
  return `${(magnitude - remainder) / 100}.${remainder < 10 ? '0' : ''}${remainder}`;
}

/** "$1,200.50", or "−$1,200.50". */
export function formatMoney(amountCents: Cents): string {
  const text = formatPlainAmount(amountCents);
  return `${amountCents < 0 ? MINUS_SIGN : ''}$${groupThousands(text.slice(0, -3))}${text.slice(-3)}`;
}

/** Like `formatMoney`, but omits ".00". */
export function formatShortMoney(amountCents: Cents): string {
  return formatMoney(amountCents).replace(/\.00$/, '');
}

/** Rounds to whole dollars: "$1,201". */
export function formatRoundedMoney(amountCents: Cents): string {
  return formatShortMoney(Math.sign(amountCents) * Math.round(Math.abs(amountCents) / 100) * 100);
}

/** "+$12.00" for a positive amount; otherwise like `formatMoney`. */
export function formatSignedMoney(amountCents: Cents): string {
  return `${amountCents > 0 ? '+' : ''}${formatMoney(amountCents)}`;
}

/** Formats a whole-dollar value from a rate table: "$184,500". */
export function formatDollars(dollars: number): string {
  return formatShortMoney(dollars * 100);
}

export function formatInteger(value: number): string {
  return groupThousands(String(Math.round(value)));
}

/** "1,018.4". */
export function formatMiles(miles: number): string {
  const text = miles.toFixed(1);
  return `${groupThousands(text.slice(0, -2))}${text.slice(-2)}`;
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** "1 draft", "2 drafts". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "Dec 30, 2026". */
export function formatDate(date: IsoDate): string {
  return `${formatMonthDay(date)}, ${getYear(date)}`;
}

/** "Dec 30". */
export function formatMonthDay(date: IsoDate): string {
  return `${MONTH_NAMES[getMonthIndex(date)]!.slice(0, 3)} ${Number(date.slice(8))}`;
}

/** "Wed, Dec 30". */
export function formatWeekdayDate(date: IsoDate): string {
  return format(toLocalDate(date), 'EEE, MMM d');
}

/** "Today", "Yesterday", "Dec 30" within the current year, otherwise "Dec 30, 2026". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, -1)) return 'Yesterday';
  return getYear(date) === getYear(today) ? formatMonthDay(date) : formatDate(date);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
