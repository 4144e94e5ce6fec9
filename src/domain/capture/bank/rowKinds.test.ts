import { maskReferenceCodes } from './payees';
import { classifyRow } from './rowKinds';

function getKind(description, isMoneyIn, accountType) {
  const { kind, transferType } = classifyRow(maskReferenceCodes(description), '', isMoneyIn, accountType);
  return transferType ?? kind;
}

test.each([
  ['CAPITAL ONE MOBILE PMT', 'cardPayment'],
  ['IRS USATAXPYMT', 'tax'],
  ['FRANCHISE TAX BO PAYMENTS', 'tax'],
  ['SBA LOAN PAYMENT', 'loan'],
  ['ATM WITHDRAWAL', 'cash'],
  ['Online Transfer to SAV', 'account'],
  ['ATM FEE', 'expense'],
  ['WIRE TRANSFER TO KESTREL WORKS', 'expense'],
  ['VERIZON WIRELESS PAYMENTS', 'expense'],
  ['CHASE CENTER PARKING PAYMENT', 'expense'],
  ['DEBIT CARD PAYMENT ACME', 'expense'],
  ['PAYPAL INST XFER CANVA', 'expense'],
  ['WETRANSFER', 'expense'],
  ['Zelle payment to Ana for "transfer to savings"', 'expense'],
  ['DEPOSITED ITEM RETURNED', 'refund'],
  ['MENARDS WEB PMT', 'cardPayment'],
  ['MENARDS 3021 DULUTH MN', 'expense'],
  ['LAKESIDE CU CARD   -   PAYMENT', 'cardPayment'],
  ['Card payment to Kestrel Works', 'expense'],
  ['SUBARU MOTORS FINANCE', 'loan'],
  ['SUBARU MOTORS FINANCE LEASE', 'expense'],
  ['NELNET WEB', 'loan'],
  ['LAKESIDE MTG PYMT', 'loan'],
  ['LAKESIDE MTG 4412', 'loan'],
  ['KESTREL MTG ROOM RENTAL', 'expense'],
  ['WI DOR WEB', 'tax'],
  ['CUSTOMER WITHDRAWAL', 'cash'],
  ['POS ATM CASH 12 ELM ST', 'cash'],
  ['TRANSFERRED TO Z4412', 'account'],
  ['Moved to Rainy Day', 'account'],
  ['DEBIT CARD PURCHASE WEBULL', 'account'],
  ['LES SCHWAB TIRE CENTER', 'expense'],
  ['PAYPAL INSTANT TRANSFER CANVA', 'expense'],
  ['BILL PAY KESTREL WORKS FROM CHECKING', 'expense'],
  ['TRSF TO VACATION CLUB', 'account'],
  ['Withdrawal - Branch 12', 'cash'],
  ['Converted 50.00 USD to 46.00 EUR', 'account'],
  ['ELMWOOD-WF APTS WEB PMTS', 'expense'],
  ['Refund issued to Ana', 'refund'],
])('money out of a bank account for %s is %s', (description, expected) => {
  expect(getKind(description, false, 'bank')).toBe(expected);
});

test.each([
  ['STRIPE TRANSFER', 'income'],
  ['ACH TRANSFER FROM ACME LLC', 'income'],
  ['AMERICAN EXPRESS SETTLEMENT PAYMENT', 'income'],
  ['VISA DIRECT UBER INSTANT PAY', 'income'],
  ['Zelle from Ana for "tax return"', 'income'],
  ['VENMO CASHOUT', 'wallet'],
  ['IRS TREAS 310 TAX REF', 'tax'],
  ['Transfer from CHK', 'account'],
  ['POS CREDIT KESTREL WORKS', 'refund'],
  ['HARBOR FREIGHT 0412', 'refund'],
  ['ADOBE INC PAYABLES', 'income'],
  ['WALMART SPARK DRIVER', 'income'],
  ['TARGET AFFILIATE COMMISSION', 'income'],
  ['KESTREL REWARDS INVOICE 12', 'income'],
  ['REAL TIME TRANSFER FROM KESTREL', 'income'],
  ['LYFT *RIDE SUN 4PM', 'refund'],
  ['STATE OF OHIO REFUND', 'tax'],
  ['Topped up balance', 'account'],
  ['SAx4412 to CKx7720', 'account'],
  ['LAKESIDE BANK TRIAL DEPOSIT', 'account'],
  ['SHOPIFY CAPITAL FUNDING', 'loan'],
])('money into a bank account from %s is %s', (description, expected) => {
  expect(getKind(description, true, 'bank')).toBe(expected);
});

test.each([
  ['AIRPORT TRANSFER CO', false, 'expense'],
  ['US TREAS TAX PYMT', false, 'tax'],
  ['CASH ADVANCE FEE', false, 'expense'],
  ['PAYMENT REVERSAL', false, 'cardPayment'],
  ['FROM SHARE 02', true, 'cardPayment'],
  ['WETRANSFER', true, 'refund'],
  ['ONLINE PAYMENT', true, 'cardPayment'],
  ['AT&T*BILL PAYMENT', true, 'refund'],
  ['KESTREL WORKS', true, 'refund'],
])('on a card, %s with isMoneyIn %s is %s', (description, isMoneyIn, expected) => {
  expect(getKind(description, isMoneyIn, 'card')).toBe(expected);
});

test.each([
  ['LAKESIDE WEB', 'Credit Card Payments', false, 'transfer'],
  ['LAKESIDE WEB', 'Transfer', false, 'transfer'],
  ['12 ELM ST', 'Cash & ATM', false, 'transfer'],
  ['MOBILE DEPOSIT', 'Transfer', true, 'income'],
  ['KESTREL WORKS', 'Refunds/Adjustments', true, 'refund'],
])('%s in the bank’s category %s with isMoneyIn %s is %s', (description, category, isMoneyIn, expected) => {
  expect(classifyRow(description, '', isMoneyIn, 'bank', category).kind).toBe(expected);
});

test.each([
  ['Bank Deposit Reversal', false, 'transfer'],
  ['Credit Card Payment', false, 'transfer'],
  ['Sent P2P', true, 'refund'],
  ['Direct Credit Card Payment', true, 'income'],
])('a processor’s row of type %s with isMoneyIn %s is %s', (type, isMoneyIn, expected) => {
  expect(classifyRow('', type, isMoneyIn, 'processor').kind).toBe(expected);
});
