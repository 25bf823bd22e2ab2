import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerViewProps } from '../types';

const QR_TYPES: ScannedObjectType[] = ['qr'];

/** Uses the system's scanner, because ML Kit does not link for an arm64 simulator. */
export function useQrOutput({ onScan }: QrScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: QR_TYPES,
    onObjectsScanned(objects) {
      const content = objects.find(isScannedCode)?.value;
      if (content) {
        onScan(content);
      }
    },
  });
}
