import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/ledger/plans';
import { getRecordPath, type RemoteRecord } from '@/domain/sync/envelope';

import { createIdGenerator } from './fakeIds';

export interface FakeCloudAccount {
  uid: string;
  headSequence: number;
  /** By `collection/id`. */
  records: Map<string, RemoteRecord>;
  entitlement: Entitlement;
  /** Stores `records` as one push and notifies `listeners`. */
  write(records: readonly RemoteRecord[]): void;
  listeners: Set<(records: readonly RemoteRecord[]) => void>;
}

/** The server's side of the in-memory cloud. Several fake backends can share one, as several phones do. */
export interface FakeCloudServer {
  ensureAccount(email: string): FakeCloudAccount;
  findAccount(uid: string): FakeCloudAccount | undefined;
  deleteAccount(uid: string): void;
}

function createAccount(uid: string): FakeCloudAccount {
  const account: FakeCloudAccount = {
    uid,
    headSequence: 0,
    records: new Map(),
    entitlement: FREE_ENTITLEMENT,
    listeners: new Set(),
    write(records) {
      // A copy, as over a network.
      const copies: RemoteRecord[] = JSON.parse(JSON.stringify(records));
      account.headSequence += 1;
      copies.forEach((record) => account.records.set(getRecordPath(record), record));
      account.listeners.forEach((listener) => listener(copies));
    },
  };
  return account;
}

export function createFakeCloudServer(): FakeCloudServer {
  const createUid = createIdGenerator('user');
  const uidsByEmail = new Map<string, string>();
  const accounts = new Map<string, FakeCloudAccount>();
  return {
    ensureAccount(email) {
      const account = accounts.get(uidsByEmail.get(email) ?? '') ?? createAccount(createUid());
      uidsByEmail.set(email, account.uid);
      accounts.set(account.uid, account);
      return account;
    },
    findAccount: (uid) => accounts.get(uid),
    deleteAccount: (uid) => accounts.delete(uid),
  };
}
