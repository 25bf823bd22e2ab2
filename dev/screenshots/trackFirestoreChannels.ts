import type { Page } from 'playwright-core';
import { createChannelTracker } from '../emulators/firestoreChannels';

/** The returned function ends the Firestore sessions that `page` has opened. */
export function trackFirestoreChannels(page: Page): () => Promise<void> {
  const { recordRequest, endChannels } = createChannelTracker(fetch);
  page.on('request', request => recordRequest(request.url()));
  return endChannels;
}
