import type { Cents } from '../../money';

const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  '|': '1',
  S: '5',
  B: '8',
};

/** A decimal that may hold lookalike letters. It starts with a letter only where no word precedes it. */
const MISREAD_DECIMAL_PATTERN =
  /(?:\d|(?<![A-Za-z])[OolI|B])[\dOolI|SB]{0,6}[.,][\dOolI|SB]{2}(?![A-Za-z]{2})/g;

/** Two decimal places, and not part of a rate, a date or a phone number. */
const AMOUNT_PATTERN =
  /(?<!\d|\d[.,/])(\d{1,3}(?:[,.]\d{3}){1,2}|\d{1,8}|(?<=[ $]|^)(?=\.))(?: ?[.,]{1,2} ?)(\d{2})(?!\d| ?%|[./]\d)/g;

/** At the end of a row: "$45", or an amount whose decimal point was lost, such as "45 20" or "45:20". */
const INEXACT_AMOUNT_PATTERN =
  /(?<![\d.,:/-])(?:(\d{1,5})[ :'-](\d{2})|(?<=\$ ?)(\d{1,3},\d{3}|\d{1,5})\.?)$/;

const NEGATIVE_PREFIX_PATTERN = /(?:^|[^-])(?:-\$? ?|\(\$?)$/;

function repairDigits(text: string): string {
  return text.replace(MISREAD_DECIMAL_PATTERN, (decimal) =>
    /\d/.test(decimal) ? decimal.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter) : decimal,
  );
}

function toCents(dollars: string, cents = '0'): Cents {
  return Number(dollars.replace(/\D/g, '')) * 100 + Number(cents);
}

/** Returns the amounts in `text` from left to right. "-5.00", "5.00-" and "(5.00)" are negative. */
export function listAmounts(text: string): Cents[] {
  const repairedText = repairDigits(text);
  return [...repairedText.matchAll(AMOUNT_PATTERN)].map(
    ({ 0: amountText, 1: dollars = '', 2: cents, index }) => {
      const prefix = repairedText.slice(Math.max(0, index - 4), index);
      const isNegative =
        NEGATIVE_PREFIX_PATTERN.test(prefix) || repairedText[index + amountText.length] === '-';
      return (isNegative ? -1 : 1) * toCents(dollars, cents) || 0;
    },
  );
}

/** For a row whose label says that it ends in an amount, when `listAmounts` finds none. */
export function findInexactAmount(text: string): Cents | null {
  const match = INEXACT_AMOUNT_PATTERN.exec(text);
  return match && toCents(match[1] ?? match[3] ?? '', match[2]);
}

/** True for an amount with no label, though it may have a currency code or a tax flag. */
export function isBareAmount(text: string): boolean {
  return !/[a-z]{3}/i.test(text.replace('USD', '')) && listAmounts(text).length > 0;
}
