import { CloudError, SIGN_IN_ERROR_CODES } from '../../cloudBackend';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/** Firestore's codes have no prefix, and those of a callable function start with "functions/". */
export function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const { code = '', details } = error as { code?: string; details?: { reason?: unknown } };
  const reason = SIGN_IN_ERROR_CODES.find((name) => name === details?.reason);
  const isRefusal = REFUSAL_CODES.includes(String(code).replace('functions/', ''));
  return new CloudError(reason ?? (isRefusal ? 'refused' : 'unreachable'), error);
}
