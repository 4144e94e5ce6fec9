import { putRecord } from '@/domain/ledger/changes';

import { createPhone } from './createPhone';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeCloudBackend } from '../../dev/fakeCloudBackend';
import { buildExpense } from '../../dev/sampleBooks/builders';
import { TODAY } from '../createTestStore';

export const EMAIL = 'maya@example.com';

export function createGrant(server, email = EMAIL) {
  return { uid: server.ensureAccount(email).uid, email, token: 'token' };
}

/** Set `phone.cloudResult` to change what the in-memory cloud answers this phone. */
export function createFakePhone(server, options) {
  const cloud = createFakeCloudBackend(() => phone.cloudResult ?? 'success', createFakeClock(TODAY), server);
  const phone = createPhone(cloud, options);
  return phone;
}

/** Requires fake timers. */
export async function createSignedInPhone(server, options) {
  const phone = createFakePhone(server, options);
  await phone.controller.signIn(createGrant(server));
  await wait();
  return phone;
}

export const EXPENSE = buildExpense({ id: 'lens', amountCents: 100 });

export const wait = (milliseconds = 100) => jest.advanceTimersByTimeAsync(milliseconds);

export const saveExpense = (phone, values) =>
  phone.store.commit(() => [putRecord('expenses', { ...EXPENSE, ...values })]);

/** Two signed-in phones that both hold `EXPENSE`. */
export async function createSyncedPair(server) {
  return [
    await createSignedInPhone(server, { records: { expenses: [EXPENSE] } }),
    await createSignedInPhone(server),
  ];
}

export async function reconnectInOrder(phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await wait(2000);
  }
}
