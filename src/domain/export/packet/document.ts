// The packet as plain text in tables. Only `renderHtml` writes markup, so no section can leave text unescaped.
import type { IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import type { PaymentPlan } from '../../tax/quarterlies/installments';
import type { YearEstimate } from '../../tax/yearEstimate';
import type { PayerTotal } from '../../yearEnd/form1099s';

export interface Column {
  label: string;
  widthPercent: number;
  /** Right-aligned and never wrapped. */
  isNumeric?: boolean;
}

/** `detail` is a second, smaller line. */
export type Cell = string | { text: string; detail: string | undefined };

export interface Row {
  cells: Cell[];
  /** A `step` is part of the row above it. A row with a style never starts a page. */
  style?: 'step' | 'subtotal' | 'total';
}

export interface Table {
  title?: string;
  /** The header row is omitted when every label is empty. */
  columns: readonly Column[];
  rows: Row[];
}

export interface Section {
  title: string;
  introduction?: string;
  startsPage?: boolean;
  /** A table without rows is omitted. */
  tables: Table[];
}

export interface Cover {
  title: string;
  names: string[];
  caption: string;
  highlights: { label: string; value: string }[];
}

export interface PacketDocument {
  cover: Cover;
  sections: Section[];
}

/** What every section is built from. */
export interface PacketSource {
  books: Books;
  yearEstimate: YearEstimate;
  plans: PaymentPlan[];
  payerTotals: PayerTotal[];
  today: IsoDate;
}

export function createTextColumn(label: string, widthPercent: number): Column {
  return { label, widthPercent };
}

export function createNumericColumn(label: string, widthPercent: number = 16): Column {
  return { label, widthPercent, isNumeric: true };
}

export function createListTable(items: readonly Cell[], title?: string): Table {
  return { title, columns: [createTextColumn('', 100)], rows: items.map((item) => ({ cells: [item] })) };
}
