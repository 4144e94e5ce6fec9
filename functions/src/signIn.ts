import { randomInt, timingSafeEqual } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { ensureAccount } from './accounts';
import { getCodeDocument, getRateLimitDocument } from './documents';
import { normalizeEmailAddress } from './emailAddress';
import { computeKeyedHash } from './keyedHash';
import { mailCode, type MailSettings } from './mail';
import { consumeRateLimits, DAY_MS, HOUR_MS, refundRateLimit } from './rateLimits';
import { parseFields } from './requests';
import { HASH_KEY, MAIL_FROM, SMTP_HOST, SMTP_PASSWORD, SMTP_PORT, SMTP_USER } from './settings';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

// A new code resets the attempt count, so these windows are what bounds the guesses at one address.
const ADDRESS_WINDOWS = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];
const CALLER_WINDOWS = [{ maxCount: 20, windowMs: HOUR_MS }];

interface StoredCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

type CodeRefusal = 'wrongCode' | 'codeExpired' | 'tooManyAttempts';

function parseAddress(email: unknown): { address: string; addressHash: string } {
  const address = normalizeEmailAddress(email);
  if (!address) {
    throw new HttpsError('invalid-argument', 'email must be one email address', { reason: 'invalidEmail' });
  }
  return { address, addressHash: computeKeyedHash(HASH_KEY.value(), 'address', address) };
}

function computeCodeHash(addressHash: string, code: string): string {
  return computeKeyedHash(HASH_KEY.value(), 'code', `${addressHash}:${code}`);
}

function getMailSettings(): MailSettings {
  return {
    host: SMTP_HOST.value(),
    port: SMTP_PORT.value(),
    user: SMTP_USER.value(),
    password: SMTP_PASSWORD.value(),
    from: MAIL_FROM.value(),
  };
}

/** A code is stored only once it is mailed, so a mail failure leaves the previous code valid. */
export async function sendCode(data: unknown, callerAddress: string): Promise<void> {
  const { address, addressHash } = parseAddress(parseFields(data, ['email']).email);
  const callerHash = computeKeyedHash(HASH_KEY.value(), 'caller', callerAddress);
  const addressLimit = { document: getRateLimitDocument(addressHash), windows: ADDRESS_WINDOWS };
  const callerLimit = { document: getRateLimitDocument(callerHash), windows: CALLER_WINDOWS };
  const now = Date.now();
  await consumeRateLimits([addressLimit, callerLimit], now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailCode(getMailSettings(), address, code);
  } catch (error) {
    // The error's message can quote the address, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logError('SMTP delivery failed', { errorCode, responseCode });
    await refundRateLimit(addressLimit, now);
    throw new HttpsError('unavailable', 'SMTP delivery failed', { reason: 'mailFailed' });
  }
  await getCodeDocument(addressHash).set({
    codeHash: computeCodeHash(addressHash, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME_MS),
  } satisfies StoredCode);
}

/** Returns a refusal and does not throw it, because a throw would roll back the attempt count. */
function consumeCode(addressHash: string, code: string): Promise<CodeRefusal | null> {
  const document = getCodeDocument(addressHash);
  const codeHash = computeCodeHash(addressHash, code);
  return getFirestore().runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(document)).data() as StoredCode | undefined;
    if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) return 'codeExpired';
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return 'tooManyAttempts';
    if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
      transaction.delete(document);
      return null;
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(document, { attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrongCode' : 'tooManyAttempts';
  });
}

export async function verifyCode(data: unknown): Promise<{ uid: string; token: string }> {
  const { email, code } = parseFields(data, ['email', 'code']);
  const { addressHash } = parseAddress(email);
  if (typeof code !== 'string' || !/^\d{6}$/.test(code)) {
    throw new HttpsError('invalid-argument', 'code must be 6 digits', { reason: 'wrongCode' });
  }
  const reason = await consumeCode(addressHash, code);
  if (reason) throw new HttpsError('permission-denied', `code was refused: ${reason}`, { reason });

  const uid = await ensureAccount(addressHash);
  return { uid, token: await getAuth().createCustomToken(uid) };
}
