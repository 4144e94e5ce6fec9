import { COLLECTION_NAMES, type RecordLists } from '@/domain/ledger/books';
import type { Entitlement } from '@/domain/ledger/plans';
import { PREFERENCES_KEY, serializeValue } from '@/store/persistence/layout';
import { planShardWrites } from '@/store/persistence/shardWrites';
import type { Preferences } from '@/store/preferences';

export interface Sample {
  records: RecordLists;
  preferences?: Partial<Preferences>;
}

export const PAID_ENTITLEMENT: Entitlement = { plan: 'yearly', expiresAt: Date.UTC(2027, 10, 20, 12) };

const SAMPLE_UPDATED_AT = Date.UTC(2026, 0, 1);

/** Returns the keys and values that a phone holding `sample` has in storage. */
export function serializeSample({ records, preferences }: Sample): Map<string, string> {
  const writes = COLLECTION_NAMES.flatMap((collection) =>
    (records[collection] ?? []).map((record) => ({
      collection,
      id: record.id,
      envelope: {
        pending: {
          data: record,
          deleted: false,
          updatedAt: SAMPLE_UPDATED_AT,
          changeIds: [`sample-${record.id}`],
        },
      },
    })),
  );
  const values = new Map(
    planShardWrites(new Map(), writes).map(({ key, shard }) => [key, serializeValue(shard)]),
  );
  if (preferences) values.set(PREFERENCES_KEY, serializeValue(preferences));
  return values;
}
