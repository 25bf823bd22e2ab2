import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { fs } from './fileSystem';
import { nativeGallery } from './nativeGallery';

jest.mock('react-native-blob-util', () =>
  require('../../../test/support/device/createBlobUtilMock').createBlobUtilMock(),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

async function pickFile(signature) {
  await fs.writeFile('/tmp/picked', Buffer.from(signature).toString('base64'));
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/picked' }],
  });
  return nativeGallery.pickPhoto();
}

test('returns a JPEG without re-encoding it', async () => {
  expect(await pickFile([0xff, 0xd8, 0xff])).toEqual({
    status: 'picked',
    uri: 'file:///tmp/picked',
  });
});

test('converts a PNG to JPEG', async () => {
  Images.loadFromFileAsync.mockResolvedValue({
    width: 900,
    height: 2000,
    saveToTemporaryFileAsync: async format => `/tmp/converted.${format}`,
  });

  expect(await pickFile([0x89, 0x50, 0x4e])).toEqual({
    status: 'picked',
    uri: 'file:///tmp/converted.jpg',
  });
});

test('reports an undecodable image as failed', async () => {
  const error = new Error('Failed to load Image from file!');
  Images.loadFromFileAsync.mockRejectedValue(error);

  expect(await pickFile([0])).toEqual({ status: 'failed', error });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'no activity' }, 'failed'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  launchImageLibrary.mockResolvedValue(response);

  expect((await nativeGallery.pickPhoto()).status).toBe(expectedStatus);
});
