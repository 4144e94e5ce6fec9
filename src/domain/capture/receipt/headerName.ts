// Finds the merchant's name among the rows above the first amount.
import { listAmounts } from './amounts';
import { findKnownMerchant } from './knownMerchants';
import type { MentionedName } from './mentionedNames';
import {
  cleanName,
  hasBusinessType,
  hasGreeting,
  hasSloganWord,
  isContactDetail,
  isGenericName,
  isPossibleName,
  isTransactionDetail,
} from './nameText';
import type { Row } from './rows';
import { createSpellingKey, includesSpelling } from './spelling';
import { computeMedian } from './textLine';

/** A survey invitation can fill a dozen rows above the name. */
const MAX_HEADER_ROW_COUNT = 20;

/** A name, its second row and a slogan fit between the name and its address. */
const MAX_CONTACT_DISTANCE = 3;

/** In median text heights. Larger type adds no evidence. */
const MAX_SIZE = 2;

/** A shorter name occurs inside a web address by chance. */
const MIN_MENTIONED_LENGTH = 4;

const EVIDENCE_WEIGHTS = {
  size: 2,
  knownMerchant: 3,
  mention: 2.5,
  businessType: 1,
  possessive: 0.5,
  storeNumber: 1,
  greeting: 1,
  sloganWord: -1.5,
  lowerCase: -1,
  genericName: -2,
  belowDetails: -2.5,
  perEarlierCandidate: -0.4,
  perDistantRow: -0.8,
};

interface NameCandidate {
  name: string;
  key: string;
  rowIndex: number;
  /** Relative to the receipt's median text height. */
  size: number;
  isKnownMerchant: boolean;
  /** Another row repeats the name, in a greeting or a web address. */
  isMentioned: boolean;
}

interface ScoredCandidate extends NameCandidate {
  score: number;
}

export interface HeaderName {
  name: string;
  /** False when only its size and position suggest that the text is a name. */
  isConfirmed: boolean;
}

function listHeaderRows(rows: readonly Row[]): readonly Row[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const bodyIndex = topRows.findIndex(({ text }) => listAmounts(text).length > 0 && !hasSloganWord(text));
  return bodyIndex < 0 ? topRows : topRows.slice(0, bodyIndex);
}

function findDetailIndex(headerRows: readonly Row[], isDetail: (text: string) => boolean): number | null {
  const index = headerRows.findIndex(({ text }) => isDetail(text) && !isPossibleName(cleanName(text)));
  return index < 0 ? null : index;
}

/** A name may share its row with an address or a time, which is then a line of its own. */
function readName({ text, lines }: Row): string | undefined {
  const hasDetail = lines
    .slice(1)
    .some((line) => isContactDetail(line.text) || isTransactionDetail(line.text));
  return (hasDetail ? [lines[0]!.text] : [text, lines[0]!.text]).map(cleanName).find(isPossibleName);
}

function listCandidates(
  rows: readonly Row[],
  headerRows: readonly Row[],
  mentions: readonly MentionedName[],
): NameCandidate[] {
  const medianHeight = computeMedian(rows.flatMap((row) => row.lines.map((line) => line.height)));
  return headerRows.flatMap((row, rowIndex) => {
    const name = readName(row);
    if (!name) return [];
    const key = createSpellingKey(name);
    return {
      name,
      key,
      rowIndex,
      size: Math.max(...row.lines.map((line) => line.height)) / medianHeight,
      isKnownMerchant: findKnownMerchant(name) !== null,
      isMentioned: mentions.some((mention) => mention.rowIndex !== rowIndex && isSameName(key, mention.name)),
    };
  });
}

/** A web address or a greeting may shorten the name, or add to its end. */
function isSameName(key: string, mentionedName: string): boolean {
  const mentionedKey = createSpellingKey(mentionedName);
  return (
    Math.min(key.length, mentionedKey.length) >= MIN_MENTIONED_LENGTH &&
    (mentionedKey.startsWith(key) || includesSpelling(key, mentionedKey))
  );
}

function scoreText(
  { name, rowIndex, size, isKnownMerchant, isMentioned }: NameCandidate,
  rows: readonly Row[],
): number {
  const isGreeted = rows.slice(Math.max(0, rowIndex - 1), rowIndex + 1).some(({ text }) => hasGreeting(text));
  return (
    Math.min(size, MAX_SIZE) * EVIDENCE_WEIGHTS.size +
    (isKnownMerchant ? EVIDENCE_WEIGHTS.knownMerchant : 0) +
    (isMentioned ? EVIDENCE_WEIGHTS.mention : 0) +
    (hasBusinessType(name) ? EVIDENCE_WEIGHTS.businessType : 0) +
    (/\w's/i.test(name) ? EVIDENCE_WEIGHTS.possessive : 0) +
    (/# ?\d/.test(rows[rowIndex]!.text) ? EVIDENCE_WEIGHTS.storeNumber : 0) +
    (/^[a-z ]+$/.test(name) ? EVIDENCE_WEIGHTS.lowerCase : 0) +
    (isGenericName(name) ? EVIDENCE_WEIGHTS.genericName : 0) +
    (isGreeted ? EVIDENCE_WEIGHTS.greeting : 0) +
    (hasSloganWord(name) ? EVIDENCE_WEIGHTS.sloganWord : 0)
  );
}

/** The name is just above the address. Without an address it is at the top, above the transaction's details. */
function scorePosition(
  rowIndex: number,
  contactIndex: number | null,
  transactionIndex: number | null,
): number {
  const distance = Math.abs(rowIndex - (contactIndex ?? 0));
  const isBelowDetails = rowIndex > (contactIndex ?? transactionIndex ?? Infinity);
  return (
    (isBelowDetails ? EVIDENCE_WEIGHTS.belowDetails : 0) +
    Math.max(0, distance - MAX_CONTACT_DISTANCE) * EVIDENCE_WEIGHTS.perDistantRow
  );
}

/** A long name wraps onto a second row in the same large type, or ends in a row such as "Bar & Grill". */
function isContinuation(upper: ScoredCandidate, lower: ScoredCandidate): boolean {
  if (lower.rowIndex !== upper.rowIndex + 1) return false;
  if ([upper, lower].some(({ name }) => hasSloganWord(name))) return false;
  if (includesSpelling(upper.key, lower.key) || includesSpelling(lower.key, upper.key)) return false;
  const smallerSize = Math.min(upper.size, lower.size);
  return (
    (smallerSize > 1.2 && smallerSize > 0.75 * Math.max(upper.size, lower.size)) ||
    /(&|\b(and|of|the))$/i.test(upper.name) ||
    /^(&|and |by )/i.test(lower.name) ||
    (lower.score > upper.score &&
      upper.size > 0.75 * lower.size &&
      !lower.isKnownMerchant &&
      !lower.isMentioned) ||
    (hasBusinessType(lower.name) && !hasBusinessType(upper.name) && !/\d/.test(lower.name))
  );
}

function completeName(best: ScoredCandidate, candidates: readonly ScoredCandidate[]): string {
  // A logo often shows only part of the name that is printed below it, or is misread.
  const printedName = candidates.find(
    ({ key, rowIndex }) => rowIndex > best.rowIndex && includesSpelling(key, best.key),
  )?.name;
  if (printedName && !best.isKnownMerchant) return printedName;
  const upper = candidates.find((candidate) => isContinuation(candidate, best));
  const lower = candidates.find((candidate) => isContinuation(best, candidate));
  return upper && !best.isKnownMerchant
    ? `${upper.name} ${best.name}`
    : [best.name, lower?.name].join(' ').trim();
}

export function findHeaderName(rows: readonly Row[], mentions: readonly MentionedName[]): HeaderName | null {
  const headerRows = listHeaderRows(rows);
  const contactIndex = findDetailIndex(headerRows, isContactDetail);
  const transactionIndex = findDetailIndex(headerRows, isTransactionDetail);
  const candidates = listCandidates(rows, headerRows, mentions).map((candidate, index) => ({
    ...candidate,
    score:
      scoreText(candidate, rows) +
      scorePosition(candidate.rowIndex, contactIndex, transactionIndex) +
      index * EVIDENCE_WEIGHTS.perEarlierCandidate,
  }));
  const best = [...candidates].sort((left, right) => right.score - left.score)[0];
  if (!best || best.score <= 0) return null;
  const name = completeName(best, candidates);
  return { name, isConfirmed: best.isMentioned || hasBusinessType(name) || findKnownMerchant(name) !== null };
}
