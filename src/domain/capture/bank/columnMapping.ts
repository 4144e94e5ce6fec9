export type ColumnMapping = object;
