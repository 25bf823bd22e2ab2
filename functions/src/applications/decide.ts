import {
  ArziError,
  applyDecision,
  decideApplicationContract,
  hashApprovalContent,
  isInvolvedStaff,
  listAllFields,
  listFileRefs,
  mobileSchema,
  type DecisionRequest,
  type Signature,
  type Staff,
  type WorkflowState,
} from '@arzi/domain';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { requireStaff } from '../core/staff';
import {
  linkFiles,
  listNewFiles,
  requireAttachableFiles,
} from '../files/attachments';
import { readOwnSignature, requireSignedContent } from './proofs';
import { changeApplication, deriveRequestId } from './workflowStore';

export interface Decider {
  staff: Staff;
  signature: Signature | null;
}

export async function readDecider(
  context: CallerContext,
  signatureId: string | null | undefined,
): Promise<Decider> {
  const [staff, signature] = await Promise.all([
    requireStaff(context),
    readOwnSignature(context, signatureId),
  ]);
  // The conflict-of-interest check needs the mobile number of an account that was enrolled by e-mail.
  const mobile = mobileSchema.safeParse(
    context.caller.claims.phone_number,
  ).data;
  return { staff: { ...staff, contact: mobile ?? staff.contact }, signature };
}

export function applySignedDecision(
  before: WorkflowState,
  { staff, signature }: Decider,
  request: DecisionRequest,
): WorkflowState {
  const needsSignature =
    request.action === 'approve' &&
    before.serviceVersion.output?.needsOfficialESign;
  const after = applyDecision(before, staff, {
    ...request,
    signatureId: needsSignature ? request.signatureId : null,
  });
  if (needsSignature) {
    const formData = after.actions[0]?.note?.formData ?? {};
    requireSignedContent(
      signature,
      hashApprovalContent(
        before.application.id,
        before.application.revision,
        formData,
      ),
    );
  }
  return after;
}

/** The files that the official attached to the step's form with this action. */
export function listActionFiles(after: WorkflowState) {
  return listFileRefs(
    listAllFields(after.serviceVersion),
    after.actions[0]?.note?.formData ?? {},
  );
}

export const decideApplication = defineCallable(
  decideApplicationContract,
  async (context, request) => {
    const decider = await readDecider(context, request.signatureId);
    const application = await changeApplication(
      context,
      request.applicationId,
      async (before, { transaction }) => {
        const after = applySignedDecision(before, decider, request);
        const earlierFiles = listFileRefs(
          listAllFields(before.serviceVersion),
          before.officialData,
        );
        const newFiles = listNewFiles(listActionFiles(after), earlierFiles);
        await requireAttachableFiles(context, newFiles, { allowsReuse: true });
        linkFiles(context, transaction, newFiles, after.application);
        return after;
      },
      deriveRequestId(context, context.caller.uid, request.idempotencyKey),
    );
    if (!isInvolvedStaff(decider.staff, application)) {
      throw new ArziError(
        'permission-denied',
        `Account ${decider.staff.uid} has left the offices of application ${application.id}`,
      );
    }
    return { application };
  },
);
