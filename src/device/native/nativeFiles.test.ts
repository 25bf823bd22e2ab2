import { fs } from './fileSystem';
import { nativeFiles } from './nativeFiles';

jest.mock('react-native-blob-util', () =>
  require('../../../test/support/device/createBlobUtilMock').createBlobUtilMock(),
);

const BYTES = Uint8Array.of(0, 255, 128, 37);

afterEach(async () => {
  jest.restoreAllMocks();
  await fs.unlink('/app');
});

test('reads back the bytes that it wrote', async () => {
  await nativeFiles.writeBytes('a.pdf', BYTES);

  expect(await nativeFiles.readBytes('a.pdf')).toEqual(BYTES);
});

test('replaces a file of the same name', async () => {
  await nativeFiles.writeBytes('a.pdf', Uint8Array.of(1));
  await nativeFiles.writeBytes('a.pdf', BYTES);

  expect(await nativeFiles.readBytes('a.pdf')).toEqual(BYTES);
});

test('keeps the previous file when a write fails', async () => {
  await nativeFiles.writeBytes('a.pdf', BYTES);
  jest.spyOn(fs, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(
    nativeFiles.writeBytes('a.pdf', Uint8Array.of(1)),
  ).rejects.toThrow('ENOSPC');
  expect(await nativeFiles.readBytes('a.pdf')).toEqual(BYTES);
});

test('imports a percent-encoded file URI', async () => {
  await fs.writeFile('/app/tmp/रेशन कार्ड.pdf', 'AQ==');

  await nativeFiles.importFile(
    encodeURI('file:///app/tmp/रेशन कार्ड.pdf'),
    'a.pdf',
  );

  expect(await nativeFiles.listNames()).toEqual(['a.pdf']);
});

test('imports a content URI without decoding it', async () => {
  await fs.writeFile('content://documents/msf%3A12', 'AQ==');

  await nativeFiles.importFile('content://documents/msf%3A12', 'a.pdf');

  expect(await nativeFiles.hasFile('a.pdf')).toBe(true);
});

test('deletes the copy in the iOS inbox after importing it', async () => {
  await fs.writeFile('/app/Documents/Inbox/a.pdf', 'AQ==');

  await nativeFiles.importFile('file:///app/Documents/Inbox/a.pdf', 'a.pdf');

  expect(await fs.ls('/app/Documents/Inbox')).toEqual([]);
});

test('uploads from the file URI', async () => {
  expect(await nativeFiles.getUploadBody('a.pdf')).toEqual({
    uri: 'file:///app/Documents/files/a.pdf',
  });
});

test('resolves when the file to remove does not exist', async () => {
  await expect(nativeFiles.removeFile('a.pdf')).resolves.toBeUndefined();
});

test.each(['', '..', '../a.pdf'])('rejects the name "%s"', async name => {
  await expect(nativeFiles.removeFile(name)).rejects.toThrow('path segment');
});
