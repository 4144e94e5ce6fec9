import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  getAccountCollection,
  getCodeDocument,
  getHeadDocument,
  getRateLimitDocument,
  getUserDocument,
} from './documents';

export async function findUid(addressHash: string): Promise<string | undefined> {
  return (await getAccountCollection().doc(addressHash).get()).get('uid');
}

/** A new account gets a random uid, so a phone never mistakes it for a deleted one with the same address. */
export async function ensureAccount(addressHash: string): Promise<string> {
  const existingUid = await findUid(addressHash);
  if (existingUid) {
    if ((await getHeadDocument(existingUid).get()).exists) return existingUid;
    // An account without a head is one whose deletion was interrupted.
    await deleteAccount(existingUid);
  }
  const uid = getAccountCollection().doc().id;
  await getFirestore()
    .batch()
    .create(getAccountCollection().doc(addressHash), { uid })
    .create(getHeadDocument(uid), { sequence: 0 })
    .commit();
  return uid;
}

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Idempotent. The account document is deleted last, so the next sign-in finishes an interrupted deletion. */
export async function deleteAccount(uid: string): Promise<void> {
  // Every push updates the head and no client can create it, so this stops phones whose ID token is still valid.
  await getHeadDocument(uid).delete();
  await getFirestore().recursiveDelete(getUserDocument(uid));
  await deleteAuthUser(uid);

  const batch = getFirestore().batch();
  for (const { id, ref } of (await getAccountCollection().where('uid', '==', uid).get()).docs) {
    batch.delete(getCodeDocument(id)).delete(getRateLimitDocument(id)).delete(ref);
  }
  await batch.commit();
}
