// Recognizes money that is neither earned nor spent. All text is lowercase.
import { CARD_ISSUER, INVESTMENT_FIRM, LENDER, STORE_CARD } from './institutions';

/** `wallet` is a move between the bank and Venmo, Cash App or PayPal. `account` is any other move. */
export type TransferType = 'cardPayment' | 'tax' | 'loan' | 'cash' | 'wallet' | 'account';

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'));
}

export const PAYMENT_WORD = '(?:auto ?pay|e-?pay|bill ?pay|pa?yme?n?t|pmn?t)';

/** A payment as the card's own file shows it. */
const CARD_PAYMENT_CREDIT = createPattern(
  `${PAYMENT_WORD}.{0,20}thank`,
  'thank ?you.{0,20}payment',
  '^directpay|^payment from (?:chk|checking|sav)|^online payment from',
);

/** A payment as the checking account's file shows it. */
const CARD_PAYMENT_DEBIT = createPattern(
  `(?:credit ?ca?rd|cr ?card|\\bcc|store ?crd|bankcard|mastercard)(?: \\w+)?\\W{0,3}(?:${PAYMENT_WORD}|pay\\b|bill\\b)`,
  `(?<!(?:debit|check) )\\b(?:visa|mc)(?: online)?\\W{0,3}${PAYMENT_WORD}|paypal credit`,
  // "Debit card payment" and "Card payment to Adobe" are purchases.
  `(?<!(?:debit|dbt|check|chk|cash|gift|recurring) )\\bca?rd(?: \\w+)?\\W{0,3}${PAYMENT_WORD}(?<!^card payment(?=\\W+[a-z]))`,
  '(?:payment|pymt|pmt|pay|transfer|xfer).{0,20} to\\b.{0,45}\\b(?:credit ?card|card (?:ending|[x*#])|crd|cc|visa|mastercard|amex)\\b',
  `\\b${CARD_ISSUER}\\b(?! (?:travel|center|field|bike|ins|home|m\\w*tg|merch|paymentech))[^·]{0,30}?(?:${PAYMENT_WORD}|credit(?! union)|\\bca?rd\\b|\\bserv|\\bvisa\\b)`,
  `${PAYMENT_WORD}\\W+(?:to )?${CARD_ISSUER}\\b`,
  `\\b${STORE_CARD}(?:\\W+(?:des|comm|brc|credit|services|online|auto|web|phone))*\\W+${PAYMENT_WORD}`,
  `^(?:${CARD_ISSUER}|(?:\\w+ ){0,2}credit card|mercury credit)(?:$| ·)`,
  '\\bio (?:autopay|payment)|\\bramp statement|\\bbrex\\b',
);

/** Most descriptions fail this test, which is much cheaper than `CARD_PAYMENT_DEBIT`. */
const PAYMENT_HINT = /pay|pym|pmn?t|transfer|xfer|credit|ca?rd|serv|visa|statement|^\w+(?: \w+){0,2}(?:$| ·)/;

const TAX = createPattern(
  '\\birs\\b|usataxpy|eftps|(?:u\\.?s\\.?|united states) treas|internal revenue|\\b1040.?es\\b|pay1040',
  'franchise tax|\\bftb\\b|\\bnys (?:dtf|tax)|comptroller|\\bcomp of \\w+|\\b(?!el)[a-z]{2} dor\\b|\\bits tax|indivltx',
  '(?:dept?|department|div|division)\\.? ?(?:of )?(?:rev|tax)',
  '(?<!(?:sales|property) )\\btax ?(?:pymt|pmt|paym|ref|rfd|rfnd)|sttaxrfd|state ?of ?\\w+.{0,12}refund|(?:estimated|est|income) tax\\b(?! (?:prep|serv|soft))',
);

/** Every alternative of `TAX` contains one of these, and this test is much cheaper. */
const TAX_HINT = /t(?:ax|reas|ps|x)|irs|rev|1040|ftb|nys|comp|dor|state/;

const TAX_REFUND = /tax ?r|treas|refund|rfn?d/;

const LOAN = createPattern(
  `\\b(?:loans?|heloc|line of credit)\\W{1,3}(?:#|pay|pymt|pmt|advance|proceeds|disb|serv)|\\bln (?:#|pymt|pmt)`,
  '(?:payment|pymt|transfer|xfer|advance)\\W+(?:to|from).{0,30}\\b(?:loan|heloc|loc|line of credit)\\b',
  `\\b(?:auto|car|student|sba|personal|home) (?:loan|ln)|\\bauto financ|(?:\\bautomobile|^car) ${PAYMENT_WORD}`,
  '\\bto loan\\b|carpay|\\bsbad treas|(?:stripe|square|shopify|quickbooks|paypal working) cap(?:ital)?\\b',
);

/** A mortgage company or a lender may also be a client, so these apply only to money out. */
const LOAN_PAYEE = createPattern(
  `\\b(?:mortgage|mtge|${LENDER})\\b`,
  // "MTG" also abbreviates "meeting", so it must end the name.
  `\\bmtg\\b(?![ -]+(?!${PAYMENT_WORD}|(?:ach|co|corp|inc|llc|loan|des|web|ppd)\\b|serv)[a-z])`,
);
const LEASE = /\blease\b/;

const CASH_LABEL = /^(?:cash\W+)?atm(?:\W+cash)?(?: withdrawals?)?$/;
const ATM_WITHDRAWAL = /\batm\W+(?:cash|with|wth|w\/?d)/;
const CASH_WITHDRAWAL = createPattern(
  '\\batm\\b|cash (?:withdrawal|advance)|(?:teller|counter|branch|customer) withdrawal',
  'withdrawal\\W+(?:at|made in|(?:in |shared )?branch|by cash)\\b|^withdrawal[\\W\\d]*$|\\bwithdrwl\\b',
);

const WALLET = createPattern(
  '(?:venmo|cash ?app|paypal|apple cash|payoneer).{0,25}(?:cash ?out|add (?:cash|funds|money|to bal)|balance add|visa direct|transfer|\\btran\\b|bank xfer)',
);

/** A purchase or a payment that the bank account funded through a wallet. */
const WALLET_PURCHASE = /paypal.{0,25}inst(?:ant)? (?:xfer|transfer)|(?:venmo|cash ?app).{0,25}visa direct/;

const INVESTMENT = createPattern(
  `\\b${INVESTMENT_FIRM}\\b`,
  '\\b(?:ira|401\\W?k\\W?|hsa) contrib|\\b(?:sep|roth)\\W?ira\\b',
);

const ACCOUNT_NAME = '(?:sav(?:ings?)?|sv|checking|chk|ck|dda|shares?|brokerage|money market|mma|vault)';

const OWN_ACCOUNT = createPattern(
  `\\b(?:to|from|fr)\\b(?: \\S+){0,3} ${ACCOUNT_NAME}\\b`,
  `\\b(?:transfer|xfer) (?:to|from)\\b(?: \\S+){0,7} ${ACCOUNT_NAME}\\b`,
  // Two masked account numbers.
  '[x*]#? to \\w{0,3}[x*]+#',
  '(?:withdrawal to|deposit from) [^·]{0,30} [x*.]+#',
  // Parts of one account, in which banks for freelancers set money aside.
  '\\b(?:to|from)(?: \\w+){0,2} (?:pocket|envelope|bucket)\\b|^moved? (?:to|from)\\b|\\bauto.?save',
  "(?:owner|member|partner|shareholder)'?s? (?:draw|contribution|distribution|investment|pay\\b)|capital contribution|\\bto owner\\b",
  'keep the change|save as you go|round.?ups?(?: to| transfer|$)|overdraft (?:protection|transfer|from)|\\bsweep (?:to|from|in|out)\\b',
  '^\\w+ (?:checking|savings) x|^converted .* to ',
  // The small deposits that verify a linked account, and their withdrawal.
  'acct ?verify|verifybank|(?:trial|micro)\\W?(?:dep|cred|debit)|\\bauth (?:debit|crdt)',
);

const TRANSFER_WORD =
  /\b(?:e?transfer(?:s|red)?|xfer|xfr|tfr|trs?f|top(?:ped)?.?up|tra?ns?fr|transf|trnsf)\b/;
const PURCHASE =
  /purchase|checkcard|\bpos\b|point of sale|payment authorized|transfer station|airport transfer/;
const BILL_PAYMENT = /\bbill ?pay/;

const OTHER_PARTY = createPattern(
  '\\b(?:llc|llp|pllc|inc|corp|ltd|company|studios?|agency|media|consulting|inv)\\b|vendor|payroll|invoice|payment from|(?:sent|received) money',
  '\\bwire|b/o:|real.?time|\\brtp\\b|popmoney|western union|remitly|(?:cash ?app|venmo) ?\\*',
);

/** Banks file these under "Transfer" whoever the other party is. */
const PAYMENT_METHOD = /deposit|\bcheck\b|\bach\b|venmo|paypal|cash ?app/;

function isTax(text: string): boolean {
  return TAX_HINT.test(text) && TAX.test(text);
}

export function isCardPaymentCredit(text: string): boolean {
  return CARD_PAYMENT_CREDIT.test(text);
}

/** A charge on a card is a purchase, even at AIRPORT TRANSFER or CHASE CENTER, with these exceptions. */
export function findCardChargeTransferType(text: string, type: string): TransferType | null {
  if (isTax(text)) return 'tax';
  const allText = `${text} ${type}`;
  if (allText.includes('cash adv')) return 'cash';
  return /balance transfer|return\w* (?:payment|autopay|check)|payment (?:revers|return)/.test(allText)
    ? 'cardPayment'
    : null;
}

/** Reads the bank's own label for the row: its type or its category. */
export function findLabelTransferType(label: string): TransferType | null {
  if (/credit card pay/.test(label)) return 'cardPayment';
  if (/\bloans?\b|^mortgages?$/.test(label)) return 'loan';
  if (/(?:internal|savings?|account) (?:transfer|xfer)|owner'?s? (?:draw|contrib|invest|equity)/.test(label))
    return 'account';
  return /^(?:federal|state|income|estimated) tax/.test(label) ? 'tax' : null;
}

function findDebitTransferType(text: string, type: string, category: string): TransferType | null {
  if (LOAN_PAYEE.test(text)) return LEASE.test(text) ? null : 'loan';
  if (CASH_LABEL.test(type) || CASH_LABEL.test(category)) return 'cash';
  if (PAYMENT_HINT.test(text) && CARD_PAYMENT_DEBIT.test(text)) return 'cardPayment';
  return CASH_WITHDRAWAL.test(text) ? 'cash' : null;
}

/** A credit that names a card issuer is more often a card processor's settlement, which is income. */
function findCreditTransferType(text: string): TransferType | null {
  const mayBeCardPayment = /\bio |credit ?card pay|return\w* (?:ach|item|payment)/.test(text);
  return isCardPaymentCredit(text) || (mayBeCardPayment && CARD_PAYMENT_DEBIT.test(text))
    ? 'cardPayment'
    : null;
}

function isAccountTransfer(text: string, type: string, category: string): boolean {
  if (BILL_PAYMENT.test(text)) return false;
  if (OWN_ACCOUNT.test(text)) return true;
  const allText = `${text} ${type}`;
  const isNamedTransfer =
    TRANSFER_WORD.test(allText) || (/^transfers?$/.test(category) && !PAYMENT_METHOD.test(allText));
  return isNamedTransfer && !OTHER_PARTY.test(allText);
}

/** For a bank account's row. `type` and `category` are the row's labels, or ''. */
export function findTransferType(
  text: string,
  type: string,
  category: string,
  isMoneyIn: boolean,
): TransferType | null {
  if (isTax(text) && (!isMoneyIn || TAX_REFUND.test(text))) return 'tax';
  if (!isMoneyIn && WALLET_PURCHASE.test(text)) return null;
  if (WALLET.test(text)) return 'wallet';
  if (INVESTMENT.test(text)) return 'account';
  if (PURCHASE.test(text) && !ATM_WITHDRAWAL.test(text)) return null;
  return (
    (isMoneyIn ? findCreditTransferType(text) : findDebitTransferType(text, type, category)) ??
    (LOAN.test(text) ? 'loan' : null) ??
    findLabelTransferType(type) ??
    findLabelTransferType(category) ??
    (isAccountTransfer(text, type, category) ? 'account' : null)
  );
}
