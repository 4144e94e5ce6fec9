import { createNumericColumn, createTextColumn, type PacketSource, type Row, type Section } from './document';
import { formatDollars, formatInteger, formatMoney, formatSignedMoney, formatYesNo } from '../../format';
import { sumBy } from '../../money';
import { listK1s } from '../../tax/personalFacts';
import { FORM_GROUP_LABELS, getReportingThreshold, type PayerTotal } from '../../yearEnd/form1099s';

const PAYER_COLUMNS = [
  createTextColumn('Payer', 29),
  createTextColumn('Form 1099', 16),
  createNumericColumn('Payments', 10),
  createNumericColumn('In the books', 15),
  createNumericColumn('On the form', 15),
  createNumericColumn('Difference', 15),
];

function toPayerRow(total: PayerTotal): Row {
  const { payer, payments, formAmountCents, differenceCents } = total;
  const tipsCents = sumBy(payments, (payment) => payment.tipsCents);
  return {
    cells: [
      {
        text: payer.name,
        detail: tipsCents === 0 ? undefined : `Includes ${formatMoney(tipsCents)} of tips`,
      },
      total.group === 'expected' ? 'Not received' : FORM_GROUP_LABELS[total.group],
      formatInteger(payments.length),
      formatMoney(total.incomeCents),
      formAmountCents === null ? '' : formatMoney(formAmountCents),
      differenceCents === null ? '' : formatSignedMoney(differenceCents),
    ],
  };
}

export function createPayersSection({ payerTotals, yearEstimate: { year, totals } }: PacketSource): Section {
  const title = 'Income by payer';
  if (payerTotals.length === 0) return { title, introduction: 'No income is recorded.', tables: [] };
  const paymentCount = sumBy(payerTotals, (total) => total.payments.length);
  const totalRow: Row = {
    cells: ['Total, to line 1', '', formatInteger(paymentCount), formatMoney(totals.incomeCents)],
    style: 'total',
  };
  return {
    title,
    introduction: `The Form 1099-NEC threshold for ${year} is ${formatDollars(getReportingThreshold(year).value)}. A positive difference means that the form reports more than the books.`,
    tables: [{ columns: PAYER_COLUMNS, rows: [...payerTotals.map(toPayerRow), totalRow] }],
  };
}

const K1_COLUMNS = [
  createTextColumn('Entity', 56),
  createTextColumn('Self-employment income', 24),
  createNumericColumn('Ordinary income', 20),
];

export function createK1Section({ books, yearEstimate: { year } }: PacketSource): Section {
  const rows = listK1s(books, year).map((k1) => ({
    cells: [k1.entityName, formatYesNo(k1.isSelfEmploymentIncome), formatMoney(k1.ordinaryIncomeCents)],
  }));
  return {
    title: 'Schedules K-1',
    introduction:
      rows.length > 0 ? 'Counted in the tax estimate, and not part of Schedule C.' : 'None recorded.',
    tables: [{ columns: K1_COLUMNS, rows }],
  };
}
