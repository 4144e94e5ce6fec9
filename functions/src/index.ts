import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import { deleteAccount } from './accounts';
import { getCallerAddress, requireUid } from './requests';
import { HASH_KEY, SMTP_PASSWORD, SUGGESTION_API_KEY } from './settings';
import { sendCode, verifyCode } from './signIn';
import { getSuggestion } from './suggestions';

initializeApp();

// Bounds the bill, since the two sign-in functions are public.
setGlobalOptions({ maxInstances: 10 });

export const sendSignInCode = onCall({ secrets: [HASH_KEY, SMTP_PASSWORD] }, (request) =>
  sendCode(request.data, getCallerAddress(request.rawRequest)),
);

export const verifySignInCode = onCall({ secrets: [HASH_KEY] }, (request) => verifyCode(request.data));

export const deleteCloudData = onCall({ timeoutSeconds: 300 }, (request) =>
  deleteAccount(requireUid(request)),
);

export const suggestCategory = onCall({ secrets: [SUGGESTION_API_KEY] }, (request) =>
  getSuggestion(requireUid(request), request.data),
);
