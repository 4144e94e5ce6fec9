import * as fc from 'fast-check';

import { EXAMPLE_PHRASES } from './examplePhrases';
import { parseVoicePhrase } from './parseVoicePhrase';
import { listRecognitionHints } from './recognitionHints';
import { CUE_ENTRIES } from './vocabulary';
import { createVoiceDraft } from './voiceDraft';
import { buildExpense, buildPayer, buildTrip } from '../../../../dev/sampleBooks/builders';
import { isIsoDate } from '../../dates';
import { formatMoney } from '../../format';
import { createBooks } from '../../ledger/books';
import { listMissingFields } from '../../ledger/drafts';
import { createKeywordRule } from '../../ledger/keywordRules';

/** A Monday. */
const TODAY = '2027-01-11';

function parsePhrase(transcript, records = {}) {
  return parseVoicePhrase(transcript, TODAY, createBooks(records));
}

test.each(EXAMPLE_PHRASES)('the example "$phrase" makes a complete $kind draft', ({ kind, phrase }) => {
  const draft = createVoiceDraft(phrase, parsePhrase(phrase));

  expect(draft.kind).toBe(kind);
  expect(listMissingFields(draft)).toEqual([]);
});

test('each recognized part has its role and its range in the transcript', () => {
  const transcript = 'Um, yesterday I spent forty-two dollars at Home Depot on lumber.';

  expect(
    parsePhrase(transcript).parts.map(({ role, start, end }) => [role, transcript.slice(start, end)]),
  ).toEqual([
    ['date', 'yesterday'],
    ['figure', 'forty-two dollars'],
    ['name', 'Home Depot'],
    ['description', 'lumber'],
  ]);
});

describe('amounts', () => {
  test.each([
    ['a unit price', 'Shell gas at $3.29 a gallon'],
    ['a price for each item', '3 boxes at $10 each'],
    ['a time', 'lunch at 1:30'],
    ['a quantity', 'bought 20 stamps'],
    ['an address', 'parking at 120 Main Street'],
    ['an invoice number', 'paid invoice 2207'],
    ['zero', 'Staples $0'],
  ])('%s is not the amount', (_kind, transcript) => {
    expect(parsePhrase(transcript).amountCents).toBeNull();
  });

  test('a stated total wins over other amounts', () => {
    expect(parsePhrase('Staples $40 plus tax, $43.20 total').amountCents).toBe(4320);
  });

  test('a negated amount is ignored', () => {
    expect(parsePhrase('Staples not $38, $48').amountCents).toBe(4800);
  });

  test('"no" before an ordinary word corrects nothing', () => {
    expect(parsePhrase('Rosa’s Cafe $40 no receipt')).toMatchObject({
      payee: 'Rosa’s Cafe',
      amountCents: 4000,
      note: 'No receipt',
    });
  });

  test('a merchant’s number is an amount after another name', () => {
    expect(parsePhrase('Shell 76 gas')).toMatchObject({ payee: 'Shell', amountCents: 7600 });
  });

  test('a three-digit number is dollars, and the draft offers its reading as cents', () => {
    expect(createVoiceDraft('', parsePhrase('Starbucks 645'))).toMatchObject({
      payload: { amountCents: 64_500 },
      alternativeAmountsCents: [64_500, 645],
    });
  });

  test('a pair of numbers is dollars and cents, and the draft offers its reading as hundreds', () => {
    expect(parsePhrase('Paid Sam two fifty')).toMatchObject({
      amountCents: 250,
      alternativeAmountsCents: [25_000],
    });
  });

  test.each([
    ['Made $120 on Uber plus $30 in tips', 15_000],
    ['Made $120 on Uber including $30 in tips', 12_000],
  ])('"%s" records its tips', (transcript, expectedCents) => {
    expect(parsePhrase(transcript)).toMatchObject({
      kind: 'income',
      amountCents: expectedCents,
      tipsCents: 3000,
    });
  });
});

describe('names', () => {
  test.each([
    ['lowes 12.50', "Lowe's"],
    ['lunch at rosa’s cantina 20 dollars', 'Rosa’s Cantina'],
    ['Apple Valley Plumbing $80', 'Apple Valley Plumbing'],
    ['Paid Sam $80 with Venmo', 'Sam'],
    ['paid April 20 dollars', 'April'],
    ['Ruby Tuesday $20', 'Ruby Tuesday'],
    ['Shell gas 40 with Apple Pay', 'Shell'],
    ['Gas and tolls $45', ''],
    ['Client lunch $20', ''],
    ['lunch at 1:30 $20', ''],
    ['3 hours of parking 18 dollars', ''],
  ])('the payee of "%s" is "%s"', (transcript, expectedPayee) => {
    expect(parsePhrase(transcript)).toMatchObject({ payee: expectedPayee, date: TODAY });
  });

  test('an earlier payee keeps its spelling, its digits and its category', () => {
    const expenses = [buildExpense({ payee: 'Studio 54', categoryId: 'rent' })];

    expect(parsePhrase('studio 54 80', { expenses })).toMatchObject({
      payee: 'Studio 54',
      amountCents: 8000,
      categoryId: 'rent',
    });
  });

  test('a user’s rule sets the category', () => {
    const keywordRules = [createKeywordRule('Starbucks', 'rent')];

    expect(parsePhrase('Starbucks 6.45 coffee', { keywordRules }).categoryId).toBe('rent');
  });

  test('a payer is recognized without its business suffix', () => {
    expect(parsePhrase('got paid 500 from acme', { payers: [buildPayer('Acme Studio, LLC')] }).payee).toBe(
      'Acme Studio, LLC',
    );
  });

  test.each(['Staples $9 ink for Acme', 'drove 5 miles to Acme', 'Acme Studio paid me $90'])(
    '"%s" is tagged with the client',
    (transcript) => {
      expect(parsePhrase(transcript, { clients: [{ id: 'acme', name: 'Acme Studio' }] }).clientId).toBe(
        'acme',
      );
    },
  );

  test('a short name that two clients share tags neither', () => {
    const clients = [
      { id: 'studio', name: 'Acme Studio' },
      { id: 'realty', name: 'Acme Realty' },
    ];

    expect(parsePhrase('Staples $9 for Acme', { clients }).clientId).toBeNull();
  });
});

describe('dates', () => {
  test.each([
    ['Monday', '2027-01-11'],
    ['last Monday', '2027-01-04'],
    ['Tuesday of last week', '2027-01-05'],
    ['January 12th', '2026-01-12'],
    ['on the 31st', '2026-12-31'],
    ['February 29th', '2024-02-29'],
    ['March 3rd, 2025', '2025-03-03'],
    ['Friday, December 4', '2026-12-04'],
    ['12/30/26', '2026-12-30'],
    ['February 30th', TODAY],
    ['3/4 plywood', TODAY],
    ['on the 3rd floor', TODAY],
    ['for last week', TODAY],
  ])('"%s" is %s', (words, expectedDate) => {
    expect(parsePhrase(`Staples $9 ${words}`)).toMatchObject({ date: expectedDate, amountCents: 900 });
  });

  test('an amount after a date is not its year', () => {
    expect(parsePhrase('got paid March 3rd 2025 dollars')).toMatchObject({
      date: '2026-03-03',
      amountCents: 202_500,
    });
  });
});

describe('trips', () => {
  const trips = [buildTrip({ fromLabel: 'Home', toLabel: 'Acme Studio', miles: 18.4, isRoundTrip: true })];

  test.each([
    ['24 miles round trip to Acme', 24, true],
    ['24 miles to Acme and back', 24, true],
    ['12 miles each way to Acme', 24, true],
    ['12 miles one way to Acme and back', 24, true],
    ['12 miles each way, 24 miles total', 24, true],
    ['12 miles there and 14 back', 26, true],
    ['12 miles one way to Acme', 12, false],
    ['drove 12 miles, I mean 14, to Acme', 14, false],
  ])('"%s" stores %d miles', (transcript, expectedMiles, expectedIsRoundTrip) => {
    expect(parsePhrase(transcript)).toMatchObject({ miles: expectedMiles, isRoundTrip: expectedIsRoundTrip });
  });

  test('the words after the destination are the purpose', () => {
    expect(parsePhrase('drove 12 miles from home to the bank to deposit checks')).toMatchObject({
      fromLabel: 'Home',
      toLabel: 'Bank',
      purpose: 'Deposit checks',
    });
  });

  test.each([
    ['drove from acme to home', 9.2],
    ['home to Acme and back', 18.4],
    ['drove 11 miles from home to Acme', 11],
    ['drove to Acme', null],
  ])('after an earlier round trip of 18.4 miles, "%s" has miles %s', (transcript, expectedMiles) => {
    expect(parsePhrase(transcript, { trips })).toMatchObject({ kind: 'trip', miles: expectedMiles });
  });

  test('two odometer readings give the distance', () => {
    expect(parsePhrase('odometer 45,210 to 45,262')).toMatchObject({
      miles: 52,
      odometer: { start: 45_210, end: 45_262 },
    });
  });
});

test('recognition hints give each list a share of the limit of 100', () => {
  const expenses = Array.from({ length: 150 }, (_, index) => buildExpense({ payee: `Shop ${index}` }));
  const hints = listRecognitionHints(
    createBooks({ expenses, trips: [buildTrip()], clients: [{ id: 'dana', name: 'Dana Lee' }] }),
  );

  expect(hints).toHaveLength(100);
  expect(hints).toEqual(expect.arrayContaining(['Shop 0', 'Dana Lee', 'Home', 'Acme Studio']));
});

describe('properties', () => {
  const cueWords = CUE_ENTRIES.map(({ words }) => words.join(' ')).filter((phrase) => !/one/.test(phrase));
  const otherWords =
    `the and of back home Acme Shell gas tips March last Friday ago miles dollars cents each point , . - $
    constructor __proto__ é 💵`.split(/\s+/);
  const numberWords =
    'a half hundred k twenty five 76 6:45 1,200 .5 $9.99 1/2 3rd 3/15 99999999999999999999999'.split(' ');
  const createSentence = (words) =>
    fc
      .array(fc.oneof(...words.map((list) => fc.constantFrom(...list))), { maxLength: 14 })
      .map((parts) => parts.join(' '));

  test('any transcript gives a storable draft, dated today or earlier', () => {
    const transcripts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      createSentence([cueWords, otherWords, numberWords]),
    );
    fc.assert(
      fc.property(transcripts, (transcript) => {
        const { date, parts, amountCents, miles } = parsePhrase(transcript);

        expect(isIsoDate(date) && date <= TODAY).toBe(true);
        expect(Number.isSafeInteger(amountCents ?? 0) && Number.isFinite(miles ?? 0)).toBe(true);
        expect(parts.filter((part, index) => part.start < (parts[index - 1]?.end ?? 0))).toEqual([]);
      }),
      { numRuns: 1500 },
    );
  });

  test('a transcript without a number has no amount and no distance', () => {
    fc.assert(
      fc.property(
        createSentence([cueWords.filter((phrase) => !/\ba$/.test(phrase)), otherWords]),
        (transcript) => {
          const { amountCents, miles } = parsePhrase(transcript);

          expect(amountCents ?? miles ?? null).toBeNull();
        },
      ),
    );
  });

  test('any formatted amount is read exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9_999_999_999 }), (amountCents) => {
        expect(parsePhrase(`Motel 6 ${formatMoney(amountCents)} for 2 nights`).amountCents).toBe(amountCents);
      }),
    );
  });
});
