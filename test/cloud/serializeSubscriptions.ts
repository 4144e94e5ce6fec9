import { setTimeout as wait } from 'node:timers/promises';

let activeKind;
let activeCount = 0;

/** Operations of one kind may overlap. Resolves to an idempotent release function. */
async function acquireLock(kind) {
  while (activeCount > 0 && activeKind !== kind) await wait(2);
  activeKind = kind;
  activeCount += 1;
  let isReleased = false;
  return () => {
    if (!isReleased) activeCount -= 1;
    isReleased = true;
  };
}

/**
 * The Firestore emulator can omit a commit from a listener that is being registered at the same moment, which
 * Firestore's consistency guarantee excludes. This keeps registrations and transactions apart, across all
 * clients. Transactions still run concurrently.
 */
export function serializeSubscriptions(cloud) {
  return {
    ...cloud,
    async runTransaction(uid, planWrites) {
      const releaseLock = await acquireLock('transaction');
      return cloud.runTransaction(uid, planWrites).finally(releaseLock);
    },
    subscribe(uid, collection, cursor, { onDocuments, onError }) {
      let isSubscribed = true;
      const registration = acquireLock('registration').then((releaseLock) => {
        if (!isSubscribed) return releaseLock;
        const unsubscribe = cloud.subscribe(uid, collection, cursor, {
          onError,
          onDocuments(documents, isComplete) {
            if (isComplete) releaseLock();
            onDocuments(documents, isComplete);
          },
        });
        return () => {
          unsubscribe();
          releaseLock();
        };
      });
      return () => {
        isSubscribed = false;
        registration.then((unsubscribe) => unsubscribe());
      };
    },
  };
}
