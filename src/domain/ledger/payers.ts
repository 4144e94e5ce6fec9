import { computeDigest } from '../hash';
import { findByName, normalizeName } from '../text';
import type { Form1099, Form1099Status, Payer } from './records';

export function getForm1099(payer: Payer | undefined, year: number): Form1099 {
  return payer?.forms[year] ?? { status: 'notExpected', amountCents: null };
}

export function setForm1099(payer: Payer, year: number, form: Partial<Form1099>): Payer {
  return { ...payer, forms: { ...payer.forms, [year]: { ...getForm1099(payer, year), ...form } } };
}

/**
 * Returns the payer called `name`, with `status` for `year` when one is given. Returns the stored object
 * itself when nothing changes. A new payer's id is derived from its name, so two devices create the same one.
 */
export function resolvePayer(
  payers: ReadonlyMap<string, Payer>,
  name: string,
  year: number,
  status: Form1099Status | null,
): Payer {
  const id = `payer-${computeDigest(normalizeName(name))}`;
  const payer = payers.get(id) ?? findByName(payers.values(), name) ?? { id, name: name.trim(), forms: {} };
  return status === null || status === getForm1099(payer, year).status
    ? payer
    : setForm1099(payer, year, { status });
}

export function getPayerName(payers: ReadonlyMap<string, Payer>, payerId: string): string {
  return payers.get(payerId)?.name ?? 'Unknown payer';
}
