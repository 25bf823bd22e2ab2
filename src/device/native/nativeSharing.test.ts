import {
  PermissionsAndroid,
  Platform,
  TurboModuleRegistry,
} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fs, toSourcePath } from './fileSystem';
import { nativeSharing } from './nativeSharing';

jest.mock('react-native-blob-util', () =>
  require('../../../test/support/device/createBlobUtilMock').createBlobUtilMock(),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const printer = { printPdf: jest.fn() };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'DocumentPrinter' ? printer : registry.getEnforcing(name),
  };
});

const FILE = {
  name: 'a.pdf',
  displayName: 'दाखला 1/2.pdf',
  mimeType: 'application/pdf',
};
const STORED_PATH = '/app/Documents/files/a.pdf';

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  Share.open.mockReset().mockResolvedValue({ success: true });
  await fs.writeFile(STORED_PATH, 'AQ==');
});

test('shares a copy under a safe form of its display name', async () => {
  await nativeSharing.shareFile(FILE);

  expect(toSourcePath(Share.open.mock.calls[0][0].url)).toBe(
    '/app/Caches/export/दाखला 1-2.pdf',
  );
});

test('shares the same file a second time', async () => {
  await nativeSharing.shareFile(FILE);

  expect(await nativeSharing.shareFile(FILE)).toBe('completed');
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await nativeSharing.shareText('text')).toBe('cancelled');
});

test('reports a dismissed "Save to Files" as cancelled', async () => {
  Share.open.mockRejectedValue(new Error('CANCELLED'));

  expect(await nativeSharing.saveFile(FILE)).toBe('cancelled');
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(nativeSharing.shareFile(FILE)).rejects.toThrow('not_available');
});

test('saves to Downloads on Android 10', async () => {
  setAndroidApiLevel(29);
  const copyToMediaStore = jest.spyOn(
    ReactNativeBlobUtil.MediaCollection,
    'copyToMediaStore',
  );

  await nativeSharing.saveFile(FILE);

  expect(copyToMediaStore).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'दाखला 1-2.pdf' }),
    'Download',
    STORED_PATH,
  );
});

test('offers the share sheet when Android 9 denies storage access', async () => {
  setAndroidApiLevel(28);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await nativeSharing.saveFile(FILE);

  expect(Share.open).toHaveBeenCalledTimes(1);
});

test('prints the stored file under its display name', async () => {
  await nativeSharing.printFile(FILE);

  expect(
    TurboModuleRegistry.getEnforcing('DocumentPrinter').printPdf,
  ).toHaveBeenCalledWith(STORED_PATH, 'दाखला 1-2.pdf');
});
