import type { Cents } from '../../money';

const PLAIN_AMOUNT = /^-?\d+(?:\.\d\d?)?$/;
const BLANK_CELL = /^(?:\$?\s*[-–—]*|n\/?a|null|none|unknown|no description)$/i;
const DECORATION = /\s|US\$|USD|\$|^=?["']|"$/gi;
const SIGNED_NUMBER = /^(\(|--|[-+−–—])?([\d.,'’]+)(\)|[-+−]|CR|DR)?$/i;
const NEGATIVE_MARK = /^(?:[(\-−–—]|DR)$/i;

// A lone separator before three digits is read only as "1,234": "1.234" may be a dollar or a thousand.
const DECIMAL_POINT_NUMBER =
  /^(?:\d{1,3}(?:[,'’]\d{3})+(?:\.\d*)?|(?![1-9]\d{0,2}\.\d{3}$)(?:\d+\.?\d*|\.\d+))$/;
const DECIMAL_COMMA_NUMBER = /^(?:\d{1,3}(?:\.\d{3})+|\d+),\d\d?$/;

/** True for an empty cell and for the placeholders that banks write in one. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || BLANK_CELL.test(cell.trim());
}

// Exact for two decimals up to the amount limit, and much faster than BigNumber.
function convertToCents(dollarText: string): Cents {
  return Math.round(Number(dollarText) * 100) || 0;
}

function parseMagnitude(text: string): Cents | null {
  if (DECIMAL_POINT_NUMBER.test(text)) return convertToCents(text.replace(/[,'’]/g, ''));
  if (DECIMAL_COMMA_NUMBER.test(text)) return convertToCents(text.replace(/\./g, '').replace(',', '.'));
  return null;
}

/** Parses "-12.5", "($1,080.00)", "+ $160.00", "12.50 DR" or "1.234,56". Returns null for any other text. */
export function parseAmountCell(cell: string): Cents | null {
  if (PLAIN_AMOUNT.test(cell)) return convertToCents(cell);
  const match = SIGNED_NUMBER.exec(cell.replace(DECORATION, ''));
  if (!match) return null;
  const prefix = match[1] ?? '';
  const suffix = match[3] ?? '';
  const magnitude = parseMagnitude(match[2]!);
  if (magnitude === null || (prefix === '(') !== (suffix === ')')) return null;
  return NEGATIVE_MARK.test(prefix) || NEGATIVE_MARK.test(suffix) ? -magnitude || 0 : magnitude;
}

export function isAmountCell(cell: string): boolean {
  return parseAmountCell(cell) !== null;
}

/** True for an amount that cannot be an identifier, because it has cents, a sign or a currency symbol. */
export function isMoneyCell(cell: string): boolean {
  return /[.,]\d|[-+−($]/.test(cell) && isAmountCell(cell);
}
