import type { DateOrder } from './columnMapping';
import type { IsoDate } from '../../dates';
import { MONTH_NAMES } from '../../format';

const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
export const MILLISECONDS_PER_DAY = 86_400_000;

/** A spreadsheet counts days from 1899-12-30. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const TIME_SUFFIX = /(?:T|,?\s{1,4}(?:at )?)\d\d?:\d\d[^,;|\t]{0,40}$/;
const DECORATION = /^(?:=?["']|pending\W+|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+)|"$/gi;
const NUMERIC_DATE = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)(?:\d{6}(?:\.\d+)?(?:\[.*\])?)?$/;
const MONTH_NAME_FIRST_DATE = /^([a-z]{3,9})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/i;
const DAY_FIRST_NAMED_DATE = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)$/i;
const SPREADSHEET_SERIAL = /^4\d{4}(?:\.\d+)?$/;

function buildDate(yearText: string, month: number, day: number): IsoDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const monthLength = month === 2 && year % 4 === 0 ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
  if (year < MIN_YEAR || year > MAX_YEAR || day < 1 || day > monthLength) return null;
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

/** Returns 0 for a word that is not a month. */
function getMonthNumber(name: string): number {
  return MONTH_NAMES.findIndex((month) => month.toLowerCase().startsWith(name.toLowerCase())) + 1;
}

/** The date is taken as written: a time zone never moves it. */
export function removeTime(cell: string): string {
  return cell.includes(':') ? cell.replace(TIME_SUFFIX, '') : cell;
}

/** `dateOrder` applies only to a numeric date that ends in its year. */
export function parseDateCell(cell: string, dateOrder: DateOrder): IsoDate | null {
  const text = removeTime(cell.trim().replace(DECORATION, ''));
  let match = NUMERIC_DATE.exec(text);
  if (match) {
    const [month, day] = dateOrder === 'monthFirst' ? [match[1], match[2]] : [match[2], match[1]];
    return buildDate(match[3]!, Number(month), Number(day));
  }
  match = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) return buildDate(match[1]!, Number(match[2]), Number(match[3]));
  match = MONTH_NAME_FIRST_DATE.exec(text);
  if (match) return buildDate(match[3]!, getMonthNumber(match[1]!), Number(match[2]));
  match = DAY_FIRST_NAMED_DATE.exec(text);
  return match && buildDate(match[3]!, getMonthNumber(match[2]!), Number(match[1]));
}

/** Also accepts a spreadsheet's day number, which outside the date column could be an amount or an id. */
export function parseDateColumnCell(cell: string, dateOrder: DateOrder): IsoDate | null {
  if (!SPREADSHEET_SERIAL.test(cell.trim())) return parseDateCell(cell, dateOrder);
  return new Date(SPREADSHEET_EPOCH + Number(cell) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isDateCell(cell: string): boolean {
  return /\d/.test(cell) && (parseDateCell(cell, 'monthFirst') ?? parseDateCell(cell, 'dayFirst')) !== null;
}
