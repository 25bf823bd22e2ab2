import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  CameraViewProps,
  DeviceCamera,
  Gallery,
  PermissionStatus,
  PhotoResult,
  QrScannerViewProps,
} from '../../../src/device/types';
import { createEmitter } from './createEmitter';

export function createFakeMedia(
  createTemporaryFile: (bytes: Uint8Array) => string,
) {
  const galleryResults: PhotoResult[] = [];
  const cameraPhotos: Uint8Array[] = [];
  const scans = createEmitter<string>();
  let permission: PermissionStatus = 'granted';
  let hasCamera = true;

  function useCameraCheck(onUnavailable: CameraViewProps['onUnavailable']) {
    useEffect(() => {
      if (!hasCamera) {
        onUnavailable({ reason: 'no_camera' });
      }
    }, [onUnavailable]);
  }

  async function takePhoto() {
    const bytes = cameraPhotos.shift();
    if (!bytes) {
      throw new Error('no photo is queued; call queueCameraPhoto first');
    }
    return createTemporaryFile(bytes);
  }

  function CameraView({ ref, onUnavailable }: CameraViewProps) {
    useCameraCheck(onUnavailable);
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    return <View testID="camera-view" />;
  }

  function QrScannerView(props: QrScannerViewProps) {
    const { isActive, onScan, onUnavailable } = props;
    useCameraCheck(onUnavailable);
    useEffect(
      () => (isActive ? scans.subscribe(onScan) : undefined),
      [isActive, onScan],
    );
    return <View testID="qr-scanner-view" />;
  }

  const camera: DeviceCamera = {
    requestPermission: async () => permission,
    CameraView,
    QrScannerView,
  };
  const gallery: Gallery = {
    pickPhoto: async () => galleryResults.shift() ?? { status: 'cancelled' },
  };
  const controls = {
    setCameraPermission(status: PermissionStatus) {
      permission = status;
    },
    removeCamera() {
      hasCamera = false;
    },
    queueCameraPhoto(bytes: Uint8Array) {
      cameraPhotos.push(bytes);
    },
    queueGalleryPhoto(bytes: Uint8Array) {
      galleryResults.push({
        status: 'picked',
        uri: createTemporaryFile(bytes),
      });
    },
    queueGalleryResult(result: PhotoResult) {
      galleryResults.push(result);
    },
    scanQrCode: scans.emit,
  };

  return { camera, gallery, controls };
}
