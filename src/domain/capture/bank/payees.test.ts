import { extractPayee, maskReferenceCodes } from './payees';

test.each([
  ['SQ *BLUE BOTTLE COFFEE', 'Blue Bottle Coffee'],
  ['SP LUMEN & LOOM', 'Lumen & Loom'],
  ['AT&T*BILL PAYMENT', 'AT&T'],
  ['GOOGLE *ADS5521907', 'Google Ads'],
  ['AMAZON MKTPL*ZX4KT81Q2', 'Amazon'],
  [
    'PURCHASE AUTHORIZED ON 06/27 KESTREL WORKS 57444120 PHOENIX AZ S386178000041207 CARD 3308',
    'Kestrel Works',
  ],
  ['POS Withdrawal - RIVERBEND FRAMING TULSA OK - Card Ending In 4412', 'Riverbend Framing'],
  ['CAFÉ BRÛLÉ DENVER CO', 'Café Brûlé'],
  ['MOBILE NOTARY PROS', 'Mobile Notary Pros'],
  ['HARLOW BUILDERS DES:VENDOR PMT ID:INV2041 INDN:MARCUS OKAFOR', 'Harlow Builders'],
  ['ORIG CO NAME:PINE LABS LLC       ORIG ID:9000000112 DESC DATE:260313', 'Pine Labs LLC'],
  ['Zelle payment from PRIYA SHELL for "Deck stain"; Conf# k2m9x0q4a', 'Priya Shell'],
  ['Zelle payment to Tomas Brandvold JPM99A41K2', 'Tomas Brandvold'],
  ['Zelle Credit PAY ID:4412 ORG ID:JPM NAME:LEO FRANK', 'Leo Frank'],
  ['ACH CREDIT ST-K4R7W2M9 STRIPE TRANSFER', 'Stripe'],
  ['Withdrawal DEBIT CARD · KESTREL WORKS #3412 TRENTON NJ', 'Kestrel Works'],
  ['BKOFAMERICA MOBILE 04/24 XXXXX20417 DEPOSIT *MOBILE NC', 'Deposit'],
  ['CHECK # 1187', 'Check'],
  ['WITHDRAWAL', 'Withdrawal'],
])('the payee of %s is %s', (description, expected) => {
  expect(extractPayee(maskReferenceCodes(description))).toBe(expected);
});
