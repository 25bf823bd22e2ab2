import { Linking, Platform } from 'react-native';
import type { IncomingLink, Links } from '../types';

/**
 * The app is registered for no file type but PDF. A `file://` URI is never
 * imported on Android, where another app could name one of our private files.
 */
function parseIncomingLink(url: string): IncomingLink {
  const pdfUriPrefix = Platform.OS === 'android' ? 'content://' : 'file://';
  return url.startsWith(pdfUriPrefix)
    ? { kind: 'pdf', uri: url }
    : { kind: 'url', url };
}

export const nativeLinks: Links = {
  async getInitialLink() {
    const url = await Linking.getInitialURL();
    return url ? parseIncomingLink(url) : null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(parseIncomingLink(url)),
    );
    return () => subscription.remove();
  },
  // `canOpenURL` is false for every undeclared scheme, so just try.
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};
