/** Edits the form's `receiptId`. */
export function ReceiptField(): null {
  return null;
}
