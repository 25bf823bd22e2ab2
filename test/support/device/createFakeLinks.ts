import type { IncomingLink, Links } from '../../../src/device/types';
import { createEmitter } from './createEmitter';

export function createFakeLinks(
  createTemporaryFile: (bytes: Uint8Array) => string,
) {
  const incomingLinks = createEmitter<IncomingLink>();
  const openedUrls: string[] = [];
  let initialLink: IncomingLink | null = null;

  const links: Links = {
    getInitialLink: async () => initialLink,
    subscribe: incomingLinks.subscribe,
    async openUrl(url) {
      openedUrls.push(url);
      return true;
    },
    async openSettings() {
      openedUrls.push('app-settings:');
    },
  };
  const controls = {
    openedUrls,
    setInitialLink(link: IncomingLink) {
      initialLink = link;
    },
    openLink: (url: string) => incomingLinks.emit({ kind: 'url', url }),
    openPdf: (bytes: Uint8Array) =>
      incomingLinks.emit({ kind: 'pdf', uri: createTemporaryFile(bytes) }),
  };

  return { links, controls };
}
