export function useReceiptCleanup(): void {}
