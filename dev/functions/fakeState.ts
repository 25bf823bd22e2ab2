// The emulator runs functions in several processes, so fakes keep their state in
// Firestore collections whose names start with `dev`. The rules deny them.
import { ArziError } from '@arzi/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerClock } from '../../functions/src/providers';

export const CLOCK_PATH = 'devState/clock';
export const OUTAGES_PATH = 'devState/outages';

/** Real time plus the offset that the `setTime` command stored. */
export function createDevClock(firestore: Firestore): ServerClock {
  return {
    async readTime() {
      const offsetMs = Number(
        (await firestore.doc(CLOCK_PATH).get()).get('offsetMs') ?? 0,
      );
      return new Date(Date.now() + offsetMs);
    },
  };
}

/** Throws as a real provider would while the `setOutage` command has it, or `all`, down. */
export async function requireAvailable(
  firestore: Firestore,
  providerName: string,
): Promise<void> {
  const outages = await firestore.doc(OUTAGES_PATH).get();
  if (outages.get(providerName) || outages.get('all')) {
    throw new ArziError(
      'provider-unavailable',
      `Provider ${providerName} is down`,
    );
  }
}

/** What a fake provider has received. `devMessages` feeds the inbox page. */
export interface DevMessage {
  provider: string;
  recipient: string;
  text: string;
  at: string;
}

/** Records one effect for each `idempotencyKey`, as a real provider would. */
export async function deliverMessage(
  firestore: Firestore,
  message: Omit<DevMessage, 'at'>,
  idempotencyKey: string,
): Promise<void> {
  await requireAvailable(firestore, message.provider);
  await firestore
    .doc(`devMessages/${message.provider}_${idempotencyKey}`)
    .set({ ...message, at: new Date().toISOString() });
}
