import { Linking, Platform } from 'react-native';
import { nativeLinks } from './nativeLinks';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'content://downloads/12', 'pdf'],
  ['android', 'file:///data/data/org.arzi.citizen/databases/arzi', 'url'],
  ['ios', 'file:///app/Documents/Inbox/a.pdf', 'pdf'],
  ['ios', 'arzi://applications/1', 'url'],
])('on %s treats %s as a %s link', async (platform, url, expectedKind) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.getInitialURL.mockResolvedValue(url);

  expect((await nativeLinks.getInitialLink()).kind).toBe(expectedKind);
});

test('has no initial link after a start from the launcher', async () => {
  Linking.getInitialURL.mockResolvedValue(null);

  expect(await nativeLinks.getInitialLink()).toBeNull();
});

test('resolves to false when no app handles a URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await nativeLinks.openUrl('upi://pay')).toBe(false);
});
