import type { User } from '../model/people';
import type { Audience } from './notification';
import { CHANNELS, type Channel } from './subscription';

type MessageChannel = Exclude<Channel, 'push'>;
type Contacts = Pick<User, 'pushToken' | 'mobile' | 'email'>;

export const PUSH_ACKNOWLEDGEMENT_TIMEOUT_MS = 2 * 60_000;

const FALLBACK_ORDER: Record<Audience, MessageChannel[]> = {
  citizen: ['sms', 'email'],
  workflow: ['email', 'sms'],
};

export function getChannelAddress(
  contacts: Contacts,
  channel: Channel,
): string | null {
  return {
    push: contacts.pushToken,
    sms: contacts.mobile,
    email: contacts.email,
  }[channel];
}

/** The first of SMS and e-mail that has an address and is not in `triedChannels`. */
export function findFallbackChannel(
  contacts: Contacts,
  audience: Audience,
  triedChannels: string[] = [],
): MessageChannel | undefined {
  return FALLBACK_ORDER[audience].find(
    channel =>
      getChannelAddress(contacts, channel) !== null &&
      !triedChannels.includes(channel),
  );
}

/** The chosen channels that have an address. A denied push that leaves none falls back at once. */
export function listDeliveryChannels(
  contacts: Contacts,
  audience: Audience,
  chosenChannels: Channel[],
): Channel[] {
  const channels = CHANNELS.filter(
    channel =>
      chosenChannels.includes(channel) &&
      getChannelAddress(contacts, channel) !== null,
  );
  const fallbackChannel = findFallbackChannel(contacts, audience);
  return channels.length === 0 &&
    chosenChannels.includes('push') &&
    fallbackChannel !== undefined
    ? [fallbackChannel]
    : channels;
}
