import type { Page } from 'playwright-core';
import { PORTS } from '../emulators/ports';

/**
 * The Firestore emulator keeps a closed page's listeners and queues changes for
 * them, which stalls the next seeding. The returned function ends the page's
 * WebChannel sessions, as the SDK does when it shuts down.
 */
export function trackFirestoreChannels(page: Page): () => Promise<void> {
  const terminationUrls = new Set<string>();
  page.on('request', request => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (url.port === String(PORTS.firestore) && sessionId) {
      url.search = `VER=8&RID=0&TYPE=terminate&SID=${encodeURIComponent(sessionId)}`;
      terminationUrls.add(url.href);
    }
  });
  return async () => {
    await Promise.all([...terminationUrls].map(url => fetch(url)));
  };
}
