import Papa from 'papaparse';

import { isMoneyCell } from './amountCells';
import { isDateCell } from './dateCells';

export interface CsvRecord {
  /** The one-based line on which the record starts. */
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = [',', '\t', ';', '|'];
const DELIMITER_SAMPLE_LINE_COUNT = 40;

/** Returns '' for a null `index` and for one past the end of a short record. */
export function getCell(cells: readonly string[], index: number | null): string {
  return index === null ? '' : (cells[index] ?? '');
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

export function hasDateAndAmount(cells: readonly string[]): boolean {
  return cells.some(isDateCell) && cells.some(isMoneyCell);
}

function parseText(text: string, delimiter: string): { rows: string[][]; isUnterminated: boolean } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return { rows: data, isUnterminated: errors.some((error) => error.code === 'MissingQuotes') };
}

function splitIgnoringQuotes(line: string, delimiter: string): string[] {
  return line.replace(/"/g, '').split(delimiter);
}

/** Papa's own detection expects equal field counts, which summary lines above the header break. */
function detectDelimiter(lines: readonly string[]): string {
  const sampleLines = lines.slice(0, DELIMITER_SAMPLE_LINE_COUNT);
  const scores = DELIMITERS.map((delimiter) => {
    const records = sampleLines
      .filter((line) => line.includes(delimiter))
      .map((line) => splitIgnoringQuotes(line, delimiter));
    return records.length + 2 * records.filter((cells) => cells.some(isDateCell)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** In `a, "b, c"` a CSV parser takes the quotes as text and splits the cell. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  const hasNoPadding = !text.includes('"') || text.includes(`${delimiter}"`);
  return hasNoPadding ? text : text.split(`${delimiter} "`).join(`${delimiter}"`);
}

function parseSingleLine(line: string, delimiter: string): string[] {
  const { rows, isUnterminated } = parseText(line, delimiter);
  return isUnterminated ? splitIgnoringQuotes(line, delimiter) : (rows[0] ?? []);
}

function isTransactionLine(line: string, delimiter: string): boolean {
  return line.includes(delimiter) && hasDateAndAmount(splitIgnoringQuotes(line, delimiter));
}

/**
 * Parses text whose records may span lines. A stray opening quote joins the following transactions into one
 * cell, so a record that contains two transactions or never ends is parsed again line by line.
 */
function parseRecords(text: string, lines: readonly string[], delimiter: string): CsvRecord[] {
  const { rows, isUnterminated } = parseText(text, delimiter);
  if (rows.length === lines.length && !isUnterminated)
    return rows.map((cells, index) => ({ lineNumber: index + 1, cells }));

  let nextLineNumber = 1;
  return rows.flatMap((cells, rowIndex) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += cells.join('').split('\n').length;
    const recordLines = lines.slice(lineNumber - 1, nextLineNumber - 1);
    const hasStrayQuote =
      (isUnterminated && rowIndex === rows.length - 1) ||
      (recordLines.length > 1 && recordLines.filter((line) => isTransactionLine(line, delimiter)).length > 1);
    if (!hasStrayQuote) return { lineNumber, cells };
    return recordLines.map((line, offset) => ({
      lineNumber: lineNumber + offset,
      cells: parseSingleLine(line, delimiter),
    }));
  });
}

/** Splits `text` into its records, without the blank ones. Cells are not trimmed. */
export function splitCsvRecords(text: string): CsvRecord[] {
  const unixText = text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
  const plainText = unixText.includes('\u00a0') ? unixText.replace(/\u00a0/g, ' ') : unixText;
  const lines = plainText.split('\n');
  const delimiter = detectDelimiter(lines);
  const records = parseRecords(removeSpaceBeforeQuotes(plainText, delimiter), lines, delimiter);
  return records.filter(({ cells }) => cells.some(hasText));
}
