import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClient } from '../../src/services/firebaseClient';
import { LOOPBACK_HOST, type Ports } from '../emulators/settings';

export function connectEmulators(client: FirebaseClient, ports: Ports): void {
  connectAuthEmulator(client.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(client.functions, LOOPBACK_HOST, ports.functions);
}
