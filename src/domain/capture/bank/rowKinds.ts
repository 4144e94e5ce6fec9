// Decides whether a row is an expense, income, a refund or a transfer.
import {
  findCardChargeTransferType,
  findLabelTransferType,
  findTransferType,
  isCardPaymentCredit,
  PAYMENT_WORD,
  type TransferType,
} from './transfers';
import { findMerchant } from '../merchants';

export type BankRowKind = 'expense' | 'income' | 'refund' | 'transfer';

export type AccountType = 'bank' | 'card' | 'processor';

export interface Classification {
  kind: BankRowKind;
  transferType: TransferType | null;
  /** True for income that is a refund if the file also has a purchase from the payee. */
  mayBeRefund: boolean;
}

const FEE = /\bfees?\b|service charge|surcharge|interest charge|advance interest|finance charge/;
const REFUND =
  /refund|\br(?:fnd|trn|tn|wrd)\b|(?:\b|merchandise)return|reversal|reversed|rebate|chargeback|dispute|cash ?back|reward|adjustment|waive|dda ref|credit voucher|(?:card|fee|statement|provisional|courtesy|merchant) credit/;

/** Money out that takes back a deposit or repays a customer. */
const RETURNED_INCOME =
  /deposit(?:ed)?(?: item| check)? (?:return|revers)|return(?:ed)? (?:of )?(?:deposit|dep\b)|charge ?back|\brefund (?:to|issued|sent)\b|customer refund/;
/** Outranks a refund word, which is then part of the payer's name. */
const EARNINGS = /^(?!.*refund).*(?:payroll|invoice|payout)/;
const PERSON_TO_PERSON = /zelle|quickpay/;
const CARD_TRANSACTION =
  /debit card|check ?card|\bpos\b|point of sale|\bvisa\b(?! direct| money)|purchase(?! order)/;
const DEPOSIT = /deposit|\bdep\b|payroll|payout|invoice|vendor|\b(?:ach|edi|ccd|ppd|wire)\b|des:|orig co/;
const PAYMENT = new RegExp(
  `${PAYMENT_WORD}\\b|^payments|\\b(?:transfer|xfer)|\\bfrom (?:share|checking|sav)|^thank you\\W*$`,
);
const BUSINESS_PAYMENT =
  /pay|pym|pmt|\b(?:inc|llc|corp|driver|spark|courier|seller|earnings|commissions?|affiliates?|creator|royalt(?:y|ies))\b/;

/** Businesses that pay contractors, who may also buy from them. */
const PLATFORM =
  /\b(?:stripe|square|shopify|etsy|ebay|upwork|fiverr|uber|raiser|lyft|doordash|dasher|grubhub|instacart|maplebear|shipt|taskrabbit|rover|airbnb|turo|gusto|patreon|substack|gumroad|wix|intuit|(?:amazon|amzn) (?:flex|seller)|adsense|clover|toast|melio|bill\.com|deel|honeybook|freshbooks|jobber|housecall|thumbtack|poshmark|mercari|twitch|st-\w*#)/i;

/** What a platform prints on a purchase from it, and on that purchase's refund. */
const PLATFORM_PURCHASE = /\*\s?(?:trip|ride)|\beats\b|\bdd \*|airbnb\W+hm|ebay o\*|etsy\.com/;

/** A wallet with an account number also lists ACH rows, whose text is the other bank's. */
const BANK_ROW_TYPE = /^(?:direct (?:deposit|debit)|ach\b|bill pay)/;

/** Money in under one of these types is spending that came back. */
const WALLET_SPENDING_TYPE = /^(?:sent|boost|cash card|visa debit)\b|paypal debit/;

const PROCESSOR_TRANSFER =
  /payout|withdraw|transfer|deposit|cash ?(?:in|out)|top.?up|add(?:ed)? (?:funds|cash|money)|funding|\bhold\b|release|reserve|conversion|authorization|bitcoin|crypto|\bstocks?\b|savings|buyer credit|working capital|financing|\bloan\b/;

/** A reversal of one of these is a transfer like the original. */
const REVERSIBLE_TRANSFER = /payout|\bhold\b|deposit|withdraw/;

export function isPlatformName(text: string): boolean {
  return PLATFORM.test(text);
}

function classifyAs(kind: BankRowKind, mayBeRefund = false): Classification {
  return { kind, transferType: null, mayBeRefund };
}

function classifyAsTransfer(transferType: TransferType): Classification {
  return { kind: 'transfer', transferType, mayBeRefund: false };
}

/** A processor's description is the customer's or the seller's own text, so the type label decides. */
function classifyProcessorRow(text: string, type: string, isMoneyIn: boolean): Classification {
  const label = type || (isMoneyIn ? '' : text);
  if (REFUND.test(label) && !REVERSIBLE_TRANSFER.test(label) && !FEE.test(label)) return classifyAs('refund');
  if (FEE.test(label)) return classifyAs(isMoneyIn ? 'refund' : 'expense');
  if (PROCESSOR_TRANSFER.test(label)) return classifyAsTransfer('account');
  if (!isMoneyIn && findLabelTransferType(label) === 'cardPayment') return classifyAsTransfer('cardPayment');
  if (!isMoneyIn) return classifyAs('expense');
  return classifyAs(WALLET_SPENDING_TYPE.test(type) ? 'refund' : 'income');
}

function classifyCardCharge(text: string, type: string): Classification {
  const transferType = findCardChargeTransferType(text, type);
  return transferType && !FEE.test(text) ? classifyAsTransfer(transferType) : classifyAs('expense');
}

/** A credit on a card is never income. */
function classifyCardCredit(text: string, type: string, category: string): Classification {
  const hasPaymentLabel = /^payments?$/.test(type) || findLabelTransferType(category) === 'cardPayment';
  if (hasPaymentLabel || isCardPaymentCredit(text)) return classifyAsTransfer('cardPayment');
  const allText = `${text} ${type}`;
  // In "AT&T*BILL PAYMENT" the word belongs to a merchant's descriptor.
  const isPayment = PAYMENT.test(allText) && !REFUND.test(allText) && !/\w ?\*\w/.test(text);
  return isPayment ? classifyAsTransfer('cardPayment') : classifyAs('refund');
}

function classifyBankCredit(text: string, type: string, category: string): Classification {
  const allText = `${text} ${type}`;
  if (EARNINGS.test(text)) return classifyAs('income');
  if (REFUND.test(allText) || PLATFORM_PURCHASE.test(text)) return classifyAs('refund');
  if (isPlatformName(text)) return classifyAs('income');
  if (CARD_TRANSACTION.test(allText)) return classifyAs('refund');
  if (DEPOSIT.test(text) || /ach|wire|direct dep/.test(type)) return classifyAs('income');
  // A well-known merchant that pays a contractor does so with payment wording or the name of the work.
  const isStoreCredit = !BUSINESS_PAYMENT.test(allText) && findMerchant(text) !== null;
  return isStoreCredit || category.startsWith('refund') ? classifyAs('refund') : classifyAs('income', true);
}

function normalizeText(text: string): string {
  const lowerText = text.trim().toLowerCase();
  return lowerText.includes('  ') || lowerText.includes('_') ? lowerText.replace(/[_ ]+/g, ' ') : lowerText;
}

/** `typeLabel` and `categoryLabel` are the row's type and category cells, or ''. */
export function classifyRow(
  maskedText: string,
  typeLabel: string,
  isMoneyIn: boolean,
  accountType: AccountType,
  categoryLabel = '',
): Classification {
  const text = normalizeText(maskedText);
  const type = normalizeText(typeLabel);
  const category = normalizeText(categoryLabel);
  if (accountType === 'processor' && !BANK_ROW_TYPE.test(type))
    return classifyProcessorRow(text, type, isMoneyIn);
  if (accountType === 'card')
    return isMoneyIn ? classifyCardCredit(text, type, category) : classifyCardCharge(text, type);
  // The rest of such a description is the sender's memo, which may contain any word.
  if (PERSON_TO_PERSON.test(`${text} ${type}`)) return classifyAs(isMoneyIn ? 'income' : 'expense');

  const transferType = findTransferType(text, type, category, isMoneyIn);
  const isPayout = transferType === 'account' && isMoneyIn && isPlatformName(text);
  if (transferType && !isPayout && !FEE.test(`${text} ${type}`)) return classifyAsTransfer(transferType);
  if (isMoneyIn) return classifyBankCredit(text, type, category);
  return classifyAs(RETURNED_INCOME.test(text) && !FEE.test(text) ? 'refund' : 'expense');
}
