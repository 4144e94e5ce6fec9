import { findMerchant } from '../merchants';
import { convertToTitleCase } from '../titleCase';
import { listAmounts } from './amounts';
import type { Row } from './rows';
import { computeMedian, extractLetters } from './textLine';

const MAX_HEADER_ROW_COUNT = 10;

const GREETING_PATTERN =
  /^(welcome ?(back ?)?to|(your ?)?receipt ?from|thank(s| ?you) ?for ?(choosing|visiting|(shopping|dining|eating|riding) ?(at|with)?))\W*/i;

const NAME_SUFFIX_PATTERN =
  / ?((?<!^the.*)store ?#? ?\d.*|\b(unit|no\.?) ?#? ?\d.*|#.*|\(?\d{3}\)?[ .-]?\d{3}[ .-]\d{4}.*| \d{3,}| is your .*)$/i;

const ADDRESS_PATTERNS = [
  /^\d{1,6}[a-z-]? ?.*(\b(st|rd|dr|ln|ct|pl|way)\b|street|ave(nue|\b)|road\b|blvd|boulevard|drive|lane|hwy|highway|pkwy|parkway|plaza|broadway|route|suite)/i,
  /[a-z][,. ] ?[a-z]{2}[,.]? ?\d{5}|[A-Za-z], ?[A-Z]{2}\.?$|[A-Z]{2}\d{5}|^p\.? ?o\.? ?box/,
];

/** These match the letters alone. */
const BOILERPLATE_PATTERN =
  /^(welcome|thank|please|hello|tel$|phone|fax$|duplicate|reprint|(sales?|your|guest|customer|tax)?(receipt|invoice|check|bill)$|sale$|refund$|return$|purchase$|order|ticket|store$|us$|withus)|(customer|merchant|guest|store)copy|survey|feedback|chancetowin|^(dinein|takeout|togo|carryout|forhere|drivethru)/;
const TRANSACTION_PATTERN =
  /^(server|cashier|table|tbl|check|chk|guests?|date|host|station|register|trans)\b|\d ?[/:] ?\d\d/i;
const SLOGAN_PATTERN = /\b(you|your|our|we|us|for|get|more|save|since|every\w*|lowest|better|how)\b|!$/i;
const WEBSITE_PATTERN = /(?:www\.)?([a-z0-9-]{3,})\.(?:com|net|org)\b/i;

const BUSINESS_TYPE_PATTERN =
  /restaurant|ristorante|caf[eé]|coffee|grill|kitchen|bistro|diner|pizz|taqueria|cantina|bakery|deli\b|\bbar\b|\bpub\b|tavern|brew|steak|sushi|bbq|burger|cuisine|food|eatery|buffet|trattoria|lounge|saloon|house|market|hardware|supply|lumber|hotel|\binn\b|motel|suites|parking|garage|pharmacy|\b(inc|llc|co|company)\b/i;

interface NameCandidate {
  name: string;
  rowIndex: number;
  /** Relative to the receipt's median text height. */
  size: number;
  score: number;
}

function cleanName(text: string): string {
  return text
    .replace(/^[^\wÀ-ÿ&]+/, '')
    .replace(GREETING_PATTERN, '')
    .replace(NAME_SUFFIX_PATTERN, '')
    .replace(/[^\wÀ-ÿ&)]+$/, '');
}

function isAddress(text: string): boolean {
  const hasStreetNumber = /^\d{3,6} ?[a-z]/i.test(text) && !BUSINESS_TYPE_PATTERN.test(text);
  return hasStreetNumber || ADDRESS_PATTERNS.some((pattern) => pattern.test(text));
}

function isPossibleName(name: string): boolean {
  const letters = extractLetters(name);
  if (BOILERPLATE_PATTERN.test(letters) || WEBSITE_PATTERN.test(name) || isAddress(name)) return false;
  if (TRANSACTION_PATTERN.test(name) && !BUSINESS_TYPE_PATTERN.test(name)) return false;
  return (letters.length >= 3 && letters.length >= name.length / 2) || findMerchant(name) !== null;
}

/** The header ends at the first row with an amount. */
function listHeaderRows(rows: readonly Row[]): readonly Row[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const bodyIndex = topRows.findIndex(
    ({ text }) => listAmounts(text).length > 0 && !SLOGAN_PATTERN.test(text),
  );
  return bodyIndex < 0 ? topRows : topRows.slice(0, bodyIndex);
}

function listCandidates(rows: readonly Row[]): NameCandidate[] {
  const medianHeight = computeMedian(rows.flatMap((row) => row.lines.map((line) => line.height)));
  const headerRows = listHeaderRows(rows);
  const detailsIndex = headerRows.findIndex(({ text }) => isAddress(text) || TRANSACTION_PATTERN.test(text));
  return headerRows.flatMap(({ text, lines }, rowIndex) => {
    const name = [text, lines[0]!.text].map(cleanName).find(isPossibleName);
    if (!name) return [];
    const size = Math.max(...lines.map((line) => line.height)) / medianHeight;
    const isIntroduced = [text, rows[rowIndex - 1]?.text ?? ''].some((row) => GREETING_PATTERN.test(row));
    const score =
      Math.min(size, 2) * 2 -
      rowIndex * 0.4 +
      (findMerchant(name) ? 3 : 0) +
      (BUSINESS_TYPE_PATTERN.test(name) ? 1 : 0) +
      (isIntroduced ? 1 : 0) -
      (SLOGAN_PATTERN.test(name) ? 1.5 : 0) -
      (detailsIndex >= 0 && rowIndex > detailsIndex ? 2.5 : 0);
    return [{ name, rowIndex, size, score }];
  });
}

/** A long name wraps onto a second row in the same large type, or ends in a row such as "Bar & Grill". */
function isContinuation(upper: NameCandidate, lower: NameCandidate): boolean {
  if (lower.rowIndex !== upper.rowIndex + 1) return false;
  if ([upper, lower].some(({ name }) => SLOGAN_PATTERN.test(name))) return false;
  const [upperLetters, lowerLetters] = [extractLetters(upper.name), extractLetters(lower.name)];
  if (upperLetters.includes(lowerLetters) || lowerLetters.includes(upperLetters)) return false;
  const smallerSize = Math.min(upper.size, lower.size);
  return (
    (smallerSize > 1.2 && smallerSize > 0.75 * Math.max(upper.size, lower.size)) ||
    /(&|\b(and|of|the))$/i.test(upper.name) ||
    /^(&|and |by )/i.test(lower.name) ||
    (lower.score > upper.score && upper.size > 0.75 * lower.size && !findMerchant(lower.name)) ||
    (BUSINESS_TYPE_PATTERN.test(lower.name) &&
      !BUSINESS_TYPE_PATTERN.test(upper.name) &&
      !/\d/.test(lower.name))
  );
}

function findHeaderName(rows: readonly Row[]): string | null {
  const candidates = listCandidates(rows);
  const best = [...candidates].sort((left, right) => right.score - left.score)[0];
  if (!best || best.score <= 0) return null;
  // A logo often shows only part of the name that is printed below it.
  const fullName = candidates.find(
    ({ name, rowIndex }) =>
      rowIndex > best.rowIndex && extractLetters(name).includes(extractLetters(best.name)),
  )?.name;
  if (fullName && !findMerchant(best.name)) return fullName;
  const upper = candidates.find((candidate) => isContinuation(candidate, best));
  const lower = candidates.find((candidate) => isContinuation(best, candidate));
  return upper ? `${upper.name} ${best.name}` : [best.name, lower?.name].join(' ').trim();
}

/**
 * A logo is often unreadable, but the footer may thank the customer by the merchant's name or give its site.
 * The site of a payment processor or a point-of-sale vendor is not the merchant's.
 */
function findMentionedName(rows: readonly Row[]): string | null {
  const names = rows.flatMap(({ text }) => {
    if (GREETING_PATTERN.test(text)) return cleanName(text);
    const merchant = findMerchant(WEBSITE_PATTERN.exec(text)?.[1] ?? '');
    return merchant && merchant.categoryId !== 'fees' && merchant.categoryId !== 'software'
      ? merchant.name
      : [];
  });
  return names.find(isPossibleName) ?? null;
}

/** A well-known name inside a longer one, as in "Shell Beach Cafe", may be another business. */
function formatName(name: string): string {
  const knownName = findMerchant(name)?.name;
  const isSameName = knownName && extractLetters(knownName) === extractLetters(name);
  if (isSameName) return knownName;
  return convertToTitleCase(name === name.toLowerCase() ? name.toUpperCase() : name);
}

export function findMerchantName(rows: readonly Row[]): string | null {
  const name = findHeaderName(rows) ?? findMentionedName(rows);
  return name && formatName(name);
}
