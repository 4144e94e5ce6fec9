import * as fc from 'fast-check';

import fixtures from './fixtures/receipts.json';
import { parseReceipt } from './parseReceipt';
import { layOutReceipt } from '../../../../dev/receiptLayout';
import { isIsoDate } from '../../dates';

const TODAY = '2027-01-11';

const parseRows = (...rows) => parseReceipt(layOutReceipt(rows), TODAY);

test.each(fixtures.cases)('reads the $id receipt', ({ lines, today, expected }) => {
  const { merchant, totalCents, date } = parseReceipt(lines, today);
  expect({ totalCents, date, merchant: merchant?.toLowerCase() ?? null }).toEqual({
    totalCents: expected.totalCents,
    date: expected.date,
    merchant: expected.merchantIncludes && expect.stringContaining(expected.merchantIncludes.toLowerCase()),
  });
});

describe('the total', () => {
  test.each([
    ['ignores an item named total', ['COLGATE TOTAL|5.49', 'SOAP|3.00', 'TAX|0.70', 'TOTAL|9.19'], 919],
    ['follows other amounts on its row', ['Subtotal 17.79 Tax 1.47 Total 19.26'], 1926],
    [
      'includes a tip added after the payment',
      ['Total|81.60', 'Visa|81.60', 'Tip|15.00', 'Total|96.60'],
      9660,
    ],
    ['includes an automatic gratuity', ['Subtotal|100.00', '18% Gratuity|18.00', 'Total|118.00'], 11800],
    ['excludes a suggested tip without a rate', ['Total|40.00', 'Tip 8.00 Total 48.00'], 4000],
    [
      'excludes a table of suggested tips',
      ['Total|40.00', 'Tip|Total', '18% 7.20|47.20', '20% 8.00|48.00'],
      4000,
    ],
    [
      'excludes stacked suggested tips',
      ['Total|40.00', 'Suggested gratuity', 'Tip|7.20', 'Total|47.20', 'Tip|8.00', 'Total|48.00'],
      4000,
    ],
    ['is reduced by a later coupon', ['Total|50.00', 'Coupon|-10.00', 'Amount due|40.00'], 4000],
    [
      'is not reduced by a gift card',
      ['Subtotal|46.00', 'Tax|4.00', 'Total|50.00', 'Gift card|10.00', 'Balance due|40.00'],
      5000,
    ],
    ['is the price paid under dual pricing', ['Cash total|32.33', 'Card total|33.42', 'VISA|33.42'], 3342],
    ['is the subtotal on a slip left blank', ['Subtotal|39.30', 'Tip|______', 'Total|______'], 3930],
    ['is found by its sum under a garbled label', ['Subtotal|20.00', 'Tax|1.65', 'Iotnf|21.65'], 2165],
    ['is cash less change without a label', ['CASH|20.00', 'CHANGE|6.13'], 1387],
    [
      'is found when each label is a row too high',
      ['Tax|20.00', 'Total|20.00', 'Cash|1.65', 'Change|21.65'],
      2165,
    ],
    [
      'is the largest amount when it lines up with the tax',
      ['Rope|18.00', '|1.44', 'Tax|19.44', 'Total'],
      1944,
    ],
    ['is not the tax when no other amount was read', ['Rope', 'Tax|1.44', 'Total'], null],
    ['is a subtotal that includes the tax', ['Subtotal|20.00', 'Tax|1.65', 'Subtotal|21.65'], 2165],
    ['includes a tax named only by its rate', ['Subtotal|20.00', 'OHIO 7.25%|1.45', 'Total'], 2145],
    [
      'is the amount charged after a discount',
      ['Total sale|80.00', 'Discount|4.00-', 'Charge amount|76.00'],
      7600,
    ],
    ['may have a misread "amount" in its label', ['Rope|18.00', 'ANOUNT DUE|19.44'], 1944],
    ['may have a misread "balance" in its label', ['Rope|18.00', '3 8AI ANCE DUE|19.44'], 1944],
    ['may have an asterisk read as a letter', ['Rope|18.00', '**x BALANCE|19.44'], 1944],
    ['follows a tax without a leading zero', ['Rope|8.00', 'TAX .64 BAL 8.64'], 864],
    ['is not an item named tender', ['PORK TENDERLOIN|8.99', 'Rice|12.00'], null],
    ['has its lookalike letters repaired', ['T0TA1|1O.5O'], 1050],
    ['has a dollar sign read as 8 repaired', ['Subtotal|43.00', 'Tax|3.66', 'Total|846.66'], 4666],
    ['may lose its decimal point', ['Total|12 50'], 1250],
    ['may be whole dollars', ['Total|$1,200'], 120000],
    ['may have full-width punctuation and no spaces', ['Total：＄12．50'], 1250],
    ['is negative with a negative subtotal', ['SUBTOTAL|-29.99', 'TAX|-2.47', 'TOTAL|32.46-'], -3246],
    ['is negative under a refund heading', ['*** REFUND ***', 'TOTAL|32.46'], -3246],
    ['may be labelled as including the tip', ['Amount|40.00', 'Total + Tip|48.00'], 4800],
    ['is positive above a refund policy', ['Total|18.00', 'REFUND', 'within 30 days'], 1800],
    ['is positive for a return flight', ['Outbound', 'Return', 'Total|218.98'], 21898],
    ['is positive after a separating dash', ['Total -$12.50'], 1250],
    ['is positive for a returned rental car', ['Return:|01/08/27 08:41', 'Total|248.77'], 24877],
    ['is positive when the refund line is zero', ['Total|18.00', 'Refund due|0.00'], 1800],
    ['is null when the photo ends above it', ['Paper|54.99', 'Clips|4.29', 'Subtotal|59.28'], null],
  ])('%s', (_rule, rows, expectedCents) => {
    expect(parseRows('Corner Shop', ...rows).totalCents).toBe(expectedCents);
  });
});

describe('alternative totals', () => {
  test.each([
    [
      'are absent when the receipt adds up',
      ['Subtotal|20.00', 'Tax|1.65', 'Total|21.65', 'Cash|40.00', 'Change|18.35'],
      [],
    ],
    ['include the total before the tip', ['Total|45.44', 'Tip|9.00', 'Amount charged|54.44'], [4544]],
    ['include a tip that was never added up', ['Total|45.44', 'Tip|9.00'], [5444]],
    ['include the sum when one digit disagrees', ['Subtotal|54.11', 'Tax|4.80', 'Total|50.91'], [5891]],
    ['include the largest amount without a total', ['Paper|54.99', 'Clips|4.29'], [5499]],
  ])('%s', (_rule, rows, expectedCents) => {
    expect(parseRows(...rows).alternativeTotalsCents).toEqual(expectedCents);
  });
});

describe('the date', () => {
  test.each([
    ['12/30/2612:41PM', '2026-12-30'],
    ['12/30/20268:05', '2026-12-30'],
    ['12/30/261241', '2026-12-30'],
    ['12/3012026', '2026-12-30'],
    ['Check#4812/30/26', '2026-12-30'],
    ['2026-12-30 13:05', '2026-12-30'],
    ['30.12.2026', '2026-12-30'],
    ['December 30th, 2026', '2026-12-30'],
    ['DEC.30′26', '2026-12-30'],
    ['Dec302610:54AM', '2026-12-30'],
    ['12730/2026', '2026-12-30'],
    ['REG312-30-2026', '2026-12-30'],
    ['12*30/2026', '2026-12-30'],
    ['Ref 4-12-3-26-0087', null],
    ['090ct26', '2026-10-09'],
    ['l2/3O/26', '2026-12-30'],
    ['Dec 30', '2026-12-30'],
    ['1/8 9:14 AM', '2027-01-08'],
    ['01/12/27', '2027-01-12'],
    ['01/13/27', null],
    ['02/30/26', null],
    ['1/2 CDX PLYWOOD', null],
    ['(555) 555-0112', null],
    ['Return by 12/30/26', null],
    ['Offer ends 12/30/26', null],
    ['Table of friends 12/30/26', '2026-12-30'],
  ])('in "%s" is %s', (row, expectedDate) => {
    expect(parseRows(row).date).toBe(expectedDate);
  });

  test('of a hotel stay is its departure', () => {
    expect(parseRows('Arrive: 10/06/26 4:12PM', 'Depart: 10/09/26').date).toBe('2026-10-09');
  });

  test('of a refund is not that of the original purchase', () => {
    expect(parseRows('Orig purchase 11/21/26 10:02', '11/30/26').date).toBe('2026-11-30');
  });
});

describe('the merchant', () => {
  test.each([
    [['** CUSTOMER COPY **', 'Order #57', 'PHO SAIGON'], 'Pho Saigon'],
    [['Welcome to Marlow #340'], 'Marlow'],
    [['HOMEDEPOT'], 'Home Depot'],
    [['SHELL BEACH CAFE'], 'Shell Beach Cafe'],
    [['The UPS Store #2210'], 'The UPS Store'],
    [['GOLDEN LOTUS', 'CHINESE RESTAURANT'], 'Golden Lotus Chinese Restaurant'],
    [['MARLO', 'Marlow and Sons'], 'Marlow and Sons'],
    [['12 Main St', 'MARLOW PRINT SHOP'], 'Marlow Print Shop'],
    [['1800 Tavern', '1800 Main St'], '1800 Tavern'],
    [['12 Main St', 'Soup|4.00', 'Thank you for dining at Marlow!'], 'Marlow'],
    [['12 Main St', 'Soup|4.00', 'www.panerabread.com'], 'Panera'],
    [['12 Main St', 'Soup|4.00', 'www.squareup.com'], null],
    [['12 Main St', 'Starbucks beans|14.00'], null],
  ])('of %j is %s', (rows, expectedName) => {
    expect(parseRows(...rows, 'Total|14.00').merchant).toBe(expectedName);
  });
});

describe('the merchant in a cluttered header', () => {
  const ADDRESS = ['12 Main St', 'Fresno, CA 93650'];

  test.each([
    [
      'follows a long survey invitation',
      [...Array(11).fill('Rules apply to each entry made'), 'MARLOW', ...ADDRESS],
    ],
    ['follows the date', ['01/08/27 10:15 AM', 'MARLOW', ...ADDRESS]],
    ['is the row nearest the address', ['ZONE B', '1', '2', '3', '4', 'MARLOW', ...ADDRESS]],
    ['is not a request to follow', ['MARLOW', 'Follow us on Facebook']],
    ['is not an instruction on the check holder', ['Place Card Here', 'MARLOW', ...ADDRESS]],
    ['is not a street named like a business', ['MARLOW', '40 EAST MARKET']],
    ['has its city removed', ['MARLOW - FRESNO, CA', '12 Main St']],
    ['is the row with a store number', ['ZONE B', '*', 'MARLOW #21', ...ADDRESS]],
    ['has its store number removed', ['MARLOW-218', ...ADDRESS]],
    ['shares a row with its address', ['MARLOW|12 Main St']],
    ['is not the legible end of a logo', ['RESTAURANTS INC', '*', 'MARLOW', ...ADDRESS]],
    ['has a letter read as a digit', ['WELC0NE TO MARL0W']],
    ['is the row that the web address repeats', ['ZONE B', 'MARLOW', ...ADDRESS, 'www.marlow.com']],
    ['is not the provider of an email address', ['MARLOW', ...ADDRESS, 'info@comcast.net']],
    ['is not a delivery service', ['MARLOW', ...ADDRESS, 'Order at grubhub.com']],
    ['is not the rest of a farewell', ['MARLOW', 'Soup|4.00', 'Thank you for visiting our shop']],
  ])('%s', (_rule, rows) => {
    expect(parseRows(...rows, 'Total|14.00').merchant).toBe('Marlow');
  });

  test.each([
    ['a field', 'Name: ALEX'],
    ['a table number', '0412 Table18'],
    ['the label of a number', 'Terminal #2'],
    ['a city', 'FRESNO CA 93650'],
    ['a column heading', 'Description|Cost'],
    ['a manager', 'STORE MANAGER ALEX RIVERA'],
  ])('is not %s', (_kind, row) => {
    expect(parseRows(row, 'Total|14.00').merchant).toBeNull();
  });
});

describe('the merchant under a misread logo', () => {
  test.each([
    ['is the plain text below it', ['Pellagrino', 'Pellegrino', 'Total|14.00'], 'Pellegrino'],
    ['is a well-known name that differs by one letter', ['arbor Freight', 'Total|14.00'], 'Harbor Freight'],
    ['is not a short name that differs by one letter', ["BENNY'S", 'Total|14.00'], "Benny's"],
    ['is not a well-known name without its final s', ['THORNTON', 'Total|14.00'], 'Thornton'],
    ['is the owner of the slogan', ['How doers', 'get more done.', 'Total|14.00'], 'Home Depot'],
    ['is the owner of the web address', ['LOWF', 'Total|14.00', 'www.lowes.com/survey'], "Lowe's"],
    [
      'is the name below a farewell',
      ['WRLO', 'Total|14.00', 'THANK YOU FOR SHOPPING AT', 'MARLOW'],
      'Marlow',
    ],
    ['is a well-known name in the footer', ['Total|14.00', 'Download the AutoZone app'], 'AutoZone'],
  ])('%s', (_rule, rows, expectedName) => {
    expect(parseRows(...rows).merchant).toBe(expectedName);
  });
});

describe('properties', () => {
  const ROWS = [
    'RIDGELINE HARDWARE',
    '1461 Meadow Rd',
    '01/08/27|10:15 AM',
    'DECK SCREW 5LB|32.97',
    'WOOD GLUE|6.48',
    'SUBTOTAL|39.45',
    'SALES TAX|3.25',
    'TOTAL|42.70',
    'CASH|60.00',
    'CHANGE|17.30',
  ];

  test('line order, skew and quarter turns do not change the result', () => {
    const layouts = fc
      .tuple(fc.integer({ min: -12, max: 12 }), fc.constantFrom(0, 90, 180, 270))
      .map(([skew, turn]) => layOutReceipt(ROWS, skew + turn))
      .chain((lines) => fc.shuffledSubarray(lines, { minLength: lines.length }));
    fc.assert(
      fc.property(layouts, (lines) => {
        expect(parseReceipt(lines, TODAY)).toEqual({
          merchant: 'Ridgeline Hardware',
          date: '2027-01-08',
          totalCents: 4270,
          alternativeTotalsCents: [],
        });
      }),
    );
  });

  test('any lines give an integer total and a valid date, or null', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...ROWS.flatMap((row) => row.split('|'))),
    );
    const size = fc.nat(300);
    const line = fc.record({ text, left: size, top: size, width: size, height: size });
    fc.assert(
      fc.property(fc.array(line, { maxLength: 30 }), (lines) => {
        const { totalCents, date } = parseReceipt(lines, TODAY);
        return (totalCents === null || Number.isInteger(totalCents)) && (date === null || isIsoDate(date));
      }),
    );
  });
});
