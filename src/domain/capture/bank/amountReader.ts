import { isBlankCell, parseAmountCell } from './amountCells';
import { listSampleValues, type BankTable } from './bankTable';
import type { ColumnIndexes } from './columnMapping';
import { findRoleIndex } from './columnRoles';
import { getCell } from './csvRecords';
import { getDescriptionDirection, getLabelDirection } from './directions';
import { memoizeByText } from './memoizeByText';
import { sumBy, type Cents } from '../../money';

export type AmountFailure = 'missingAmount' | 'invalidAmount' | 'unknownDirection';

/** Returns a record's amount before `isSignReversed` is applied. */
type AmountReader = (cells: readonly string[]) => Cents | AmountFailure;

function readCell(cell: string): Cents | AmountFailure {
  if (cell === '') return 'missingAmount';
  return parseAmountCell(cell) ?? (isBlankCell(cell) ? 'missingAmount' : 'invalidAmount');
}

/** Banks write debits and credits with either sign. A value against its column's usual sign is a reversal. */
function findUsualSign(table: BankTable, index: number | null): number {
  const signSum = sumBy(listSampleValues(table, index), (cell) => Math.sign(parseAmountCell(cell) ?? 0));
  return signSum < 0 ? -1 : 1;
}

/** True when the columns are signed as a card's balance changes: debits positive and credits negative. */
export function hasNegativeCredits(table: BankTable, { debitIndex, creditIndex }: ColumnIndexes): boolean {
  return findUsualSign(table, creditIndex) < 0 && findUsualSign(table, debitIndex) > 0;
}

/** A marketplace fills only the net amount of a fee or a payout. A sale's net amount is not its gross amount. */
function createSignedReader(table: BankTable, amountIndex: number, feeIndex: number | null): AmountReader {
  const netIndex = findRoleIndex(table.columnNames, 'net');
  return (cells) => {
    const amount = readCell(getCell(cells, amountIndex));
    if (amount !== 'missingAmount') return amount;
    const net = readCell(getCell(cells, netIndex));
    if (typeof net !== 'number') return net;
    const feeCents = parseAmountCell(getCell(cells, feeIndex));
    const isFeeOrPayout = feeCents ? Math.abs(feeCents) === Math.abs(net) : net <= 0;
    return isFeeOrPayout ? net : 'missingAmount';
  };
}

function createDebitCreditReader(table: BankTable, { debitIndex, creditIndex }: ColumnIndexes): AmountReader {
  const debitSign = findUsualSign(table, debitIndex);
  const creditSign = findUsualSign(table, creditIndex);
  return (cells) => {
    const debit = readCell(getCell(cells, debitIndex));
    const credit = readCell(getCell(cells, creditIndex));
    if (debit === 'invalidAmount' || credit === 'invalidAmount') return 'invalidAmount';
    if (debit === 'missingAmount' && credit === 'missingAmount') return 'missingAmount';
    return (
      (typeof credit === 'number' ? credit * creditSign : 0) -
      (typeof debit === 'number' ? debit * debitSign : 0)
    );
  };
}

export function createAmountReader(table: BankTable, columns: ColumnIndexes): AmountReader {
  const { amountIndex, directionIndex, descriptionIndex } = columns;
  if (amountIndex === null) return createDebitCreditReader(table, columns);
  if (directionIndex === null) return createSignedReader(table, amountIndex, columns.feeIndex);

  const getDirection = memoizeByText(getLabelDirection);
  return (cells) => {
    const amount = readCell(getCell(cells, amountIndex));
    if (typeof amount !== 'number' || amount === 0) return amount;
    // A label such as "Payment" or "Transfer" has either direction.
    const direction =
      getDirection(getCell(cells, directionIndex)) ||
      getDescriptionDirection(getCell(cells, descriptionIndex));
    return direction === 0 ? 'unknownDirection' : direction * Math.abs(amount);
  };
}
