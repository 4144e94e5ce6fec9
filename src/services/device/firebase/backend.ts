import { signInWithCustomToken, type ReactNativeAsyncStorage } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { memoizeLatest } from '@/domain/memoize';

import type { FirebaseConnection } from './connection';
import { readEntitlement, runHeadTransaction, subscribeToCollection } from './documents';
import { toCloudError } from './errors';
import { applyTimeout, CloudError, type Account, type CloudBackend } from '../../cloudBackend';

/** Stored apart from Auth's own user, so that a signed-out launch need not initialize Firebase to find out. */
const ACCOUNT_KEY = 'milepenny.account';

/** A Firestore transaction has no timeout of its own. */
const REQUEST_TIMEOUT_MS = 60_000;

async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await applyTimeout(request(), REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw toCloudError(error);
  }
}

/** `connect` is called once, by the first method that needs the network. */
export function createFirebaseBackend(
  connect: () => FirebaseConnection,
  secureStorage: ReactNativeAsyncStorage,
): CloudBackend {
  const getConnection = memoizeLatest(connect);

  async function callFunction<Result>(name: string, data: object): Promise<Result> {
    return (await httpsCallable<object, Result>(getConnection().functions, name)(data)).data;
  }

  /** Auth drops its user when the server revokes the session, and the request then fails for that reason. */
  function toUserError(uid: string, error: unknown): CloudError {
    const isSignedIn = getConnection().auth.currentUser?.uid === uid;
    return isSignedIn ? toCloudError(error) : new CloudError('signedOut', error);
  }

  function sendUserRequest<Result>(uid: string, request: () => Promise<Result>): Promise<Result> {
    return sendRequest(async () => {
      const { auth } = getConnection();
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) throw new CloudError('signedOut');
      return request().catch((error) => Promise.reject(toUserError(uid, error)));
    });
  }

  async function getAccount(): Promise<Account | null> {
    return JSON.parse((await secureStorage.getItem(ACCOUNT_KEY)) ?? 'null');
  }

  return {
    getAccount,
    sendCode: (email) => sendRequest(() => callFunction('sendSignInCode', { email })),
    async verifyCode(email, code) {
      const { uid, token } = await sendRequest(() =>
        callFunction<{ uid: string; token: string }>('verifySignInCode', { email, code }),
      );
      return { uid, email, token };
    },
    async signIn({ uid, email, token }) {
      await sendRequest(() => signInWithCustomToken(getConnection().auth, token));
      await secureStorage.setItem(ACCOUNT_KEY, JSON.stringify({ uid, email }));
    },
    async signOut() {
      if (!(await getAccount())) return;
      await secureStorage.removeItem(ACCOUNT_KEY);
      await getConnection().auth.signOut();
    },
    deleteAccount: (uid) => sendUserRequest(uid, () => callFunction('deleteCloudData', {})),
    runTransaction: (uid, planWrites) =>
      sendUserRequest(uid, () => runHeadTransaction(getConnection().firestore, uid, planWrites)),
    subscribe: (uid, collection, cursor, { onDocuments, onError }) =>
      subscribeToCollection(getConnection().firestore, uid, collection, cursor, {
        onDocuments,
        onError: (error) => onError(toUserError(uid, error)),
      }),
    resetConnection() {
      // Firestore queues its operations, so these two run in order and before any later subscription.
      disableNetwork(getConnection().firestore);
      enableNetwork(getConnection().firestore);
    },
    getEntitlement: (uid) => sendUserRequest(uid, () => readEntitlement(getConnection().firestore, uid)),
    suggestCategory: (uid, purchase) => sendUserRequest(uid, () => callFunction('suggestCategory', purchase)),
  };
}
