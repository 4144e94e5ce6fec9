import { createAmountReader } from './amountReader';
import type { BankTable } from './bankTable';
import type { ColumnIndexes, ColumnMapping, DateOrder, MappingQuestion } from './columnMapping';
import { findRoleIndex, hasRole, listRoleIndexes } from './columnRoles';
import { getCell } from './csvRecords';
import { parseDateCell, removeTime } from './dateCells';
import { detectColumns, findDirectionLabelIndex } from './detectColumns';
import { getDescriptionDirection, getLabelDirection } from './directions';
import { isProcessorTable } from './processors';
import { isPlatformName } from './rowKinds';
import { sumBy } from '../../money';
import { findMerchant } from '../merchants';

export interface ResolvedMapping {
  mapping: ColumnMapping;
  questions: MappingQuestion[];
}

interface Inference<Value> {
  value: Value;
  /** `proven`: the content excludes the other value. `irrelevant`: both values give the same rows. */
  certainty: 'proven' | 'ambiguous' | 'irrelevant';
}

/** Lets the scan of a long file stop early. */
const SUFFICIENT_DATE_COUNT = 5;

/** The factor by which the votes for one sign convention must exceed those for the other. */
const SIGN_VOTE_MARGIN = 3;
const WORDING_WEIGHT = 2;

function inferDateOrder({ records }: BankTable, dateIndex: number | null): Inference<DateOrder> {
  const seenCells = new Set<string>();
  let monthFirstCount = 0;
  let dayFirstCount = 0;
  let ambiguousCount = 0;
  let yearFirstCount = 0;
  for (const { cells } of records) {
    const cell = removeTime(getCell(cells, dateIndex));
    if (seenCells.has(cell)) continue;
    seenCells.add(cell);
    const monthFirstDate = parseDateCell(cell, 'monthFirst');
    const dayFirstDate = parseDateCell(cell, 'dayFirst');
    if (monthFirstDate === dayFirstDate) yearFirstCount += Number(/^\d{4}/.test(cell));
    else if (dayFirstDate === null) monthFirstCount += 1;
    else if (monthFirstDate === null) dayFirstCount += 1;
    else ambiguousCount += 1;
    if (Math.max(monthFirstCount, yearFirstCount) >= SUFFICIENT_DATE_COUNT) break;
  }
  if (monthFirstCount > dayFirstCount) return { value: 'monthFirst', certainty: 'proven' };
  if (dayFirstCount === 0)
    return { value: 'monthFirst', certainty: ambiguousCount > 0 ? 'ambiguous' : 'irrelevant' };
  // One day-first date may be a typing error.
  return { value: 'dayFirst', certainty: dayFirstCount > monthFirstCount + 1 ? 'proven' : 'ambiguous' };
}

function hasExplicitDirection(table: BankTable, columns: ColumnIndexes): boolean {
  if (columns.amountIndex !== null) return columns.directionIndex !== null || isProcessorTable(table);
  return (
    listRoleIndexes(table.columnNames, 'debit').includes(columns.debitIndex ?? -1) ||
    listRoleIndexes(table.columnNames, 'credit').includes(columns.creditIndex ?? -1)
  );
}

/** Each sample row whose wording implies a direction votes for the convention that its sign agrees with. */
function inferSign(table: BankTable, columns: ColumnIndexes): Inference<boolean> {
  if (hasExplicitDirection(table, columns)) return { value: false, certainty: 'irrelevant' };
  const labelIndex =
    findDirectionLabelIndex(table, columns.descriptionIndex) ?? findRoleIndex(table.columnNames, 'type');
  const readAmount = createAmountReader(table, columns);

  /** Positive for money in. A known merchant is weaker evidence than wording, since it also gives refunds. */
  function weighDirection(cells: string[]): number {
    const description = getCell(cells, columns.descriptionIndex);
    const direction = getLabelDirection(getCell(cells, labelIndex)) || getDescriptionDirection(description);
    if (direction !== 0) return direction * WORDING_WEIGHT;
    return findMerchant(description) && !isPlatformName(description) ? -1 : 0;
  }

  const rows = table.sampleRows.flatMap((cells) => {
    const amount = readAmount(cells);
    return typeof amount === 'number' ? { sign: Math.sign(amount), weight: weighDirection(cells) } : [];
  });
  const standardVotes = sumBy(rows, ({ sign, weight }) => Math.max(0, sign * weight));
  const reversedVotes = sumBy(rows, ({ sign, weight }) => Math.max(0, -sign * weight));
  const isMostlyNegative = rows.filter(({ sign }) => sign < 0).length * 2 > rows.length;
  if (rows.length === 0) return { value: false, certainty: 'irrelevant' };
  // Wording for both directions under one sign means that the amounts are unsigned.
  const isUnsigned = standardVotes >= WORDING_WEIGHT && rows.every(({ sign }) => sign > 0);
  if (!isUnsigned && reversedVotes > WORDING_WEIGHT && reversedVotes >= SIGN_VOTE_MARGIN * standardVotes)
    return { value: true, certainty: 'proven' };
  if (standardVotes + Number(isMostlyNegative) > 1 && standardVotes >= SIGN_VOTE_MARGIN * reversedVotes)
    return { value: false, certainty: 'proven' };
  const isCardFile = hasRole(table.columnNames, 'cardDetail') && !isMostlyNegative;
  return { value: reversedVotes + Number(isCardFile) > standardVotes, certainty: 'ambiguous' };
}

/**
 * Detects the mapping, or checks `givenMapping` against the content: two banks can share a header and
 * differ in their sign convention.
 */
export function resolveMapping(table: BankTable, givenMapping?: ColumnMapping): ResolvedMapping {
  const columns = givenMapping ?? detectColumns(table);
  const inferences = {
    dateOrder: inferDateOrder(table, columns.dateIndex),
    isSignReversed: inferSign(table, columns),
  };
  const questions = (['dateOrder', 'isSignReversed'] as const).filter((name) => {
    const { value, certainty } = inferences[name];
    return givenMapping ? certainty === 'proven' && value !== givenMapping[name] : certainty === 'ambiguous';
  });
  const mapping = givenMapping ?? {
    ...columns,
    dateOrder: inferences.dateOrder.value,
    isSignReversed: inferences.isSignReversed.value,
  };
  return { mapping, questions };
}
