export type DateOrder = 'monthFirst' | 'dayFirst';

/** Zero-based column indexes. Null is a column that the file lacks. */
export interface ColumnIndexes {
  dateIndex: number | null;
  descriptionIndex: number | null;
  /** When null, `debitIndex` and `creditIndex` hold the amount. */
  amountIndex: number | null;
  debitIndex: number | null;
  creditIndex: number | null;
  /** A column such as Debit/Credit that gives the sign of an unsigned amount. */
  directionIndex: number | null;
  feeIndex: number | null;
}

/** The part of a file's layout that the user can correct. It is stored in the preferences. */
export interface ColumnMapping extends ColumnIndexes {
  dateOrder: DateOrder;
  /** True when money out is positive, as in most card files. */
  isSignReversed: boolean;
}

/** A setting that the file's content does not determine, or that contradicts the given mapping. */
export type MappingQuestion = 'dateOrder' | 'isSignReversed';

/** A column that states the direction replaces the sign convention, so choosing one resets `isSignReversed`. */
export function setColumnIndex(
  mapping: ColumnMapping,
  name: keyof ColumnIndexes,
  index: number | null,
): ColumnMapping {
  const statesDirection = index !== null && ['directionIndex', 'debitIndex', 'creditIndex'].includes(name);
  return { ...mapping, [name]: index, isSignReversed: mapping.isSignReversed && !statesDirection };
}
