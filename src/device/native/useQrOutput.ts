import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerViewProps } from '../types';

const QR_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android has no scanner of its own, so it uses ML Kit. See also useQrOutput.ios.ts. */
export function useQrOutput({
  onScan,
  onUnavailable,
}: QrScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: QR_FORMATS,
    // A signed QR is too dense for the preview resolution.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      const content = barcodes[0]?.rawValue;
      if (content) {
        onScan(content);
      }
    },
    onError: error => onUnavailable({ reason: 'failed', error }),
  });
}
