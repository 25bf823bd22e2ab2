import { FUNCTIONS_REGION, systemClock } from '@arzi/domain';
import type { Persistence } from 'firebase/auth';
import type { AppDependencies } from '../../src/app/dependencies';
import type { Device } from '../../src/device/types';
import { createFirebaseClient } from '../../src/services/firebaseClient';
import { createPushGateway } from '../../src/services/pushGateway';
import { getFunctionUrl, PROJECT_ID, type Ports } from '../emulators/settings';
import { createFakePush } from '../FakePush';
import { connectEmulators } from './connectEmulators';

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
  connectEmulators(client, ports);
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
