import { act, render, renderHook, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import {
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { nativeCamera } from './nativeCamera';
// The extension bypasses the preset, which resolves the iOS file.
import { useQrOutput as useAndroidQrOutput } from './useQrOutput.ts';

jest.mock('react-native-blob-util', () =>
  require('../../../test/support/device/createBlobUtilMock').createBlobUtilMock(),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  isScannedCode: object => object.type === 'qr',
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: {
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { CameraView, QrScannerView } = nativeCamera;

async function renderWithCameras(element, cameraDevices = [{ id: 'back' }]) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    cameraDevices,
    getDefaultCamera: () => cameraDevices[0],
  });
  render(element);
  await act(async () => {});
}

function createImage(width, height) {
  return {
    width,
    height,
    resizeAsync: async (nextWidth, nextHeight) =>
      createImage(nextWidth, nextHeight),
    saveToTemporaryFileAsync: async format =>
      `/tmp/${width}x${height}.${format}`,
  };
}

test('reports a refused permission as denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await nativeCamera.requestPermission()).toBe('denied');
});

test('reports a phone without a camera', async () => {
  const onUnavailable = jest.fn();

  await renderWithCameras(
    <QrScannerView isActive onUnavailable={onUnavailable} />,
    [],
  );

  expect(onUnavailable.mock.calls).toEqual([[{ reason: 'no_camera' }]]);
});

test('reports an error of the camera session', async () => {
  const onUnavailable = jest.fn();
  const error = new Error('camera in use');
  await renderWithCameras(<CameraView onUnavailable={onUnavailable} />);

  screen.root.props.onError(error);

  expect(onUnavailable).toHaveBeenCalledWith({ reason: 'failed', error });
});

test('stops the camera in the background', async () => {
  await renderWithCameras(<CameraView />);

  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(screen.root.props.isActive).toBe(false);
});

test('downsizes a photo to 2000 pixels on its longer edge', async () => {
  const ref = createRef();
  const photo = {
    toImageAsync: async () => createImage(3000, 4000),
    dispose() {},
  };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  await renderWithCameras(<CameraView ref={ref} />);

  expect(await ref.current.takePhoto()).toBe('file:///tmp/1500x2000.jpg');
});

test('reports only the frames that hold a code on iOS', async () => {
  const onScan = jest.fn();
  await renderWithCameras(<QrScannerView isActive onScan={onScan} />);
  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;

  onObjectsScanned([]);
  onObjectsScanned([{ type: 'qr', value: 'content' }]);

  expect(onScan.mock.calls).toEqual([['content']]);
});

test('reports only the frames that hold a code on Android', () => {
  const onScan = jest.fn();
  renderHook(() => useAndroidQrOutput({ onScan }));
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: 'content' }]);

  expect(onScan.mock.calls).toEqual([['content']]);
});
