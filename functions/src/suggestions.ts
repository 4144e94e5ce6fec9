import { HttpsError } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';

import { getSuggestionUsageDocument } from './documents';
import { hasPaidPlan } from './entitlements';
import { requestSuggestion, type Purchase, type Suggestion } from './model';
import { consumeRateLimits, DAY_MS } from './rateLimits';
import { parseFields } from './requests';
import { SUGGESTION_API_KEY, SUGGESTION_MODEL, SUGGESTION_URL } from './settings';

const MAX_DESCRIPTION_LENGTH = 200;
const SUGGESTION_WINDOWS = [{ maxCount: 100, windowMs: DAY_MS }];

function parsePurchase(data: unknown): Purchase {
  const { description, amountCents } = parseFields(data, ['description', 'amountCents']);
  if (typeof description !== 'string' || !description.trim() || description.length > MAX_DESCRIPTION_LENGTH) {
    throw new HttpsError('invalid-argument', `description must be 1 to ${MAX_DESCRIPTION_LENGTH} characters`);
  }
  if (typeof amountCents !== 'number' || !Number.isSafeInteger(amountCents)) {
    throw new HttpsError('invalid-argument', 'amountCents must be an integer');
  }
  return { description, amountCents };
}

export async function getSuggestion(uid: string, data: unknown): Promise<Suggestion> {
  const purchase = parsePurchase(data);
  const now = Date.now();
  if (!(await hasPaidPlan(uid, now))) {
    throw new HttpsError('permission-denied', 'Suggestions require a paid plan');
  }
  const [url, model] = [SUGGESTION_URL.value(), SUGGESTION_MODEL.value()];
  if (!url || !model) throw new HttpsError('unavailable', 'SUGGESTION_URL or SUGGESTION_MODEL is not set');

  await consumeRateLimits([{ document: getSuggestionUsageDocument(uid), windows: SUGGESTION_WINDOWS }], now);
  try {
    return await requestSuggestion({ url, model, apiKey: SUGGESTION_API_KEY.value() }, purchase);
  } catch (error) {
    // A SyntaxError quotes the model's output, which can repeat the description.
    const cause = error instanceof SyntaxError ? error.name : String(error);
    logWarning('The model request failed', { cause });
    throw new HttpsError('unavailable', 'The model returned no valid suggestion');
  }
}
