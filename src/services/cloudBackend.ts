import type { Entitlement } from '@/domain/ledger/plans';
import type { CollectionName } from '@/domain/ledger/records';
import type { Cents } from '@/domain/money';
import type { RecordKey, RemoteRecord } from '@/domain/sync/envelope';

/** The reasons that the sign-in functions give for a refusal. */
export const SIGN_IN_ERROR_CODES = [
  'invalidEmail',
  'rateLimited',
  'mailFailed',
  'wrongCode',
  'codeExpired',
  'tooManyAttempts',
] as const;

/** `refused` would fail again unchanged, `unreachable` may not, and `signedOut` needs a new sign-in. */
export type CloudErrorCode = (typeof SIGN_IN_ERROR_CODES)[number] | 'refused' | 'unreachable' | 'signedOut';

export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    cause?: unknown,
  ) {
    super(`Cloud request ended with code "${code}"`, { cause });
  }
}

export function getCloudErrorCode(error: unknown): CloudErrorCode | null {
  return error instanceof CloudError ? error.code : null;
}

/** Rejects as `unreachable` after `timeoutMs`. The request itself is not cancelled. */
export function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CloudError('unreachable')), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export interface Account {
  uid: string;
  email: string;
}

/** The result of a correct code. `token` signs in for one hour. */
export interface SignInGrant extends Account {
  token: string;
}

export interface CloudTransaction {
  /** The sequence number of the account's latest push. */
  headSequence: number;
  /** Resolves to the unvalidated document, or undefined when there is none. */
  read(key: RecordKey): Promise<unknown>;
}

export interface CloudDocument {
  id: string;
  sequence: number;
  /** Unvalidated. */
  value: unknown;
}

export interface CloudListener {
  /** `isComplete` means that every document after the cursor has now been delivered. */
  onDocuments(documents: CloudDocument[], isComplete: boolean): void;
  /** The subscription has ended. */
  onError(error: CloudError): void;
}

export interface Suggestion {
  categoryId: string;
  reason: string;
}

/** Requests reject with a `CloudError`. Signed out, only `sendCode`, `verifyCode` and `signIn` use the network. */
export interface CloudBackend {
  /** Reads the stored session, without the network. */
  getAccount(): Promise<Account | null>;
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInGrant>;
  signIn(grant: SignInGrant): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(uid: string): Promise<void>;
  /**
   * Atomically stores the plan's `writes` and increments the head sequence. `planWrites` is called again when
   * another phone pushed meanwhile, so it must have no side effects.
   */
  runTransaction<Plan extends { writes: readonly RemoteRecord[] }>(
    uid: string,
    planWrites: (transaction: CloudTransaction) => Promise<Plan>,
  ): Promise<Plan>;
  /** Delivers the documents whose sequence is above `cursor`, now and as they change. Returns the unsubscriber. */
  subscribe(uid: string, collection: CollectionName, cursor: number, listener: CloudListener): () => void;
  /** Reopens the connection that subscriptions share, which can hang or be waiting out a long backoff. */
  resetConnection(): void;
  getEntitlement(uid: string): Promise<Entitlement>;
  suggestCategory(uid: string, purchase: { description: string; amountCents: Cents }): Promise<Suggestion>;
}
