// Every Firestore path that the server uses (docs/sync.md).
import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';

/** Maps the keyed hash of an address to `{ uid }`. */
export function getAccountCollection(): CollectionReference {
  return getFirestore().collection('accounts');
}

export function getCodeDocument(addressHash: string): DocumentReference {
  return getFirestore().doc(`signInCodes/${addressHash}`);
}

export function getRateLimitDocument(subjectHash: string): DocumentReference {
  return getFirestore().doc(`rateLimits/${subjectHash}`);
}

export function getUserDocument(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

export function getHeadDocument(uid: string): DocumentReference {
  return getUserDocument(uid).collection('sync').doc('head');
}

export function getEntitlementDocument(uid: string): DocumentReference {
  return getUserDocument(uid).collection('entitlement').doc('current');
}

export function getSuggestionUsageDocument(uid: string): DocumentReference {
  return getUserDocument(uid).collection('usage').doc('suggestions');
}
