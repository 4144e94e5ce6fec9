import firebaseConfig from '../firebase.json';

/** The `demo-` prefix keeps the Firebase CLI and the emulators from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-milepenny';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};
