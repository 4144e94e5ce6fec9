// Recognizers join a date to the time beside it ("4/17/2612:41"), which general date parsers reject.
import type { Row } from './rows';
import { extractLetters } from './textLine';
import { addDaysToDate, getYear, isIsoDate, type IsoDate } from '../../dates';
import { MONTH_NAMES } from '../../format';

const MAX_AGE_YEARS = 15;

const MONTH_ABBREVIATIONS = MONTH_NAMES.map((name) => name.slice(0, 3).toLowerCase());

const TIME = String.raw`(?:[01]?\d|2[0-3]): ?[0-5]\d`;
const MONTH_NAME = `(${MONTH_NAMES.map((name) => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')}|sept)\\.?`;
const MONTH = String.raw`(1[0-2]|0?[1-9])`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])`;
const SEPARATOR = ' ?[/.-] ?';
const YEAR = String.raw`(20\d\d(?!:)|\d\d(?![\d:]|\.\d)|\d\d(?=${TIME}))`;

type DateField = 'year' | 'month' | 'day';

/** Each pattern with the order of its groups. Only the first that matches a row is used. */
const DATE_FORMATS = (
  [
    [String.raw`(?<!\d)(20\d\d)${SEPARATOR}${MONTH}${SEPARATOR}${DAY}`, ['year', 'month', 'day']],
    [String.raw`(?<!\d)${MONTH}${SEPARATOR}${DAY}${SEPARATOR}${YEAR}`, ['month', 'day', 'year']],
    [String.raw`(?<!\d)${DAY}${SEPARATOR}${MONTH}${SEPARATOR}${YEAR}`, ['day', 'month', 'year']],
    // These two follow a register or check number without a space.
    [String.raw`${MONTH}/${DAY}/(20\d\d|\d\d)`, ['month', 'day', 'year']],
    [String.raw`(\d\d)-(\d\d)-(20\d\d)`, ['month', 'day', 'year']],
    [
      String.raw`${MONTH_NAME}[ /-]?${DAY}(?:st|nd|rd|th)?(?:[ ,.'"/-]{1,3}|(?=20\d\d))${YEAR}`,
      ['month', 'day', 'year'],
    ],
    // "Mar18'26 10:54" without its apostrophe.
    [String.raw`${MONTH_NAME} ?(\d\d)(\d\d) ?(?=${TIME})`, ['month', 'day', 'year']],
    [String.raw`(?<!\d)${DAY}[ /-]?${MONTH_NAME}[ ,'/-]{0,2}${YEAR}`, ['day', 'month', 'year']],
    [String.raw`(?<![a-z])${MONTH_NAME} ?${DAY}(?![\d.])`, ['month', 'day']],
    [String.raw`(?<![\d/])${MONTH}/${DAY},? (?=${TIME})`, ['month', 'day']],
  ] satisfies [string, DateField[]][]
).map(([source, fields]) => ({ pattern: new RegExp(source, 'gi'), fields }));

const TIME_PATTERN = new RegExp(TIME);

/** A reference number such as 1-01-4-18-0112 has more groups than a date. */
const REFERENCE_NUMBER_PATTERN = /(?<!\d)\d+(?:-\d+){3,}(?![\d:])/g;

const OTHER_DATE_PATTERN =
  /expir|expected|\bvalid|\b(exp|thru|through|until|before|ends|since|due)( ?(on|by|date))?\W*$|redeem|(return|deliver)\w* ?(date|by)|est\w*\W*deliver|\b(next|last) ?(visit|service)|birth|warranty|\borig\w*\W*(purchase|date|sale|rec)/i;
const RETURN_PATTERN = /return|exchange/i;
const START_DATE_PATTERN = /arriv|check\W?in\b|^\W*(in|entry|enter\w*|from|rental)\b|pick\W?up/i;
const PURCHASE_DATE_PATTERN = /date|depart|check\W?out|^\W*(out|exit)\b|paid|ordered|placed|purchased/i;

function repairCharacters(text: string): string {
  return text
    .replace(/[\dOoIl]{1,2}\/[\dOoIl]{1,2}\/[\dO]{2,4}/g, (date) =>
      date.replace(/o/gi, '0').replace(/[Il]/g, '1'),
    )
    .replace(/(?<=\d\/\d\d)[17](?=20\d\d)/, '/')
    .replace(/(?<=\b\d\d)[17*'|\\](?=\d\d\/20\d\d)/, '/')
    .replace(/0ct/gi, 'Oct')
    .replace(/n0v/gi, 'Nov')
    .replace(/ju[1i](?=y| ?\d\d)/gi, 'Jul')
    .replace(/(?<=[a-z]{3})O(?=\d')/g, '0');
}

function formatParts(year: number, month: string, day: string): IsoDate {
  const monthNumber = Number(month) || MONTH_ABBREVIATIONS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** A date without a year is its latest occurrence up to `latestDate`. */
function resolveDate(match: RegExpMatchArray, fields: readonly DateField[], latestDate: IsoDate): IsoDate {
  const [year, month = '', day = ''] = (['year', 'month', 'day'] as const).map((field) =>
    fields.includes(field) ? match[fields.indexOf(field) + 1] : undefined,
  );
  if (year) return formatParts(2000 + (Number(year) % 100), month, day);
  const date = formatParts(getYear(latestDate), month, day);
  return date <= latestDate ? date : formatParts(getYear(latestDate) - 1, month, day);
}

interface DateCandidate {
  date: IsoDate;
  score: number;
}

function scoreLabel(label: string, hasTime: boolean): number {
  // With a time, "Return" is the end of a rental and not a deadline.
  if (RETURN_PATTERN.test(label) && !hasTime) return -Infinity;
  if (OTHER_DATE_PATTERN.test(label)) return -Infinity;
  if (START_DATE_PATTERN.test(label)) return -2;
  return PURCHASE_DATE_PATTERN.test(label) ? 2 : 0;
}

function listCandidates(row: Row, previousRow: Row | undefined, latestDate: IsoDate): DateCandidate[] {
  const text = repairCharacters(row.text).replace(REFERENCE_NUMBER_PATTERN, '');
  const format = DATE_FORMATS.find(({ pattern }) => text.search(pattern) >= 0);
  if (!format) return [];
  const hasTime = TIME_PATTERN.test(text);
  const heading = previousRow && !hasTime && !/\d[/.:]\d/.test(previousRow.text) ? previousRow.text : '';
  let labelStart = 0;
  return [...text.matchAll(format.pattern)].map((match) => {
    const label = text.slice(labelStart, match.index);
    labelStart = match.index + match[0].length;
    // Up to three letters is a weekday or a code, and the row above is then the label.
    const labelScore = scoreLabel(extractLetters(label).length > 3 || !heading ? label : heading, hasTime);
    return {
      date: resolveDate(match, format.fields, latestDate),
      score: labelScore + (hasTime ? 3 : 0) + (format.fields.includes('year') ? 0 : -6),
    };
  });
}

/** Returns the date of the purchase, which is never a return-by, expiry or due date. */
export function findPurchaseDate(rows: readonly Row[], today: IsoDate): IsoDate | null {
  // The merchant's time zone can be a day ahead of the phone's.
  const latestDate = addDaysToDate(today, 1);
  const candidates = rows
    .flatMap((row, index) => listCandidates(row, rows[index - 1], latestDate))
    .filter(({ date }) => date <= latestDate && getYear(today) - getYear(date) <= MAX_AGE_YEARS)
    .filter(({ date, score }) => score > -Infinity && isIsoDate(date));
  return candidates.sort((left, right) => right.score - left.score)[0]?.date ?? null;
}
