import {
  createContext,
  type CallerContext,
  type Server,
} from '../../functions/src/core/context';

/** The context that a request from `uid` would have, with the claims of a fresh ID token. */
export async function createCallerContext(
  server: Server,
  uid: string,
): Promise<CallerContext> {
  const [context, account] = await Promise.all([
    createContext(server),
    server.auth.getUser(uid),
  ]);
  const claims = {
    ...account.customClaims,
    email: account.email,
    email_verified: account.emailVerified,
    phone_number: account.phoneNumber,
  };
  return { ...context, caller: { uid, claims }, ipAddress: '127.0.0.1' };
}
