export interface PickedDocument {
  name: string;
  /** Known before any byte is read. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads at most `length` bytes from `offset`, for files too large to hold in memory. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
