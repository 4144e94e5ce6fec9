import { classifyRow } from './rowKinds';

function getKind(description, isMoneyIn, accountType) {
  const { kind, transferType } = classifyRow(description, '', isMoneyIn, accountType);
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
])('money into a bank account from %s is %s', (description, expected) => {
  expect(getKind(description, true, 'bank')).toBe(expected);
});

test.each([
  ['AIRPORT TRANSFER CO', false, 'expense'],
  ['US TREAS TAX PYMT', false, 'tax'],
  ['CASH ADVANCE FEE', false, 'expense'],
  ['ONLINE PAYMENT', true, 'cardPayment'],
  ['AT&T*BILL PAYMENT', true, 'refund'],
  ['KESTREL WORKS', true, 'refund'],
])('on a card, %s with isMoneyIn %s is %s', (description, isMoneyIn, expected) => {
  expect(getKind(description, isMoneyIn, 'card')).toBe(expected);
});
