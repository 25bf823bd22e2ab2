import {
  ArziError,
  applyReply,
  applyWithdrawal,
  hashFormContent,
  isApplicantSide,
  replyToQueryContract,
  requireRevision,
  updateApplication,
  withdrawApplicationContract,
  type Application,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { readStaff } from '../core/staff';
import {
  linkFiles,
  listNewFiles,
  requireAttachableFiles,
} from '../files/attachments';
import { readOwnSignature, requireSignedContent } from './proofs';
import { changeApplication, deriveRequestId } from './workflowStore';

/** Throws unless the caller is the applicant, or the submitting operator before handover. */
export async function requireApplicantSide(
  context: CallerContext,
  application: Application,
): Promise<void> {
  if (
    !isApplicantSide(context.caller.uid, await readStaff(context), application)
  ) {
    throw new ArziError(
      'permission-denied',
      `Account ${context.caller.uid} is neither the applicant nor the operator of application ${application.id}`,
    );
  }
}

export const replyToQuery = defineCallable(
  replyToQueryContract,
  async (context, request) => {
    const actorUid = context.caller.uid;
    const signature = await readOwnSignature(context, request.signatureId);
    const application = await changeApplication(
      context,
      request.applicationId,
      async (before, { transaction }) => {
        await requireApplicantSide(context, before.application);
        requireRevision(before, request.expectedRevision);
        const after = applyReply(before, { ...request, actorUid });
        const { serviceId, version, data, annexures, applicantUid } =
          after.application;
        const newFiles = listNewFiles(annexures, before.application.annexures);
        await requireAttachableFiles(context, newFiles, {
          allowsReuse: applicantUid === actorUid,
        });
        linkFiles(context, transaction, newFiles, after.application);
        const hasChanges =
          Object.keys(after.actions[0]?.formData ?? {}).length > 0;
        return after.serviceVersion.needsESign && hasChanges
          ? updateApplication(after, {
              signatureId: requireSignedContent(
                signature,
                hashFormContent(serviceId, version, data),
              ),
            })
          : after;
      },
      deriveRequestId(context, actorUid, request.idempotencyKey),
    );
    await requireApplicantSide(context, application);
    return { application };
  },
);

export const withdrawApplication = defineCallable(
  withdrawApplicationContract,
  async (context, request) => {
    const application = await changeApplication(
      context,
      request.applicationId,
      async state => {
        await requireApplicantSide(context, state.application);
        requireRevision(state, request.expectedRevision);
        return applyWithdrawal(state, context.caller.uid);
      },
      deriveRequestId(context, context.caller.uid, request.idempotencyKey),
    );
    await requireApplicantSide(context, application);
    return { application };
  },
);
