import { FUNCTIONS_REGION, systemClock } from '@arzi/domain';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { AppDependencies } from '../../src/app/dependencies';
import type { Device } from '../../src/device/types';
import { createFirebaseClient } from '../../src/services/firebaseClient';
import { createPushGateway } from '../../src/services/pushGateway';
import {
  getFunctionUrl,
  LOOPBACK_HOST,
  PROJECT_ID,
  type Ports,
} from '../emulators/settings';
import { createFakePush } from '../FakePush';

interface Options {
  appName: string;
  device: Device;
  ports: Ports;
  persistence: Persistence;
}

/** The app's dependencies, connected to the emulators. */
export function createDevDependencies({
  appName,
  device,
  ports,
  persistence,
}: Options): AppDependencies {
  const client = createFirebaseClient({
    appName,
    firebaseOptions: { projectId: PROJECT_ID, apiKey: 'emulator' },
    region: FUNCTIONS_REGION,
    persistence,
  });
  connectAuthEmulator(client.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(client.functions, LOOPBACK_HOST, ports.functions);
  return {
    ...client,
    webUrl: getFunctionUrl(ports, 'web'),
    device,
    clock: systemClock,
    push: createFakePush(createPushGateway(client)),
    crashReporter: {
      record: (error, { source }) =>
        console.error(`Error in ${source}:`, error),
    },
  };
}
