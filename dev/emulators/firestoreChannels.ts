import { PORTS } from './ports';

/**
 * The Firestore emulator keeps a vanished client's listeners and queues changes for them,
 * which stalls later writes. This ends each WebChannel session that a client has used.
 */
export function createChannelTracker(
  sendRequest: (url: string) => Promise<unknown>,
) {
  const terminationUrls = new Set<string>();
  return {
    recordRequest(requestUrl: string): void {
      const url = new URL(requestUrl);
      const sessionId = url.searchParams.get('SID');
      if (url.port === String(PORTS.firestore) && sessionId) {
        url.search = `VER=8&RID=0&TYPE=terminate&SID=${encodeURIComponent(sessionId)}`;
        terminationUrls.add(url.href);
      }
    },
    async endChannels(): Promise<void> {
      const urls = [...terminationUrls];
      terminationUrls.clear();
      await Promise.all(urls.map(url => sendRequest(url)));
    },
  };
}
