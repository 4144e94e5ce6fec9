import { useMemo } from 'react';

import { listClientProfits, type ClientProfit } from '@/domain/yearEnd/clientProfit';
import { useBooks } from '@/store/hooks';

export function useClientProfits(year: number): ClientProfit[] {
  const books = useBooks();
  return useMemo(() => listClientProfits(books, year), [books, year]);
}
