// Reads numbers as recognizers write them: "1,200", "6:45", "11 99", "six forty-five", "a mile and a half".
import { createWordSet, QUANTITY_UNITS } from './vocabulary';
import { parseDecimal } from '../../money';

export interface SpokenNumber {
  value: number;
  /** `pair` is "six forty-five" or "6 45", and `clock` is "6:45". Both have the value 6.45. */
  format: 'integer' | 'decimal' | 'pair' | 'clock';
  unit: 'dollars' | 'miles' | null;
}

/** A value and the index of the first word after it. */
export interface Reading<Value = number> {
  value: Value;
  end: number;
}

type Words = readonly string[];

const SMALL_NUMBERS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBER_WORDS = new Map([
  ...SMALL_NUMBERS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

/** In descending order. */
const SCALES = [
  { factor: 1_000_000, words: createWordSet('million') },
  { factor: 1000, words: createWordSet('thousand, grand, k') },
  { factor: 100, words: createWordSet('hundred') },
];

const FRACTIONS = new Map([
  ['and a half', 0.5],
  ['and a quarter', 0.25],
  ['and three quarters', 0.75],
  ['and 1/2', 0.5],
  ['1/2', 0.5],
  ['1/4', 0.25],
  ['3/4', 0.75],
]);

/** Far above every input limit. A larger number, such as a card number, would not be exact in cents. */
const MAX_VALUE = 1e10;

const DOLLAR_WORDS = createWordSet('dollar, dollars, buck, bucks, usd');
const CENT_WORDS = createWordSet('cent, cents');
const MILE_WORDS = createWordSet('mile, miles, mi');
const MILE_MODIFIERS = createWordSet('business, work, total, more, roundtrip');
const WORDS_AFTER_IMPLIED_ONE = createWordSet('hundred, thousand, grand, million, dollar, buck, mile');

export function isUnitWord(word = ''): boolean {
  return DOLLAR_WORDS.has(word) || CENT_WORDS.has(word) || MILE_WORDS.has(word);
}

/** Reads a numeral, or number words up to ninety-nine. */
export function readSimpleNumber(words: Words, start: number): Reading | null {
  const word = words[start] ?? '';
  const value = NUMBER_WORDS.get(word) ?? parseDecimal(word)?.toNumber();
  if (value === undefined) return null;
  const ones = TENS.includes(word) ? (NUMBER_WORDS.get(words[start + 1] ?? '') ?? 0) : 0;
  return ones > 0 && ones < 10 ? { value: value + ones, end: start + 2 } : { value, end: start + 1 };
}

/** Adds "point five" or "and a half" to `whole`. */
function addFraction(words: Words, whole: Reading): Reading {
  for (const wordCount of [3, 2, 1]) {
    const fractionWords = words.slice(whole.end, whole.end + wordCount);
    const fraction = FRACTIONS.get(fractionWords.join(' '));
    // In "$9 3/4 plywood", the fraction is a size.
    const isSize = wordCount === 1 && !MILE_WORDS.has(words[whole.end + 1] ?? '');
    if (fraction && !isSize) return { value: whole.value + fraction, end: whole.end + fractionWords.length };
  }
  if (words[whole.end] !== 'point') return whole;
  let digits = '';
  let end = whole.end + 1;
  while (digits.length < 2) {
    const part = words[end] === 'oh' ? { value: 0, end: end + 1 } : readSimpleNumber(words, end);
    if (!part) break;
    digits += part.value;
    end = part.end;
  }
  return /^\d+$/.test(digits) ? { value: whole.value + Number(`0.${digits}`), end } : whole;
}

function readCoefficient(words: Words, start: number): Reading | null {
  if (words[start] === 'a' && WORDS_AFTER_IMPLIED_ONE.has(words[start + 1] ?? ''))
    return { value: 1, end: start + 1 };
  if (words[start] === 'hundred') return { value: 1, end: start };
  if (words[start] === 'half' && isUnitWord(words[start + 2])) return { value: 0.5, end: start + 2 };
  const whole = readSimpleNumber(words, start);
  return whole && addFraction(words, whole);
}

/** Reads a number that uses no scale larger than `SCALES[scaleIndex]`. */
function readCardinal(words: Words, start: number, scaleIndex = 0): Reading | null {
  const scale = SCALES[scaleIndex];
  if (!scale) return readCoefficient(words, start);
  const coefficient = readCardinal(words, start, scaleIndex + 1);
  if (!coefficient || !scale.words.has(words[coefficient.end] ?? '')) return coefficient;
  const value = coefficient.value * scale.factor;
  const end = coefficient.end + 1;
  const remainder = readCardinal(words, words[end] === 'and' ? end + 1 : end, scaleIndex + 1);
  return remainder && remainder.value < scale.factor && !CENT_WORDS.has(words[remainder.end] ?? '')
    ? { value: value + remainder.value, end: remainder.end }
    : addFraction(words, { value, end });
}

/** Reads the "forty-five" or "oh five" that follows a first number. */
function readTwoDigits(words: Words, start: number): Reading | null {
  const hasLeadingZero = words[start] === 'oh' || words[start] === 'o';
  const reading = readSimpleNumber(words, hasLeadingZero ? start + 1 : start);
  if (!reading || !Number.isInteger(reading.value) || QUANTITY_UNITS.has(words[reading.end] ?? ''))
    return null;
  const isTwoDigits = hasLeadingZero
    ? reading.value < 10
    : /^\d\d$/.test(words[start]!) ||
      (reading.value >= 10 && reading.value < 100 && NUMBER_WORDS.has(words[start]!));
  return isTwoDigits ? reading : null;
}

/** Reads "and 5 cents". */
function readCents(words: Words, start: number): Reading | null {
  const cents = readSimpleNumber(words, words[start] === 'and' ? start + 1 : start);
  return cents && cents.value < 100 && CENT_WORDS.has(words[cents.end] ?? '')
    ? { value: cents.value, end: cents.end + 1 }
    : null;
}

function createReading(
  { value, end }: Reading,
  unit: SpokenNumber['unit'],
  format: SpokenNumber['format'] = Number.isInteger(value) ? 'integer' : 'decimal',
): Reading<SpokenNumber> {
  return { value: { value, format, unit }, end };
}

function addCents(dollars: Reading, cents: Reading | null): Reading {
  return cents ? { value: dollars.value + cents.value / 100, end: cents.end } : dollars;
}

/** Returns null unless a unit or a number of cents follows `number`. */
function readUnit(words: Words, number: Reading): Reading<SpokenNumber> | null {
  const word = words[number.end] ?? '';
  const withUnit = { value: number.value, end: number.end + 1 };
  if (CENT_WORDS.has(word)) return createReading({ ...withUnit, value: number.value / 100 }, 'dollars');
  if (MILE_WORDS.has(word)) return createReading(addFraction(words, withUnit), 'miles');
  if (MILE_MODIFIERS.has(word) && MILE_WORDS.has(words[withUnit.end] ?? '')) return readUnit(words, withUnit);
  if (DOLLAR_WORDS.has(word)) {
    // "And 20" or "and a half" is part of the amount only when nothing follows, unlike "and 20 stamps".
    const withFraction = addFraction(words, withUnit);
    if (words[withUnit.end] === 'and' && withFraction.end === words.length)
      return createReading(withFraction, 'dollars');
    const endsAfterAnd =
      words[withUnit.end] === 'and' && readTwoDigits(words, withUnit.end + 1)?.end === words.length;
    const centsIndex = endsAfterAnd ? withUnit.end + 1 : withUnit.end;
    const cents = readCents(words, withUnit.end) ?? readTwoDigits(words, centsIndex);
    return createReading(
      addCents(withUnit, cents && !isUnitWord(words[cents.end]) ? cents : null),
      'dollars',
    );
  }
  const cents = readCents(words, number.end);
  return cents && createReading(addCents(number, cents), 'dollars');
}

/** "Two fifty" is 2.50, but "two fifty dollars" is 250 and "two fifty ninety-nine" is 250.99. */
function readPair(
  words: Words,
  first: Reading,
  second: Reading,
  format: 'pair' | 'clock',
): Reading<SpokenNumber> {
  const pair = addCents(first, second);
  const hundreds = { value: first.value * 100 + second.value, end: second.end };
  if (first.value >= 10) return readUnit(words, pair) ?? createReading(pair, null, format);
  const cents = readTwoDigits(words, second.end);
  return (
    readUnit(words, hundreds) ??
    createReading(cents ? addCents(hundreds, cents) : pair, null, cents ? 'decimal' : format)
  );
}

/** Reads the number that starts at `words[0]`, with its unit. */
export function readNumber(words: Words, hasDollarSign: boolean): Reading<SpokenNumber> | null {
  const [, hours, minutes] = /^(\d{1,2}):(\d\d)$/.exec(words[0] ?? '') ?? [];
  if (hours)
    return readPair(words, { value: Number(hours), end: 1 }, { value: Number(minutes), end: 1 }, 'clock');
  const first = readCardinal(words, 0);
  if (!first || first.value > MAX_VALUE) return null;
  if (hasDollarSign) {
    const end = DOLLAR_WORDS.has(words[first.end] ?? '') ? first.end + 1 : first.end;
    return createReading(addCents({ value: first.value, end }, readCents(words, end)), 'dollars');
  }
  const withUnit = readUnit(words, first);
  if (withUnit) return withUnit;
  if (words[0]!.includes('.')) return createReading(first, null, 'decimal');
  const second = Number.isInteger(first.value) && first.value < 1000 ? readTwoDigits(words, first.end) : null;
  // In "Pier 39 12 dollars", the unit belongs to the second number alone.
  const isSeparate = second && /^\d/.test(words[0]!) && isUnitWord(words[second.end]);
  return second && !isSeparate ? readPair(words, first, second, 'pair') : createReading(first, null);
}
