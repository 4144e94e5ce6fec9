import { createPhone } from './createPhone';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeCloudBackend } from '../../dev/fakeCloudBackend';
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
  await jest.advanceTimersByTimeAsync(100);
  return phone;
}
