import { getReactNativePersistence } from 'firebase/auth';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';
import { createDevDependencies } from '../app/createDevDependencies';
import { getPorts } from '../emulators/settings';

/** Loopback reaches `npm run dev` from the iOS simulator, and from Android through `adb reverse`. */
export function createPhoneDependencies(appName: string) {
  const device = createNativeDevice();
  return createDevDependencies({
    appName,
    device,
    ports: getPorts(0),
    persistence: getReactNativePersistence(device.storage),
  });
}
