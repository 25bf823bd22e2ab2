import { z } from 'zod';
import { remoteCommands } from '../commands/remoteCommands';
import { PORTS } from '../emulators/ports';
import { LOOPBACK_HOST, PROJECT_ID } from '../emulators/settings';

const MAX_MESSAGE_COUNT = 100;
const AUTH_LINKS_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

const authLinksSchema = z.object({
  oobCodes: z.array(
    z.object({
      email: z.string(),
      requestType: z.string(),
      oobLink: z.string(),
    }),
  ),
});

export type InboxMessages = Awaited<ReturnType<typeof listInboxMessages>>;

/** The Auth emulator's unused verification and reset links, oldest first. */
export async function listAuthLinks() {
  const response = await fetch(AUTH_LINKS_URL);
  return authLinksSchema.parse(await response.json()).oobCodes;
}

/** Newest first. */
export async function listInboxMessages() {
  const [authLinks, messages] = await Promise.all([
    listAuthLinks(),
    remoteCommands.listMessages(),
  ]);
  return {
    authLinks: authLinks.reverse(),
    messages: messages.slice(-MAX_MESSAGE_COUNT).reverse(),
  };
}
