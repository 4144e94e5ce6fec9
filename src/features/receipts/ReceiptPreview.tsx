export function ReceiptPreview(_props: { receiptId: string }): null {
  return null;
}
