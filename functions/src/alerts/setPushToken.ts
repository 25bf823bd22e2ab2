import { setPushTokenContract, userSchema } from '@arzi/domain';
import { defineCallable } from '../core/callable';
import { requireRecord } from '../core/records';

export const setPushToken = defineCallable(
  setPushTokenContract,
  async (context, { pushToken }) => {
    const path = `users/${context.caller.uid}`;
    await requireRecord(context, path, userSchema);
    await context.firestore.doc(path).update({ pushToken });
    return {};
  },
);
