import { setTimeout as waitRealTime } from 'node:timers/promises';

import { listPendingDrafts } from '@/domain/ledger/drafts';
import { CloudError } from '@/services/cloudBackend';
import { countOutbox } from '@/sync/outbox';
import { createSyncController } from '@/sync/syncController';

import { createFakeMediaStore } from '../../dev/fakeMediaStore';
import { createFakeSystem } from '../../dev/fakeSystem';
import { PAID_ENTITLEMENT } from '../../dev/sampleBooks/sample';
import { createTestStore } from '../createTestStore';

/** Adds latency and lost acknowledgements to `cloud`, and counts the documents that it delivers. */
function addNetwork(cloud, network) {
  const waitForLatency = () =>
    network.latencyMs ? new Promise((resolve) => setTimeout(resolve, network.latencyMs)) : Promise.resolve();
  return {
    ...cloud,
    async runTransaction(uid, planWrites) {
      const plan = await cloud.runTransaction(uid, async (transaction) => {
        await waitForLatency();
        return planWrites(transaction);
      });
      await waitForLatency();
      if (!network.losesNextAcknowledgement) return plan;
      network.losesNextAcknowledgement = false;
      throw new CloudError('unreachable');
    },
    subscribe(uid, collection, cursor, { onDocuments, onError }) {
      let isSubscribed = true;
      const unsubscribe = cloud.subscribe(uid, collection, cursor, {
        onError,
        async onDocuments(documents, isComplete) {
          network.downloadCount += documents.length;
          await waitForLatency();
          if (isSubscribed) onDocuments(documents, isComplete);
        },
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}

/** A real store and sync controller on in-memory storage, on a paid plan, in front of any `CloudBackend`. */
export function createPhone(cloud, { records = {}, latencyMs = 0 } = {}) {
  const { storage, clock, restart } = createTestStore({
    records,
    preferences: { entitlement: PAID_ENTITLEMENT },
  });
  const network = { latencyMs, losesNextAcknowledgement: false, downloadCount: 0 };
  const mediaStore = createFakeMediaStore(() => 'success');
  const listeners = new Set();
  let isOnline = true;
  const connectivity = {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
  };

  function launch() {
    const store = restart();
    const options = {
      store,
      cloud: addNetwork(cloud, network),
      connectivity,
      files: { mediaStore, system: createFakeSystem() },
      onAccountChange() {},
    };
    return { store, controller: createSyncController(options) };
  }

  const phone = {
    ...launch(),
    cloud,
    storage,
    clock,
    network,
    mediaStore,
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    /** `whileClosed` may change storage before the next launch. */
    async restart(whileClosed) {
      await phone.controller.suspend();
      // Waits for the store's queue, since a closed app writes nothing.
      await phone.store.commit(() => []);
      whileClosed?.();
      Object.assign(phone, launch());
      await phone.controller.resume();
    },
    getStatus: () => phone.controller.getState().status,
    countUnsynced: () => countOutbox(phone.store.getState().shards),
    isSynced: () => phone.getStatus().phase === 'synced' && phone.countUnsynced() === 0,
    listRecords: (collection) => [...phone.store.getState().books[collection].values()],
    listConflicts: () =>
      listPendingDrafts(phone.store.getState().books).filter(({ kind }) => kind === 'conflict'),
  };
  return phone;
}

export async function waitUntil(isSatisfied, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) throw new Error(`${isSatisfied} was still false after ${timeoutMs} ms`);
    await waitRealTime(20);
  }
}
