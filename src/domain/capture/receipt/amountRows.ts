// Gives each amount on a receipt the role that its label names.
import { findInexactAmount, isBareAmount, listAmounts } from './amounts';
import type { Row } from './rows';
import { extractLetters } from './textLine';
import type { Cents } from '../../money';

export type Role =
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'tip'
  | 'fee'
  | 'discount'
  | 'payment'
  | 'cash'
  | 'change'
  | 'cashBack'
  | 'informational'
  | 'item';

export interface AmountRow {
  role: Role;
  /** The magnitude of the row's last amount. */
  amountCents: Cents;
  isNegative: boolean;
}

/** The first match wins. Patterns match the label's letters alone, without spaces. */
const ROLE_PATTERNS: readonly (readonly [Role, RegExp])[] = [
  [
    'informational',
    /(gift|card|reward|remaining|available|new|previous|prior|beginning|ending|account|ebt)(card)?bal/,
  ],
  [
    'informational',
    /points|ytd|yeartodate|spend|lostticket|regularprice|wasprice|retailvalue|perperson|perguest/,
  ],
  [
    'informational',
    /total(number|no|qty|quantity|units|gal|weight|miles|hours|time|guests)|itemssold|itemcount/,
  ],
  ['cashBack', /cashback/],
  ['change', /^(cash|your)?change|changedue|^chng|^cg$/],
  [
    'subtotal',
    /s[uo]?[bh]t[oa]?t|subttl|su.total|^.ubtotal|(before|pre|excl[a-z]*)tax|^net(total|sales?|amount|$)/,
  ],
  ['subtotal', /(items?|food|bar|beverage|liquor|merchandise|parts|labor|seat|taxable)total|totalitems?/],
  ['total', /total((tax)?incl|with|w(?=tax|tip)|after|and(?=tip)|plus)/],
  ['discount', /sav(ings?|ed)|discount|coupon|promo/],
  [
    'tip',
    /^(total|add|added|server|driver|dasher|auto)?tips?(amount|amt|added|total|included)?$|gratuit|^(auto)?grat$/,
  ],
  ['tax', /tax(?!i)|^(vat|gst|hst|tx|txtl)$/],
  [
    'cash',
    /^(cash|amount|amt|total)?tender(ed)?(cash|amount|amt)?$|^cash(tend|paid|payment|received|amount|usd)?$/,
  ],
  ['total', /t[oa]ta[li]|^.?otal|^t.tal|^to.al|^tot.?l|^tota?$|^ttl$|(amount|amt|ance|bal|payment|cash)due/],
  [
    'total',
    /^x*(due|bal|balance|pleasepay|youpay|topay|youowe)$|(amount|amt)(charged|paid|refunded)|refundamount/,
  ],
  ['fee', /(?<!of)fee|surcharge|s(ervi|v)ce?ch|shipping|delivery|donation|rounding|roundup|mandate/],
  [
    'payment',
    /visa|mastercard|amex|americanexpress|discover|credit|debit|payment|paid|(apple|google)pay|paypal/,
  ],
  ['payment', /^(x*mc|x{4,}|atm|card|charged?|amount|amt|purchase|(fuel)?sale|fare|refund)(usd|x*)$/],
  ['payment', /^(charge|transaction|sale|purchase|auth[a-z]*|approved)(amount|amt)(usd)?$/],
  ['payment', /^(dinein|eatin|takeout|carryout|togo|drivethru)$/],
];

/** A tax may be labelled with only a place and a rate, as in "OHIO 7.25%". */
const TAX_RATE_PATTERN = /[a-z] ?(\d|1[01])\.\d{2,4} ?%/i;

const SUGGESTION_HEADING_PATTERN = /suggest|tipguide|gratuityguide|quickguide|tipcalc|convenience|tipoptions/;

/** Returns the letters before the row's last amount. In "Tax 0.80 Total 10.80" they are "total". */
function extractLabel(text: string): string {
  const segments = text
    .replace(/total ?\+/i, 'total plus')
    .split(/[\d ][.,]\d\d(?!\d|[^ ]*%| %)/)
    .slice(0, -1);
  const labels = segments.map(extractLetters).filter((letters) => letters.length >= 3);
  return labels.pop() ?? extractLetters(text);
}

function classifyLabel(text: string): Role {
  const label = extractLabel(text);
  const defaultRole = TAX_RATE_PATTERN.test(text) ? 'tax' : 'item';
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? defaultRole;
  const isSuggestedTotal = role === 'total' && /%|tip.*\d.*total/i.test(text) && !/tax|incl/.test(label);
  return isSuggestedTotal || SUGGESTION_HEADING_PATTERN.test(label) ? 'informational' : role;
}

/** A label can be printed on the row above its amount, or be read slightly below it. */
function findAdjacentLabel(rows: readonly Row[], index: number): Role {
  const roles = [rows[index - 1], rows[index + 1]].map((row) =>
    row && listAmounts(row.text).length === 0 && !row.text.includes('__') ? classifyLabel(row.text) : 'item',
  );
  return roles.find((role) => role !== 'item') ?? 'item';
}

function readAmountRow(rows: readonly Row[], index: number): AmountRow | null {
  const { text } = rows[index]!;
  const ownRole = classifyLabel(text);
  const amountCents = listAmounts(text).pop() ?? (ownRole === 'total' ? findInexactAmount(text) : null);
  if (amountCents === null) return null;
  const isUnlabelled = ownRole === 'item' && isBareAmount(text) && !text.includes('%');
  const role = isUnlabelled ? findAdjacentLabel(rows, index) : ownRole;
  return { role, amountCents: Math.abs(amountCents), isNegative: amountCents < 0 };
}

/** Suggestions come as several tips below a heading. A single tip below it was really added. */
function findSuggestionsIndex(rows: readonly Row[], amountRows: readonly (AmountRow | null)[]): number {
  const headingIndex = rows.findIndex(
    (row, index) =>
      SUGGESTION_HEADING_PATTERN.test(extractLetters(row.text)) &&
      amountRows.slice(0, index).some((amountRow) => amountRow?.role === 'total'),
  );
  const tipCount = amountRows.slice(headingIndex).filter((row) => row?.role === 'tip').length;
  return headingIndex >= 0 && tipCount > 1 ? headingIndex : rows.length;
}

export function hasTotalLabel(rows: readonly Row[]): boolean {
  return rows.some((row) => classifyLabel(row.text) === 'total');
}

/** Returns the rows that have an amount which can bear on the total, from top to bottom. */
export function listAmountRows(rows: readonly Row[]): AmountRow[] {
  const amountRows = rows.map((_, index) => readAmountRow(rows, index));
  return amountRows
    .slice(0, findSuggestionsIndex(rows, amountRows))
    .filter((row): row is AmountRow => row !== null && row.role !== 'informational');
}
