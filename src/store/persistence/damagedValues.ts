import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { AppStore } from '../appStore';
import { DAMAGED_KEY_PREFIX, SYNC_KEY } from './layout';
import { loadStoredData, type StoredData } from './loadStoredData';

/** Moves each of `confirmedKeys` that is still damaged under `DAMAGED_KEY_PREFIX`, so the next load opens the rest. */
export async function quarantineDamagedShards(
  storage: KeyValueStorage,
  confirmedKeys: readonly string[],
): Promise<void> {
  const result = await loadStoredData(storage, confirmedKeys);
  if (result.status === 'loaded') return;
  if (result.status !== 'damaged' || result.damagedKeys.some((key) => !confirmedKeys.includes(key)))
    throw new Error(`Stored data has status "${result.status}" and faults outside confirmedKeys`);

  for (const [name, text] of result.readableData.damagedValues)
    await storage.setItem(DAMAGED_KEY_PREFIX + name, text);
  // Without its cursors, sync pulls the missing records again.
  await storage.multiRemove([SYNC_KEY]);
  await storage.multiRemove(result.damagedKeys);
}

function getPromptId(name: string): string {
  return `damaged-${name}`;
}

/** Returns the quarantined values that neither a restore nor the user has dismissed, as name and raw text. */
export function listUnresolvedDamage({ damagedValues, preferences }: StoredData): [string, string][] {
  return [...damagedValues].filter(([name]) => !preferences.dismissedPromptIds.includes(getPromptId(name)));
}

/** The raw values stay in storage. */
export async function dismissDamage(store: AppStore): Promise<void> {
  const state = store.getState();
  const promptIds = listUnresolvedDamage(state).map(([name]) => getPromptId(name));
  if (promptIds.length === 0) return;
  await store.updatePreferences({
    dismissedPromptIds: [...state.preferences.dismissedPromptIds, ...promptIds],
  });
}
