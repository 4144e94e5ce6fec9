import * as fc from 'fast-check';
import Papa from 'papaparse';

import { createEntriesCsv } from './entriesCsv';
import {
  buildAsset,
  buildExpense,
  buildIncome,
  buildTrip,
  DEFAULT_PAYER,
} from '../../../dev/sampleBooks/builders';
import { TODAY } from '../../../test/createTestStore';
import { readRows, renderPacket } from '../../../test/packetText';
import { addDaysToDate } from '../dates';
import { formatMoney } from '../format';
import { createBooks } from '../ledger/books';
import { BUILT_IN_CATEGORIES } from '../ledger/categories';
import { createProfile } from '../ledger/profile';
import { convertDollarsToCents, sumBy } from '../money';
import { getDisplayedAmount } from '../tax/figures/figure';
import { listTaxSections } from '../tax/figures/taxSections';
import { TAX_YEARS } from '../tax/rates';
import { FILING_STATUSES } from '../tax/rates/types';
import { getYearEstimate } from '../tax/yearEstimate';

function generateBooks(year) {
  const date = fc.nat(364).map((dayCount) => addDaysToDate(`${year}-01-01`, dayCount));
  const businessUsePct = fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 100 }));
  const generateList = (fields, build, maxLength) =>
    fc.array(fc.record(fields).map(build), { maxLength, size: 'max' });
  const profile = fc.record({
    filingStatus: fc.constantFrom(...FILING_STATUSES),
    isCaliforniaResident: fc.boolean(),
    vehicleMethod: fc.constantFrom('standardMileage', 'actualCosts'),
    vehicleBusinessUsePct: businessUsePct,
    usesBonusDepreciation: fc.boolean(),
    w2WagesCents: fc.nat(20_000_000),
  });
  const categoryId = fc.constantFrom(...BUILT_IN_CATEGORIES.map(({ id }) => id));
  const miles = fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10);
  const assetFields = {
    placedInService: date,
    costCents: fc.integer({ min: 1, max: 9_000_000 }),
    method: fc.constantFrom('MACRS', 'SL', 'S179'),
    s179Cents: fc.nat(4_000_000),
    businessUsePct,
  };
  return fc
    .record({
      profile: profile.map((values) => [createProfile(year, values)]),
      payers: fc.constant([DEFAULT_PAYER]),
      income: generateList(
        { date, amountCents: fc.integer({ min: -50_000, max: 9_000_000 }) },
        buildIncome,
        8,
      ),
      expenses: generateList(
        { date, categoryId, businessUsePct, amountCents: fc.integer({ min: -20_000, max: 300_000 }) },
        buildExpense,
        60,
      ),
      trips: generateList({ date, miles }, buildTrip, 50),
      assets: generateList(assetFields, buildAsset, 3),
      homeOffice: generateList(
        { squareFeet: fc.nat(300) },
        (office) => ({ ...office, id: String(year), monthCount: 12 }),
        1,
      ),
    })
    .map((records) => ({ year, books: createBooks(records) }));
}

function parseMoney(text) {
  return convertDollarsToCents(text.replace(/[$,]/g, '').replace('−', '-'));
}

/** Runs `check` with the sections that the Taxes screen renders, and the two files as text. */
function checkExports(check) {
  fc.assert(
    fc.property(fc.constantFrom(...TAX_YEARS).chain(generateBooks), ({ year, books }) => {
      const yearEstimate = getYearEstimate(books, year, TODAY);
      const [scheduleC, ...taxSections] = listTaxSections(yearEstimate, yearEstimate.soFar);
      check({
        lineFigures: scheduleC.figures,
        taxFigures: taxSections.flatMap((section) => section.figures),
        html: renderPacket(books, { year }),
        csvRows: Papa.parse(createEntriesCsv(books, year), { header: true }).data,
      });
    }),
  );
}

function sumPacketLines(html, isIncluded) {
  const rows = readRows(html, 'Schedule C').filter(([line]) => /^\d+[a-c]?$/.test(line) && isIncluded(line));
  return sumBy(rows, (row) => parseMoney(row.at(-1)));
}

test('every Schedule C line is the same on the Taxes screen, in the packet and in the CSV', () => {
  checkExports(({ lineFigures, html, csvRows }) => {
    const getLine = (figure) => figure.lineNumber ?? '31';
    const lines = new Set([...lineFigures.map(getLine), ...csvRows.map((row) => row['Schedule C line'])]);
    for (const line of lines) {
      const screenCents = sumBy(lineFigures, (figure) => (getLine(figure) === line ? figure.amountCents : 0));
      expect(sumPacketLines(html, (candidate) => candidate === line)).toBe(screenCents);
      // Depreciation, the home office and the net profit are not entries.
      if (['13', '30', '31'].includes(line)) continue;
      const lineRows = csvRows.filter((row) => row['Schedule C line'] === line);
      expect(sumBy(lineRows, (row) => convertDollarsToCents(row.Income || row.Deductible))).toBe(screenCents);
    }
  });
});

test('every tax figure of the Taxes screen is in the packet', () => {
  checkExports(({ taxFigures, html }) => {
    const stateTitle = html.includes('</span>California') ? 'California' : 'State';
    const rows = [...readRows(html, 'Federal tax'), ...readRows(html, stateTitle)];
    const amounts = rows.map((row) => [row[0].split(' · ')[0], row.at(-1)]);
    for (const figure of taxFigures) {
      expect(amounts).toContainEqual([figure.label, formatMoney(getDisplayedAmount(figure))]);
    }
  });
});

test('the packet’s Schedule C adds up as the form instructs', () => {
  checkExports(({ html }) => {
    const sumLines = (first, last = first) =>
      sumPacketLines(html, (line) => parseInt(line, 10) >= first && parseInt(line, 10) <= last);
    expect(sumLines(7)).toBe(sumLines(1) - sumLines(4));
    expect(sumLines(28)).toBe(sumLines(8, 27));
    expect(sumLines(29)).toBe(sumLines(7) - sumLines(28));
    expect(sumLines(31)).toBe(sumLines(29) - sumLines(30));
    expect(sumLines(48)).toBe(sumLines(27));
  });
});

test('the packet’s logs list every trip and expense of the CSV, with the same deductions', () => {
  checkExports(({ html, csvRows }) => {
    for (const [type, title] of [
      ['Trip', 'Mileage log'],
      ['Expense', 'Expenses by category'],
    ]) {
      const logRows = readRows(html, title).filter(([date]) => /^[A-Z][a-z]{2} \d+$/.test(date));
      const entryRows = csvRows.filter((row) => row.Type === type);
      expect(logRows.map((row) => parseMoney(row.at(-1))).sort()).toEqual(
        entryRows.map((row) => convertDollarsToCents(row.Deductible)).sort(),
      );
    }
  });
});
