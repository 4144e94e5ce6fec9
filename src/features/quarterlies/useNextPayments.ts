export function useNextPayments(): unknown[] {
  return [];
}
