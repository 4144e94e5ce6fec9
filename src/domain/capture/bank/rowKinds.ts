// Decides whether a row is an expense, income, a refund or a transfer.
import {
  findCardChargeTransferType,
  findTransferType,
  isCardPaymentCredit,
  type TransferType,
} from './transfers';

export type BankRowKind = 'expense' | 'income' | 'refund' | 'transfer';

export type AccountType = 'bank' | 'card' | 'processor';

export interface Classification {
  kind: BankRowKind;
  transferType: TransferType | null;
  /** True for income that is a refund if the file also has a purchase from the payee. */
  mayBeRefund: boolean;
}

const FEE = /\bfees?\b|service charge|surcharge|interest charge|finance charge/;
const REFUND =
  /refund|\breturn|reversal|reversed|rebate|chargeback|dispute|credit voucher|cash ?back|reward|adjustment|dda ref|card credit/;
const RETURNED_DEPOSIT = /deposit(?:ed item)? return|returned deposit/;
const PERSON_TO_PERSON = /zelle|quickpay/;
const CARD_TRANSACTION = /debit card|check ?card|\bpos\b|point of sale|\bvisa\b(?! direct| money)|purchase/;
const DEPOSIT = /deposit|\bdep\b|payroll|payout|invoice|vendor|\b(?:ach|edi|ccd|ppd|wire)\b|des:|orig co/;
const PAYMENT = /payment|pymt|\bpmt\b|auto ?pay|transfer/;

/** Businesses that pay contractors, who may also buy from them. */
const PLATFORM =
  /\b(?:stripe|square|shopify|etsy|ebay|upwork|fiverr|uber|raiser|lyft|doordash|dasher|grubhub|instacart|maplebear|shipt|taskrabbit|rover|airbnb|turo|gusto|patreon|substack|gumroad|wix|intuit|amazon flex|adsense|st-\w*#)/i;

const PROCESSOR_TRANSFER =
  /payout|withdraw|transfer|(?<!direct )deposit|cash ?(?:in|out)|top.?up|add(?:ed)? (?:funds|cash|money)|funding|hold|release|reserve|conversion|authorization|bitcoin|stock|savings|credit card payment/;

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
  if (REFUND.test(label) && !/payout|hold|\bfee\b/.test(label)) return classifyAs('refund');
  if (FEE.test(label)) return classifyAs(isMoneyIn ? 'refund' : 'expense');
  if (PROCESSOR_TRANSFER.test(label)) return classifyAsTransfer('account');
  return classifyAs(isMoneyIn ? 'income' : 'expense');
}

function classifyCardCharge(text: string): Classification {
  const transferType = findCardChargeTransferType(text);
  return transferType && !FEE.test(text) ? classifyAsTransfer(transferType) : classifyAs('expense');
}

/** A credit on a card is never income. */
function classifyCardCredit(text: string, type: string): Classification {
  if (type === 'payment' || isCardPaymentCredit(text)) return classifyAsTransfer('cardPayment');
  const allText = `${text} ${type}`;
  // In "AT&T*BILL PAYMENT" the word belongs to a merchant's descriptor.
  const isPayment = PAYMENT.test(allText) && !REFUND.test(allText) && !/\w ?\*\w/.test(text);
  return isPayment ? classifyAsTransfer('cardPayment') : classifyAs('refund');
}

function classifyBankCredit(text: string, type: string): Classification {
  const allText = `${text} ${type}`;
  if (REFUND.test(allText)) return classifyAs('refund');
  if (isPlatformName(text)) return classifyAs('income');
  if (CARD_TRANSACTION.test(allText)) return classifyAs('refund');
  return classifyAs('income', !DEPOSIT.test(text) && !/ach|wire/.test(type));
}

/** `typeLabel` is the row's type cell, or ''. */
export function classifyRow(
  maskedText: string,
  typeLabel: string,
  isMoneyIn: boolean,
  accountType: AccountType,
): Classification {
  const text = maskedText.toLowerCase();
  const type = typeLabel.toLowerCase().replace(/_/g, ' ');
  if (accountType === 'processor') return classifyProcessorRow(text, type, isMoneyIn);
  if (accountType === 'card') return isMoneyIn ? classifyCardCredit(text, type) : classifyCardCharge(text);
  // The rest of such a description is the sender's memo, which may contain any word.
  if (PERSON_TO_PERSON.test(text)) return classifyAs(isMoneyIn ? 'income' : 'expense');

  const transferType = findTransferType(text, type, isMoneyIn);
  const isPayout = transferType === 'account' && isMoneyIn && isPlatformName(text);
  if (transferType && !isPayout && !FEE.test(`${text} ${type}`)) return classifyAsTransfer(transferType);
  if (isMoneyIn) return classifyBankCredit(text, type);
  return classifyAs(RETURNED_DEPOSIT.test(text) && !FEE.test(text) ? 'refund' : 'expense');
}
