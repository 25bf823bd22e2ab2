import {
  ArziError,
  applicationSchema,
  claimApplicationContract,
  createWalkInsByMobileQuery,
  updateApplication,
} from '@arzi/domain';
import { deriveClaimCode } from '../applications/claimCode';
import { changeApplication } from '../applications/workflowStore';
import { defineCallable } from '../core/callable';
import { areSecretsEqual } from '../core/keyedHash';
import { consumeRateLimit } from '../core/rateLimit';
import { listRecords } from '../core/records';

export const CLAIM_ATTEMPTS_PER_HOUR = 10;

/** One refusal for every cause, so that it reveals nothing about a number's applications. */
function createRefusal(): ArziError {
  return new ArziError(
    'claim-refused',
    "claimCode matches no unclaimed application of the account's mobile number",
  );
}

export const claimApplication = defineCallable(
  claimApplicationContract,
  async (context, { claimCode }) => {
    const { uid, phoneNumber } = await context.auth.getUser(context.caller.uid);
    if (phoneNumber === undefined) {
      throw new ArziError(
        'contact-unverified',
        `Account ${uid} has no verified mobile number`,
      );
    }
    await consumeRateLimit(context, {
      key: `claimApplication ${phoneNumber}`,
      limit: CLAIM_ATTEMPTS_PER_HOUR,
      windowMs: 60 * 60_000,
    });
    const walkIns = await listRecords(
      context,
      createWalkInsByMobileQuery(phoneNumber),
      applicationSchema.pick({ id: true, mode: true }),
    );
    const match = walkIns.find(walkIn =>
      areSecretsEqual(deriveClaimCode(context, walkIn) ?? '', claimCode),
    );
    if (match === undefined) {
      throw createRefusal();
    }
    await changeApplication(context, match.id, state => {
      const { applicantUid } = state.application;
      if (applicantUid !== null && applicantUid !== uid) {
        throw createRefusal();
      }
      return updateApplication(state, { applicantUid: uid });
    });
    return { applicationId: match.id };
  },
);
