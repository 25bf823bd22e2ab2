import { FUNCTIONS_REGION, systemClock } from '@arzi/domain';
import { getReactNativePersistence } from 'firebase/auth';
import type { AppDependencies } from '../app/dependencies';
import { loadAppSettings } from '../config/appSettings';
import type { Device } from '../device/types';
import { createCrashReporter } from './crashReporter';
import { createFirebaseClient } from './firebaseClient';
import { createPushGateway } from './pushGateway';

export function createProductionDependencies(
  appName: string,
  device: Device,
): AppDependencies {
  const { webUrl, ...firebaseOptions } = loadAppSettings();
  const client = createFirebaseClient({
    appName,
    firebaseOptions,
    region: FUNCTIONS_REGION,
    persistence: getReactNativePersistence(device.storage),
  });
  return {
    ...client,
    webUrl,
    device,
    clock: systemClock,
    push: createPushGateway(client),
    crashReporter: createCrashReporter(
      client.functions,
      appName,
      device.appInfo,
    ),
  };
}
