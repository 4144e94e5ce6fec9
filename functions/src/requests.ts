import type { IncomingMessage } from 'node:http';

import { HttpsError, type CallableRequest } from 'firebase-functions/https';

export function requireUid(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  return request.auth.uid;
}

/** Throws unless `data` is an object with no field outside `fieldNames`. */
export function parseFields<Name extends string>(
  data: unknown,
  fieldNames: readonly Name[],
): Partial<Record<Name, unknown>> {
  const isObject = typeof data === 'object' && data !== null;
  if (!isObject || !Object.keys(data).every((name) => fieldNames.includes(name as Name))) {
    throw new HttpsError('invalid-argument', `data must be an object with only ${fieldNames.join(', ')}`);
  }
  return data;
}

/** Google's front end appends the peer's address to X-Forwarded-For. Earlier entries come from the caller. */
export function getCallerAddress({ headers, socket }: Pick<IncomingMessage, 'headers' | 'socket'>): string {
  const forwardedAddress = headers['x-forwarded-for']?.toString().split(',').at(-1);
  return forwardedAddress?.trim() ?? socket.remoteAddress ?? '';
}
