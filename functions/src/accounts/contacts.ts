import { FORMAT_VERSION, syncContactsContract } from '@arzi/domain';
import type { UserRecord } from 'firebase-admin/auth';
import { defineCallable } from '../core/callable';
import type { Context } from '../core/context';

/** Messages go to the profile's contacts, so it holds only verified ones. */
export async function storeContacts(
  context: Context,
  account: UserRecord,
): Promise<void> {
  await context.firestore.doc(`users/${account.uid}`).set(
    {
      formatVersion: FORMAT_VERSION,
      uid: account.uid,
      mobile: account.phoneNumber ?? null,
      email: (account.emailVerified && account.email) || null,
    },
    { merge: true },
  );
}

export const syncContacts = defineCallable(
  syncContactsContract,
  async context => {
    await storeContacts(
      context,
      await context.auth.getUser(context.caller.uid),
    );
    return {};
  },
);
