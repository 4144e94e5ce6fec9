export function NextPaymentRows(_props: { payments: unknown[] }): null {
  return null;
}
