import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import type {
  CameraFailure,
  CameraViewProps,
  DeviceCamera,
  QrScannerViewProps,
} from '../types';
import { saveDownsizedJpeg } from './photoEncoding';
import { toError } from './toError';
import { useQrOutput } from './useQrOutput';

interface CameraPreviewProps {
  output: CameraOutput;
  isActive: boolean;
  onUnavailable(failure: CameraFailure): void;
}

function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}

function CameraPreview({
  output,
  isActive,
  onUnavailable,
}: CameraPreviewProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const isForeground = useIsForeground();
  const reportFailure = useEffectEvent(onUnavailable);

  // `useCameraDevice` returns undefined both while loading and with no camera.
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      factory => {
        const camera =
          factory.getDefaultCamera('back') ?? factory.cameraDevices[0];
        if (camera) {
          setDevice(camera);
        } else {
          reportFailure({ reason: 'no_camera' });
        }
      },
      error => reportFailure({ reason: 'failed', error: toError(error) }),
    );
  }, []);

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={styles.preview}
      device={device}
      outputs={[output]}
      isActive={isActive && isForeground}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={error => onUnavailable({ reason: 'failed', error })}
    />
  );
}

function CameraView({ ref, onUnavailable }: CameraViewProps) {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await output.capturePhoto({}, {});
      try {
        return await saveDownsizedJpeg(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <CameraPreview output={output} isActive onUnavailable={onUnavailable} />
  );
}

function QrScannerView(props: QrScannerViewProps) {
  const output = useQrOutput(props);
  return (
    <CameraPreview
      output={output}
      isActive={props.isActive}
      onUnavailable={props.onUnavailable}
    />
  );
}

export const nativeCamera: DeviceCamera = {
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  CameraView,
  QrScannerView,
};

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
