import type { Device } from '../../src/device/types';
import type { PreviewOptions } from './previewOptions';

function CrashingView(): never {
  throw new Error('fault "scanner-crash" is set');
}

/** Returns `device` with `fault`, for the screens that a working browser never reaches. */
export function applyDeviceFault(
  device: Device,
  fault: PreviewOptions['fault'],
): Device {
  const denyPermission = async () => 'denied' as const;
  switch (fault) {
    case 'permissions-denied':
      return {
        ...device,
        camera: { ...device.camera, requestPermission: denyPermission },
        notifications: {
          ...device.notifications,
          getPermission: denyPermission,
          requestPermission: denyPermission,
        },
      };
    case 'scanner-crash':
      return {
        ...device,
        camera: { ...device.camera, QrScannerView: CrashingView },
      };
    case undefined:
      return device;
  }
}
