// Reads and writes under users/{uid} (docs/sync.md).
import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  runTransaction,
  where,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/ledger/plans';
import type { CollectionName } from '@/domain/ledger/records';
import type { RecordKey, RemoteRecord } from '@/domain/sync/envelope';

import { CloudError, type CloudListener, type CloudTransaction } from '../../cloudBackend';

export function runHeadTransaction<Plan extends { writes: readonly RemoteRecord[] }>(
  firestore: Firestore,
  uid: string,
  planWrites: (transaction: CloudTransaction) => Promise<Plan>,
): Promise<Plan> {
  const headReference = doc(firestore, 'users', uid, 'sync', 'head');
  const getReference = (key: RecordKey): DocumentReference =>
    doc(firestore, 'users', uid, key.collection, key.id);

  return runTransaction(firestore, async (transaction) => {
    const head = await transaction.get(headReference);
    // The account was deleted from another phone.
    if (!head.exists()) throw new CloudError('signedOut');
    const headSequence: number = head.get('sequence');
    const plan = await planWrites({
      headSequence,
      read: async (key) => (await transaction.get(getReference(key))).data(),
    });
    plan.writes.forEach((record) => transaction.set(getReference(record), record.version));
    transaction.update(headReference, { sequence: headSequence + 1 });
    return plan;
  });
}

export function subscribeToCollection(
  firestore: Firestore,
  uid: string,
  collectionName: CollectionName,
  cursor: number,
  listener: Pick<CloudListener, 'onDocuments'> & { onError(error: unknown): void },
): () => void {
  return onSnapshot(
    query(collection(firestore, 'users', uid, collectionName), where('sequence', '>', cursor)),
    { includeMetadataChanges: true },
    (snapshot) => {
      // A deleted record is a tombstone document. Only account deletion removes documents.
      const changes = snapshot.docChanges().filter((change) => change.type !== 'removed');
      const documents = changes.map((change) => {
        const value = change.doc.data();
        return { id: change.doc.id, sequence: value.sequence as number, value };
      });
      listener.onDocuments(documents, !snapshot.metadata.fromCache);
    },
    listener.onError,
  );
}

export async function readEntitlement(firestore: Firestore, uid: string): Promise<Entitlement> {
  const snapshot = await getDocFromServer(doc(firestore, 'users', uid, 'entitlement', 'current'));
  const { plan, expiresAt } = snapshot.data() ?? {};
  const isValid = ['monthly', 'yearly'].includes(plan) && (expiresAt === null || Number.isFinite(expiresAt));
  return isValid ? { plan, expiresAt } : FREE_ENTITLEMENT;
}
