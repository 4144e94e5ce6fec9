import { putRecord } from '@/domain/ledger/changes';
import { setForm1099 } from '@/domain/ledger/payers';
import type { Form1099, Payer } from '@/domain/ledger/records';
import type { Undo } from '@/store/appStore';
import { useAppStore } from '@/store/hooks';

export function useSaveForm1099(year: number): (payer: Payer, form: Partial<Form1099>) => Promise<Undo> {
  const store = useAppStore();
  return (payer, form) =>
    store.commit(({ books }) => [
      putRecord('payers', setForm1099(books.payers.get(payer.id) ?? payer, year, form)),
    ]);
}
