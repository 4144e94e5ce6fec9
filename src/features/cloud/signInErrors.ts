import { INVALID_EMAIL_MESSAGE } from '@/domain/sync/emailForm';
import { getCloudErrorCode, type CloudErrorCode } from '@/services/cloudBackend';

const ERROR_MESSAGES: Partial<Record<CloudErrorCode, string>> = {
  invalidEmail: INVALID_EMAIL_MESSAGE,
  rateLimited: 'Too many codes were requested. Try again in an hour, or tomorrow if that doesn’t work.',
  mailFailed: 'We couldn’t send the email. Check the address, or try again in a few minutes.',
  wrongCode: 'That code isn’t right. Check the newest email.',
  codeExpired: 'That code has expired or was already used. Ask for a new one.',
  tooManyAttempts: 'Too many wrong tries. Ask for a new code.',
  unreachable: 'Can’t reach the server. Check your connection and try again.',
};

export function describeSignInError(error: unknown): string {
  const code = getCloudErrorCode(error);
  return (code && ERROR_MESSAGES[code]) ?? 'Sign-in didn’t finish on this phone. Try again.';
}
