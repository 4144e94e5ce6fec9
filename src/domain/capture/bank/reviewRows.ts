// Turns a parsed file into the rows that the user reviews.
import {
  listKnownRecords,
  markDuplicates,
  type KnownBooks,
  type MatchableRow,
  type MoneyEntryKind,
} from './duplicates';
import { computeImportHash } from './importHash';
import { memoizeByText } from './memoizeByText';
import type { BankFile, BankRow } from './parseBankCsv';
import { markPayoutOverlaps } from './payouts';
import type { TransferType } from './transfers';
import { computeDigest } from '../../hash';
import type { Books } from '../../ledger/books';
import { sumBy, type Cents } from '../../money';
import { createCategorizer } from '../categorizer';

/** A reason to start unchecked, other than a duplicate or a transfer. */
export type ExclusionReason = 'pending' | 'interest' | 'paycheck' | 'benefit' | 'previouslyExcluded';

export interface ReviewRow extends MatchableRow {
  /** The row's position in `Review.rows`. */
  index: number;
  transferType: TransferType | null;
  categoryId: string | null;
  exclusionReason: ExclusionReason | null;
  isSelected: boolean;
}

export interface Review {
  /** Identifies the file's transactions. It is the first part of the import's id. */
  fileDigest: string;
  rows: ReviewRow[];
  /** The payees whose category becomes a keyword rule on approval. */
  rulePayees: readonly string[];
}

type ReviewBooks = KnownBooks & Pick<Books, 'keywordRules'>;

const INTEREST_CREDIT =
  /^(?:\w+ ){0,2}(?:interest|dividends?)(?: (?:paid|earned|payment|credit|deposit)\b|$| ·)/i;

const PAYCHECK = /\b(?:payroll|payrll|paycheck|salary)\b/i;

const BENEFIT = /\b(?:ss[ai]|va\w*) +treas|soc sec\b|unemploy|\bui (?:ben|dep|dir|pay)|child support/i;

function getEntryKind({ kind, amountCents }: BankRow): MoneyEntryKind | null {
  if (kind === 'transfer') return null;
  if (kind === 'refund') return amountCents > 0 ? 'expense' : 'income';
  return kind;
}

function getExclusionReason({ isPending, kind, maskedText }: BankRow): ExclusionReason | null {
  if (kind === 'transfer') return null;
  // A pending amount can still change, and would then not match its posted row in a later file.
  if (isPending) return 'pending';
  if (kind !== 'income') return null;
  if (INTEREST_CREDIT.test(maskedText)) return 'interest';
  if (BENEFIT.test(maskedText)) return 'benefit';
  return PAYCHECK.test(maskedText) ? 'paycheck' : null;
}

function createRowCategorizer(books: ReviewBooks): (row: BankRow) => string | null {
  const categorize = createCategorizer(books);
  const hasNumericRule = [...books.keywordRules.values()].some(({ keyword }) => /\d\d/.test(keyword));
  const getPayeeCategorizer = memoizeByText((payee) => memoizeByText((text) => categorize(payee, text)));
  return (row) => getPayeeCategorizer(row.payee)(hasNumericRule ? row.description : row.maskedText);
}

/** A bank row gives one review row, plus one for its fee and one for its refunded part. */
function buildRows(file: BankFile, books: ReviewBooks): ReviewRow[] {
  const categorize = createRowCategorizer(books);
  const isFromProcessor = file.isProcessor;
  const rows: ReviewRow[] = [];

  function addRow(
    row: BankRow,
    amountCents: Cents,
    description: string,
    entryKind: MoneyEntryKind | null,
  ): ReviewRow {
    const reviewRow: ReviewRow = {
      index: rows.length,
      date: row.date,
      amountCents,
      description,
      payee: row.payee,
      isFromProcessor,
      entryKind,
      transferType: entryKind === null ? row.transferType : null,
      categoryId: null,
      match: null,
      exclusionReason: getExclusionReason(row),
      isSelected: false,
    };
    if (amountCents !== 0) rows.push(reviewRow);
    return reviewRow;
  }

  file.rows.forEach((row) => {
    const entryKind = getEntryKind(row);
    const grossCents = file.isNetOfFees ? row.amountCents - row.feeCents : row.amountCents;
    const mainRow = addRow(row, grossCents, row.description, entryKind);
    if (entryKind === 'expense') mainRow.categoryId = categorize(row);
    if (row.refundedCents !== 0) addRow(row, -row.refundedCents, `Refund · ${row.description}`, 'income');
    if (row.feeCents !== 0) {
      const feeRow = addRow(row, row.feeCents, `Fee · ${row.description}`, 'expense');
      feeRow.categoryId = 'fees';
      feeRow.payee = file.processorName ?? 'Payment processing';
    }
  });
  return rows;
}

function computeFileDigest(rows: readonly ReviewRow[]): string {
  const totalCents = sumBy(rows, (row) => row.amountCents);
  const edgeHashes = [...rows.slice(0, 1), ...rows.slice(-1)].map(computeImportHash);
  return computeDigest([rows.length, totalCents, ...edgeHashes].join());
}

function wasImportedBefore(books: ReviewBooks, fileDigest: string): boolean {
  return [...books.drafts.values()].some(
    (draft) => draft.kind !== 'conflict' && draft.importId?.startsWith(fileDigest),
  );
}

/** True for a row that starts unchecked, and that selecting its whole group leaves unchecked. */
export function isFlagged(row: ReviewRow): boolean {
  return row.entryKind === null || row.match !== null || row.exclusionReason !== null;
}

/** Categorizes the rows of `file`, flags the duplicates, and selects every row that is not flagged. */
export function createReview(file: BankFile, books: ReviewBooks): Review {
  const rows = buildRows(file, books);
  const records = listKnownRecords(books, rows);
  markDuplicates(rows, records);
  markPayoutOverlaps(rows, records);

  const fileDigest = computeFileDigest(rows);
  const isRepeatedImport = wasImportedBefore(books, fileDigest);
  rows.forEach((row) => {
    if (isRepeatedImport && !isFlagged(row)) row.exclusionReason = 'previouslyExcluded';
    row.isSelected = !isFlagged(row);
  });
  return { fileDigest, rows, rulePayees: [] };
}
