import { addDaysToDate, type IsoDate } from '@/domain/dates';

export interface Random {
  /** Both ends are inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickDate(year: number): IsoDate;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same books. */
export function createRandom(seed: number): Random {
  let state = seed;
  function pickInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  }
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)]!,
    pickDate: (year) => addDaysToDate(`${year}-01-01`, pickInteger(0, 364)),
  };
}

export function repeat<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_value, index) => createItem(index));
}

export function listMonthlyDates(year: number, dayOfMonth: number): IsoDate[] {
  return repeat(
    12,
    (index) => `${year}-${String(index + 1).padStart(2, '0')}-${String(dayOfMonth).padStart(2, '0')}`,
  );
}
