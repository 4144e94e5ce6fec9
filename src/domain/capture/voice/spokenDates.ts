// Reads dates, always into the past. A general date parser would also read "6:45" and "1500" as a time and a year.
import { subMonths } from 'date-fns/subMonths';

import { isUnitWord, readSimpleNumber, type Reading } from './numbers';
import { createWordSet, STREET_WORDS } from './vocabulary';
import { addDaysToDate, getYear, isIsoDate, toIsoDate, toLocalDate, type IsoDate } from '../../dates';
import { MONTH_NAMES } from '../../format';

type Words = readonly string[];
type DateReader = (words: Words, start: number, today: IsoDate) => Reading<IsoDate> | null;

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const DAY_PARTS = createWordSet('morning, afternoon, evening, night');
const COMMON_FRACTIONS = createWordSet('1/2, 1/4, 3/4, 1/8, 3/8, 5/8, 7/8');

/** The number of earlier years that a spoken year may name. Any other four-digit number is not a year. */
const MAX_YEARS_BACK = 5;

const DAYS_AGO = Object.entries({
  'the day before yesterday': 2,
  'day before yesterday': 2,
  'a couple of days ago': 2,
  'a couple days ago': 2,
  yesterday: 1,
  yesterdays: 1,
  'last night': 1,
  today: 0,
  tonight: 0,
  'this morning': 0,
  'this afternoon': 0,
  'this evening': 0,
  'this week': 0,
  'last week': 7,
}).map(([phrase, dayCount]) => ({ words: phrase.split(' '), dayCount }));

/** A bare "Christmas" or "Halloween" is absent, because it more often describes the purchase. */
const HOLIDAYS = [
  { words: ['christmas', 'eve'], month: 12, day: 24 },
  { words: ['christmas', 'day'], month: 12, day: 25 },
  { words: ['new', 'years', 'eve'], month: 12, day: 31 },
  { words: ['new', 'years', 'day'], month: 1, day: 1 },
];

function hasWordsAt(words: Words, start: number, expectedWords: Words): boolean {
  return expectedWords.every((word, offset) => words[start + offset] === word);
}

function skipWord(words: Words, index: number, word: string): number {
  return words[index] === word ? index + 1 : index;
}

const readNamedDay: DateReader = (words, start, today) => {
  // "Paid for last week" dates the work and not the payment.
  if (hasWordsAt(words, start - 1, ['for', 'last', 'week'])) return null;
  const entry = DAYS_AGO.find((candidate) => hasWordsAt(words, start, candidate.words));
  return entry ? { value: addDaysToDate(today, -entry.dayCount), end: start + entry.words.length } : null;
};

const readTimeAgo: DateReader = (words, start, today) => {
  const count = words[start] === 'a' ? { value: 1, end: start + 1 } : readSimpleNumber(words, start);
  if (!count || words[count.end + 1] !== 'ago' || !Number.isInteger(count.value) || count.value > 365)
    return null;
  const end = count.end + 2;
  const unit = words[count.end]!.replace(/s$/, '');
  if (unit === 'month') return { value: toIsoDate(subMonths(toLocalDate(today), count.value)), end };
  if (unit !== 'day' && unit !== 'week') return null;
  return { value: addDaysToDate(today, -count.value * (unit === 'week' ? 7 : 1)), end };
};

function readOrdinal(words: Words, start: number): Reading | null {
  const word = words[start] ?? '';
  if (/^\d\d?(st|nd|rd|th)$/.test(word)) return { value: parseInt(word, 10), end: start + 1 };
  if (word === 'thirtieth') return { value: 30, end: start + 1 };
  const tens = word === 'twenty' || word === 'thirty' ? readSimpleNumber([word], 0)!.value : 0;
  const index = tens ? start + 1 : start;
  const ones = ORDINALS.indexOf(words[index] ?? '') + 1;
  return ones > 0 ? { value: tens + ones, end: index + 1 } : null;
}

/** Returns 1 to 12, or 0 for another word. */
function getMonthNumber(word = ''): number {
  const isAbbreviation = word.length === 3 || word === 'sept';
  return MONTHS.findIndex((month) => (isAbbreviation ? month.startsWith(word) : month === word)) + 1;
}

function formatIsoDate(year: number, month: number, day: number): string {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns the first candidate that exists in the calendar and is not after `today`. */
function selectPastDate(candidates: string[], end: number, today: IsoDate): Reading<IsoDate> | null {
  const value = candidates.find((date) => isIsoDate(date) && date <= today);
  return value ? { value, end } : null;
}

/** Resolves a month and a day that end at `day.end`, where a year may follow. */
function resolveMonthDay(words: Words, month: number, day: Reading, today: IsoDate): Reading<IsoDate> | null {
  const years = Array.from({ length: MAX_YEARS_BACK + 1 }, (_, offset) => getYear(today) - offset);
  const spokenYear = years.find((year) => String(year) === words[day.end] && !isUnitWord(words[day.end + 1]));
  if (!spokenYear) {
    return selectPastDate(
      years.map((year) => formatIsoDate(year, month, day.value)),
      day.end,
      today,
    );
  }
  const value = formatIsoDate(spokenYear, month, day.value);
  return isIsoDate(value) ? { value, end: day.end + 1 } : null;
}

/** "March 3rd", "March the third", "March 3, 2026". In "paid April 20 dollars", April is a person. */
const readMonthFirst: DateReader = (words, start, today) => {
  const month = getMonthNumber(words[start]);
  if (!month) return null;
  const ordinal = readOrdinal(words, skipWord(words, start + 1, 'the'));
  const day = ordinal ?? readSimpleNumber(words, start + 1);
  if (!day || (!ordinal && (isUnitWord(words[day.end]) || words[day.end] === 'hundred'))) return null;
  return resolveMonthDay(words, month, day, today);
};

/** "The 3rd of March", or "on the 3rd" for the latest such day. */
const readDayFirst: DateReader = (words, start, today) => {
  const day = readOrdinal(words, skipWord(words, start, 'the'));
  if (!day) return null;
  const month = words[day.end] === 'of' ? getMonthNumber(words[day.end + 1]) : 0;
  if (month) return resolveMonthDay(words, month, { value: day.value, end: day.end + 2 }, today);
  if (!hasWordsAt(words, start - 1, ['on', 'the']) || STREET_WORDS.has(words[day.end] ?? '')) return null;
  const months = [0, 1, 2].map((offset) => subMonths(toLocalDate(today), offset));
  const candidates = months.map((date) => formatIsoDate(date.getFullYear(), date.getMonth() + 1, day.value));
  return selectPastDate(candidates, day.end, today);
};

/** "On New Year's Eve" is a date, and "for a New Year's Eve party" is not. */
const readHoliday: DateReader = (words, start, today) => {
  if (words[start - 1] !== 'on') return null;
  const holiday = HOLIDAYS.find((candidate) => hasWordsAt(words, start, candidate.words));
  if (!holiday) return null;
  return resolveMonthDay(
    words,
    holiday.month,
    { value: holiday.day, end: start + holiday.words.length },
    today,
  );
};

/** "3/15" or "3/15/26". */
const readNumericDate: DateReader = (words, start, today) => {
  const word = words[start] ?? '';
  const [, month, day, year] = /^(\d\d?)\/(\d\d?)(?:\/(?:20)?(\d\d))?$/.exec(word) ?? [];
  if (!month || (COMMON_FRACTIONS.has(word) && words[start - 1] !== 'on')) return null;
  const date = resolveMonthDay(
    year ? [`20${year}`] : [],
    Number(month),
    { value: Number(day), end: 0 },
    today,
  );
  return date && { value: date.value, end: start + 1 };
};

/** "Friday" is the latest one, today included. "Last Friday" excludes today. */
const readWeekday: DateReader = (words, start, today) => {
  const index = skipWord(words, skipWord(words, skipWord(words, start, 'this'), 'past'), 'last');
  const weekday = WEEKDAYS.indexOf(words[index] ?? '');
  if (weekday < 0) return null;
  const calendarDate = readMonthFirst(words, index + 1, today) ?? readDayFirst(words, index + 1, today);
  if (calendarDate) return calendarDate;
  const daysIntoWeek = toLocalDate(today).getDay() - weekday;
  const suffixIndex = skipWord(words, index + 1, 'of');
  if (hasWordsAt(words, suffixIndex, ['last', 'week'])) {
    return { value: addDaysToDate(today, -daysIntoWeek - 7), end: suffixIndex + 2 };
  }
  const excludesToday = index > start && words[index - 1] !== 'this';
  const dayCount = (daysIntoWeek + 7) % 7 || (excludesToday ? 7 : 0);
  return { value: addDaysToDate(today, -dayCount), end: index + 1 };
};

const DATE_READERS = [
  readNamedDay,
  readTimeAgo,
  readWeekday,
  readMonthFirst,
  readDayFirst,
  readHoliday,
  readNumericDate,
];

/** Reads the date that starts at `words[start]`, with a leading "on" and a trailing "morning". */
export function readDate(words: Words, start: number, today: IsoDate): Reading<IsoDate> | null {
  for (const readForm of DATE_READERS) {
    const date = readForm(words, skipWord(words, start, 'on'), today);
    if (date) return DAY_PARTS.has(words[date.end] ?? '') ? { ...date, end: date.end + 1 } : date;
  }
  return null;
}
