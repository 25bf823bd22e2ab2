import { MAX_ANNEXURE_BYTES } from '@arzi/domain';
import { act, screen } from '@testing-library/react-native';
import { press, resetServer, startApp } from './support';
import {
  attachPhoto,
  fillChildPage,
  fillParentsPage,
  JPEG_BYTES,
  openApplyScreen,
  PDF_BYTES,
} from './support/applySteps';

let app;

beforeEach(async () => {
  await resetServer();
  app = await startApp({ login: 'citizen' });
  await openApplyScreen(app, 'mh-birth');
  await fillChildPage();
  await fillParentsPage();
});

test('uploads a photo from the camera', async () => {
  app.device.controls.queueCameraPhoto(JPEG_BYTES);
  await press('Camera: Hospital report');
  await press('Take photo');

  expect(await screen.findByText(/Uploaded/)).toBeOnTheScreen();
});

test('falls back to the system picker when the camera is denied', async () => {
  app.device.controls.setCameraPermission('denied');
  app.device.controls.queueGalleryPhoto(JPEG_BYTES);
  await press('Camera: Hospital report');

  expect(await screen.findByText('Hospital report.jpg')).toBeOnTheScreen();
});

test('refuses a file above 5 MB', async () => {
  const bytes = new Uint8Array(MAX_ANNEXURE_BYTES + 1);
  bytes.set(JPEG_BYTES);
  app.device.controls.queueGalleryPhoto(bytes);
  await press('Gallery: Hospital report');

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test('refuses a file whose content is not a PDF', async () => {
  await press('PDF: Hospital report');
  act(() => app.device.controls.openPdf(Uint8Array.from([1, 2, 3])));

  expect(await screen.findByText(/Only PDF and JPEG/)).toBeOnTheScreen();
});

test('attaches an opened PDF to the field that waits for it, replacing its photo', async () => {
  await attachPhoto(app, 'Hospital report');
  await press('Replace: Hospital report');
  await press('PDF: Hospital report');
  act(() => app.device.controls.openPdf(PDF_BYTES));

  expect(await screen.findByText('Hospital report.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('Hospital report.jpg')).toBeNull();
});

test("asks which draft's field an opened PDF is for when none is waiting", async () => {
  await app.restart();
  await screen.findByRole('tab', { name: 'Services' });
  await act(async () => app.device.controls.openPdf(PDF_BYTES));
  await press(/Hospital report/);

  expect(await screen.findByText('Hospital report.pdf')).toBeOnTheScreen();
});
