import { decode } from 'html-entities';

import { isBlankCell } from './amountCells';
import type { BankTable } from './bankTable';
import { findRoleIndex, hasRole, listRoleIndexes, type ColumnRole } from './columnRoles';
import { getCell } from './csvRecords';
import { findCategoryIndex, isTextCell, isTextColumn } from './detectColumns';
import { memoizeByCells } from './memoizeByCells';
import { memoizeByText } from './memoizeByText';
import { extractPayee, maskReferenceCodes } from './payees';
import { findProcessorName, isProcessorTable } from './processors';
import { MAX_NAME_LENGTH } from '../../ledger/limits';

export interface RowText {
  /** The bank's text: every descriptive cell of the row, once. */
  description: string;
  payee: string;
  /** The bank's wording without notes and reference codes, for classification. */
  maskedText: string;
  typeLabel: string;
  /** The bank's own category for the row, or ''. */
  categoryLabel: string;
  /** The name or type of the row's account, or ''. */
  accountLabel: string;
}

type RowTextReader = (cells: readonly string[], isMoneyIn: boolean) => RowText;

const SEPARATOR = ' · ';

/** Bounds the cost of pattern matching. */
const MAX_CELL_LENGTH = 300;

/** Skips the placeholder check for most descriptions. */
const MAX_PLACEHOLDER_LENGTH = 14;

function cleanCell(cell: string): string {
  const text = (cell.length > MAX_CELL_LENGTH ? cell.slice(0, MAX_CELL_LENGTH) : cell).trim();
  if (text.length <= MAX_PLACEHOLDER_LENGTH && isBlankCell(text)) return '';
  return text.includes('&') ? decode(text, { scope: 'strict' }) : text;
}

function collapseWhitespace(text: string): string {
  return text.includes('  ') || text.includes('\n') ? text.replace(/\s+/g, ' ') : text;
}

function appendText(text: string, addition: string): string {
  if (addition === '' || !isTextCell(addition)) return text;
  const [lowerText, lowerAddition] = [text.toLowerCase(), addition.toLowerCase()];
  if (lowerText.includes(lowerAddition)) return text;
  return lowerAddition.includes(lowerText) ? addition : text + SEPARATOR + addition;
}

function appendCells(text: string, cells: readonly string[], indexes: readonly number[]): string {
  let result = text;
  for (let position = 0; position < indexes.length; position += 1) {
    const cell = cells[indexes[position]!];
    if (cell) result = appendText(result, cleanCell(cell));
  }
  return result;
}

/** On a payment `From` pays `To`. On a request for money, a "Charge", `To` pays `From`. */
function createCounterpartyReader(
  table: BankTable,
): (cells: readonly string[], isMoneyIn: boolean, typeLabel: string) => string {
  const senderIndex = findRoleIndex(table.columnNames, 'sender');
  const recipientIndex = findRoleIndex(table.columnNames, 'recipient');
  const nameIndex = findRoleIndex(table.columnNames, 'counterparty');
  if (senderIndex === null || recipientIndex === null) return (cells) => cleanCell(getCell(cells, nameIndex));
  return (cells, isMoneyIn, typeLabel) => {
    const [sender, recipient] = [getCell(cells, senderIndex), getCell(cells, recipientIndex)];
    const isSender = isMoneyIn !== /^charge$/i.test(typeLabel);
    return cleanCell(isSender ? sender || recipient : recipient || sender);
  };
}

function createTypeLabelReader({ columnNames }: BankTable): (cells: readonly string[]) => string {
  const [typeIndex = null, ...otherIndexes] = listRoleIndexes(columnNames, 'type');
  if (otherIndexes.length === 0) return (cells) => getCell(cells, typeIndex).trim();
  return (cells) => appendCells(getCell(cells, typeIndex).trim(), cells, otherIndexes);
}

function createProcessorTypeReader(
  table: BankTable,
  descriptionIndex: number | null,
): (cells: readonly string[]) => string {
  const { columnNames } = table;
  if (hasRole(columnNames, 'type')) {
    const readTypeLabel = createTypeLabelReader(table);
    // A refund to a wallet's debit card may name only that card, as its account.
    const accountIndex = findRoleIndex(columnNames, 'account');
    return (cells) => readTypeLabel(cells) || getCell(cells, accountIndex);
  }
  // A statement with a running balance lists every kind of row, so one of its columns names the kind.
  if (hasRole(columnNames, 'balance')) return (cells) => cleanCell(getCell(cells, descriptionIndex));
  // Without either, a move to or from the bank shows as a payment to oneself.
  const senderIndex = findRoleIndex(columnNames, 'sender');
  const recipientIndex = findRoleIndex(columnNames, 'recipient');
  return (cells) => {
    const sender = getCell(cells, senderIndex);
    return sender !== '' && sender === getCell(cells, recipientIndex) ? 'Transfer' : '';
  };
}

function listTextIndexes(table: BankTable, roles: ColumnRole[], descriptionIndex: number | null): number[] {
  return roles
    .flatMap((role) => listRoleIndexes(table.columnNames, role))
    .filter((index) => index !== descriptionIndex && isTextColumn(table, index));
}

function createPayeeExtractor(): (maskedText: string) => string {
  return memoizeByText((maskedText) =>
    collapseWhitespace(extractPayee(maskedText)).slice(0, MAX_NAME_LENGTH),
  );
}

function createProcessorTextReader(table: BankTable, descriptionIndex: number | null): RowTextReader {
  const readTypeLabel = createProcessorTypeReader(table, descriptionIndex);
  const readCounterparty = createCounterpartyReader(table);
  const getPayee = createPayeeExtractor();
  const otherIndexes = listTextIndexes(table, ['description', 'memo', 'note'], descriptionIndex);
  const textIndexes = descriptionIndex === null ? otherIndexes : [descriptionIndex, ...otherIndexes];
  const idIndex = findRoleIndex(table.columnNames, 'transactionId');
  const processorName = findProcessorName(table);
  return (cells, isMoneyIn) => {
    const typeLabel = readTypeLabel(cells);
    const name = readCounterparty(cells, isMoneyIn, typeLabel);
    const ownText = appendCells(name, cells, textIndexes);
    const text = collapseWhitespace(name === '' ? appendText(ownText, typeLabel) : ownText);
    // The id distinguishes two equal sales on one day from a duplicate.
    const id = cleanCell(getCell(cells, idIndex));
    return {
      description: id === '' ? text : text + SEPARATOR + id,
      payee: processorName ?? (name.slice(0, MAX_NAME_LENGTH) || getPayee(maskReferenceCodes(text))),
      maskedText: maskReferenceCodes(text),
      typeLabel,
      categoryLabel: '',
      accountLabel: '',
    };
  };
}

function createBankTextReader(table: BankTable, descriptionIndex: number | null): RowTextReader {
  const readTypeLabel = createTypeLabelReader(table);
  const getPayee = createPayeeExtractor();
  const [nameIndex = null] = listTextIndexes(table, ['counterparty'], descriptionIndex);
  // Credit unions put "Withdrawal" in the description and the payee in the memo.
  const detailIndexes = listTextIndexes(table, ['description', 'memo'], descriptionIndex);
  const noteIndexes = listTextIndexes(table, ['note'], descriptionIndex);
  const categoryIndex = findCategoryIndex(table, descriptionIndex);
  const [accountIndex = null] = listTextIndexes(table, ['account'], descriptionIndex);
  // Beside a description, a column called only "Name" is often the cardholder.
  const payeeIndex = getCell(table.columnNames, nameIndex) === 'name' ? null : nameIndex;
  const labelIndexes = [...listRoleIndexes(table.columnNames, 'type'), categoryIndex, accountIndex];
  const otherIndexes = [payeeIndex, ...detailIndexes, ...noteIndexes, ...labelIndexes];
  return memoizeByCells(descriptionIndex, otherIndexes, (cells) => {
    const typeLabel = readTypeLabel(cells);
    const name = payeeIndex === null ? '' : cleanCell(getCell(cells, payeeIndex));
    const mainText = appendCells(cleanCell(getCell(cells, descriptionIndex)), cells, detailIndexes);
    const bankText = appendText(mainText, name) || typeLabel;
    const maskedText = maskReferenceCodes(bankText);
    return {
      description: collapseWhitespace(appendCells(bankText, cells, noteIndexes)),
      payee: getPayee(name === '' ? maskedText : maskReferenceCodes(name)),
      maskedText,
      typeLabel,
      categoryLabel: getCell(cells, categoryIndex),
      accountLabel: getCell(cells, accountIndex),
    };
  });
}

export function createRowTextReader(table: BankTable, descriptionIndex: number | null): RowTextReader {
  const createReader = isProcessorTable(table) ? createProcessorTextReader : createBankTextReader;
  return createReader(table, descriptionIndex);
}
