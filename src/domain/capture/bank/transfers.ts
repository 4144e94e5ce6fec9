// Recognizes money that is neither earned nor spent. All text is lowercase.

/** `wallet` is a move between the bank and Venmo, Cash App or PayPal. `account` is any other move. */
export type TransferType = 'cardPayment' | 'tax' | 'loan' | 'cash' | 'wallet' | 'account';

const CARD_ISSUER =
  'chase|citi(?:bank|card)?|amex|american express|discover|capital ?one|barclay\\w*|synchrony|syncb|apple ?card|gsbank|comenity|cardmember|credit one|bk of amer|bank of america|wells fargo|u\\.?s\\.? bank|elan|nfcu|bilt';
const PAYMENT_WORD = '(?:auto ?pay|e-?pay|pa?yme?nt|pymt|pmt)';

/** A payment as the card's own file shows it. */
const CARD_PAYMENT_CREDIT = new RegExp(
  `${PAYMENT_WORD}.{0,20}thank|thank ?you.{0,20}payment|^directpay|^payment from (?:chk|checking|sav)|^online payment from`,
);

/** A payment as the checking account's file shows it. */
const CARD_PAYMENT_DEBIT = new RegExp(
  [
    `(?:credit ?ca?rd|crcard|\\bcc|\\bcrd|(?<!(?:debit|check|cash|gift) )\\bcard)(?: \\w+)? ?${PAYMENT_WORD}`,
    '(?:payment|pymt|pmt|pay|transfer).{0,20} to\\b.{0,35}\\b(?:credit ?card|card ending|crd|visa|mastercard|amex)\\b',
    `\\b(?:${CARD_ISSUER})\\b(?! (?:travel|center|field|bike|auto\\b|ins|home|m\\w*tg))[^·]{0,30}?(?:${PAYMENT_WORD}|credit(?! union)|\\bca?rd\\b|\\bserv)`,
    `${PAYMENT_WORD}(?: to)?\\W+(?:${CARD_ISSUER})\\b`,
    `^(?:${CARD_ISSUER})$`,
    '\\bio (?:autopay|payment)',
  ].join('|'),
);

/** Most descriptions fail this test, which is much cheaper than `CARD_PAYMENT_DEBIT`. */
const PAYMENT_HINT = /pay|pym|pmt|transfer|credit|ca?rd|serv|^\w+(?: \w+)?$/;

const TAX =
  /\birs\b|usataxpy|eftps|u\.?s\.? treas|franchise tax|\bftb\b|(?:dept?|department)\.? (?:of )?(?:rev|tax)|(?<!(?:sales|property) )\btax ?(?:pymt|pmt|payment|ref|rfd)|casttaxrfd|\bnys dtf|estimated tax/;
const TAX_REFUND = /tax ?r|treas/;

const LOAN =
  /\bloan (?:pay|pymt|pmt|advance|proceeds|disb)|(?:payment|pymt|transfer) to.{0,20}\bloan|\bmortgage\b|\bmtg\b|student ln|carpay/;

const CASH_WITHDRAWAL = /\batm\b|cash (?:withdrawal|advance)|(?:teller|counter|branch) withdrawal/;

const WALLET =
  /(?:venmo|cash ?app|paypal|apple cash).{0,25}(?:cash ?out|add (?:cash|to bal)|(?<!inst )transfer|bank xfer)/;

const OWN_ACCOUNT =
  /\b(?:to|from|fr)\b(?: \S+){0,3} (?:sav(?:ings?)?|checking|chk|shares?|brokerage|money market|mma|vault)\b|owner'?s? (?:draw|contribution)|keep the change|round.?up|overdraft protection|^\w+ (?:checking|savings) x|\b(?:vanguard buy|robinhood|coinbase|betterment|wealthfront|acorns|moneyline|moneylink)\b/;

const TRANSFER_WORD = /\b(?:transfers?|xfer|tfr|trf|top.?up|trnsfr|transf)\b/;
const PURCHASE = /purchase|checkcard|\bpos\b|inst xfer|transfer station/;
const OTHER_PARTY = /\bwire|\b(?:llc|inc|corp|ltd)\b|vendor|payroll|invoice/;

export function isCardPaymentCredit(text: string): boolean {
  return CARD_PAYMENT_CREDIT.test(text);
}

/** A charge on a card is a purchase, even at AIRPORT TRANSFER or CHASE CENTER, with these exceptions. */
export function findCardChargeTransferType(text: string): TransferType | null {
  if (TAX.test(text)) return 'tax';
  if (text.includes('cash advance')) return 'cash';
  return text.includes('balance transfer') || text.includes('returned payment') ? 'cardPayment' : null;
}

/** `type` is the row's type label, or ''. */
export function findTransferType(text: string, type: string, isMoneyIn: boolean): TransferType | null {
  if (TAX.test(text) && (!isMoneyIn || TAX_REFUND.test(text))) return 'tax';
  if (isMoneyIn && isCardPaymentCredit(text)) return 'cardPayment';
  if (WALLET.test(text)) return 'wallet';
  if (PURCHASE.test(text)) return null;
  // A credit that names a card issuer is more often a card processor's settlement, which is income.
  const mayBeCardPayment = (isMoneyIn ? /\bio |credit ?card pay/ : PAYMENT_HINT).test(text);
  if ((mayBeCardPayment && CARD_PAYMENT_DEBIT.test(text)) || type.includes('credit card pay'))
    return 'cardPayment';
  if (LOAN.test(text) || (!isMoneyIn && type.includes('loan'))) return 'loan';
  if (!isMoneyIn && (CASH_WITHDRAWAL.test(text) || type === 'atm')) return 'cash';
  if (OWN_ACCOUNT.test(text)) return 'account';
  const allText = `${text} ${type}`;
  return TRANSFER_WORD.test(allText) && !OTHER_PARTY.test(allText) ? 'account' : null;
}
