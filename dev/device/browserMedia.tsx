import { useImperativeHandle, type CSSProperties } from 'react';
import type {
  CameraViewProps,
  DeviceCamera,
  Gallery,
  QrScannerViewProps,
} from '../../src/device/types';

const PHOTO_SIZE = { width: 1200, height: 1600 };

/** Resolves to an object URL, or to null when the chooser is cancelled. */
function chooseJpegFile(): Promise<string | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg';
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? URL.createObjectURL(file) : null);
    };
    input.click();
  });
}

/** Draws a ruled sheet of paper in place of a photograph. */
async function drawSamplePhoto(): Promise<string> {
  const canvas = new OffscreenCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'ivory';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'slategray';
  context.font = 'bold 80px sans-serif';
  context.fillText('Sample document', 120, 220);
  for (let lineTop = 360; lineTop < 1450; lineTop += 110) {
    context.fillRect(120, lineTop, 960, 12);
  }
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg' }),
  );
}

function CameraView({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: drawSamplePhoto }), []);
  return <div style={viewfinderStyle} />;
}

function QrScannerView({ isActive, onScan }: QrScannerViewProps) {
  return (
    <div style={viewfinderStyle}>
      <input
        aria-label="QR content"
        placeholder="Paste a QR’s content, then press Enter"
        disabled={!isActive}
        style={inputStyle}
        onKeyDown={event => {
          if (event.key === 'Enter') {
            onScan(event.currentTarget.value);
          }
        }}
      />
    </div>
  );
}

export const browserCamera: DeviceCamera = {
  requestPermission: async () => 'granted',
  CameraView,
  QrScannerView,
};

export const browserGallery: Gallery = {
  async pickPhoto() {
    const uri = await chooseJpegFile();
    return uri ? { status: 'picked', uri } : { status: 'cancelled' };
  },
};

const viewfinderStyle: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: 'radial-gradient(#475569, #0f172a)',
};
const inputStyle: CSSProperties = {
  width: 230,
  padding: 8,
  border: 0,
  borderRadius: 8,
  fontSize: 12,
};
