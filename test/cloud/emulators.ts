// Clients for the emulators that dev/launcher/runEmulatorTests.ts starts.
import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { deleteApp as deleteAdminApp, initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirebaseBackend } from '@/services/device/firebase/backend';

import { createEmulatorConnection } from '../../dev/emulatorConnection';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorProject';
import { startMailServer } from '../../dev/launcher/mailServer';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export const createEmail = () => `${randomUUID()}@example.com`;

/** Registers the hooks that start the mail server, reset the send limits and close every client. */
export function setUpEmulators() {
  // Without these, the Admin SDK would look for real credentials and a real project.
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; run `npm run test:emulators`');
  }
  const adminApp = initializeAdminApp({ projectId: EMULATOR_PROJECT_ID });
  const connections = [];
  const codes = new Map();
  let mailServer;

  const emulators = {
    /** The latest code mailed to each address. */
    codes,
    async startMail() {
      mailServer = await startMailServer((address, code) => codes.set(address, code));
    },
    stopMail: () => mailServer.close(),
    /** The app's real backend. `connection` is set once it has initialized Firebase. */
    createCloud({
      storage = createMemoryStorage(),
      persistence = inMemoryPersistence,
      appName = randomUUID(),
    } = {}) {
      const cloud = createFirebaseBackend(() => {
        cloud.connection = createEmulatorConnection(LOOPBACK_HOST, persistence, appName);
        connections.push(cloud.connection);
        return cloud.connection;
      }, storage);
      return cloud;
    },
    async requestGrant(cloud, email) {
      await cloud.sendCode(email);
      return cloud.verifyCode(email, codes.get(email));
    },
    async createSignedInCloud(options) {
      const cloud = emulators.createCloud(options);
      const grant = await emulators.requestGrant(cloud, createEmail());
      await cloud.signIn(grant);
      return { cloud, ...grant };
    },
    async closeClients() {
      for (const { firestore } of connections.splice(0)) {
        await terminate(firestore);
        await deleteApp(firestore.app);
      }
    },
  };

  beforeAll(emulators.startMail);
  beforeEach(() => getFirestore().recursiveDelete(getFirestore().collection('rateLimits')));
  afterEach(emulators.closeClients);
  afterAll(async () => {
    await emulators.stopMail();
    await deleteAdminApp(adminApp);
  });
  return emulators;
}
