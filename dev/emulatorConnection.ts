import { connectToFirebase, type FirebaseConnection } from '@/services/device/firebase/connection';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorProject';

export function createEmulatorConnection(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const connection = connectToFirebase(
    { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-key' },
    persistence,
    appName,
  );
  connectAuthEmulator(connection.auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(connection.functions, host, EMULATOR_PORTS.functions);
  return connection;
}
