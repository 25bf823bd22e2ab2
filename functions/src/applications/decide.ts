import {
  ArziError,
  applyDecision,
  decideApplicationContract,
  decideInBulkContract,
  getErrorCode,
  hashApprovalContent,
  listFileRefs,
  listAllFields,
  type DecisionRequest,
  type Signature,
  type Staff,
  type WorkflowState,
} from '@arzi/domain';
import * as logger from 'firebase-functions/logger';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { requireStaff } from '../core/staff';
import {
  linkFiles,
  readOwnSignature,
  requireOwnFiles,
  requireSignedContent,
} from './proofs';
import {
  changeApplication,
  deriveRequestId,
  getActionPath,
  readSnapshots,
  readWorkflowStates,
  writeWorkflowChange,
} from './workflowStore';

/** Keeps a bulk transaction well under Firestore's 10 MiB, even with the largest applications. */
const ITEMS_PER_TRANSACTION = 15;

interface Decider {
  staff: Staff;
  signature: Signature | null;
}

async function readDecider(
  context: CallerContext,
  signatureId: string | null | undefined,
): Promise<Decider> {
  const [staff, signature] = await Promise.all([
    requireStaff(context),
    readOwnSignature(context, signatureId),
  ]);
  return { staff, signature };
}

function decide(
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
function listAttachedFiles(after: WorkflowState) {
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
        const after = decide(before, decider, request);
        const earlierFiles = listFileRefs(
          listAllFields(before.serviceVersion),
          before.officialData,
        );
        const newFiles = listAttachedFiles(after).filter(
          ({ id }) => !earlierFiles.some(file => file.id === id),
        );
        await requireOwnFiles(context, newFiles, { allowsReuse: true });
        linkFiles(context, transaction, newFiles, request.applicationId);
        return after;
      },
      deriveRequestId(context, context.caller.uid, request.idempotencyKey),
    );
    return { application };
  },
);

export const decideInBulk = defineCallable(
  decideInBulkContract,
  async (context, { items, serviceId, version, stepId, ...decision }) => {
    if (new Set(items.map(item => item.applicationId)).size < items.length) {
      throw new ArziError(
        'invalid-request',
        'items lists an applicationId more than once',
      );
    }
    const decider = await readDecider(context, decision.signatureId);
    const bulkId = deriveRequestId(
      context,
      context.caller.uid,
      decision.idempotencyKey,
    );

    function decideItem(
      before: WorkflowState | null | undefined,
      item: (typeof items)[number],
    ): WorkflowState {
      if (!before) {
        throw new ArziError(
          'not-found',
          `applicationId ${item.applicationId} does not exist`,
        );
      }
      const after = decide(before, decider, { ...decision, ...item, bulkId });
      const { application } = before;
      if (
        application.serviceId !== serviceId ||
        application.version !== version ||
        application.currentStepId !== stepId
      ) {
        throw new ArziError(
          'action-not-allowed',
          `Application ${application.id} is not on step ${stepId} of ${serviceId} version ${version}`,
        );
      }
      if (listAttachedFiles(after).length > 0) {
        throw new ArziError(
          'action-not-allowed',
          'formData of a bulk action cannot hold a file',
        );
      }
      return after;
    }

    function decideChunk(chunkItems: typeof items) {
      const applicationIds = chunkItems.map(item => item.applicationId);
      return context.firestore
        .runTransaction(async transaction => {
          const states = await readWorkflowStates(
            { ...context, transaction },
            applicationIds,
          );
          const replayedActions = await readSnapshots(
            { ...context, transaction },
            applicationIds.map(id => getActionPath(id, bulkId)),
          );
          return chunkItems.map((item, index) => {
            try {
              if (!replayedActions[index]?.exists) {
                const before = states[index] ?? null;
                writeWorkflowChange(context, transaction, {
                  before,
                  after: decideItem(before, item),
                  requestId: bulkId,
                });
              }
              return { applicationId: item.applicationId, errorCode: null };
            } catch (error) {
              if (error instanceof ArziError) {
                return {
                  applicationId: item.applicationId,
                  errorCode: error.code,
                };
              }
              throw error;
            }
          });
        })
        .catch((error: unknown) => {
          logger.error(`A transaction of bulk action ${bulkId} failed`, error);
          return applicationIds.map(applicationId => ({
            applicationId,
            errorCode: getErrorCode(error),
          }));
        });
    }

    const chunkCount = Math.ceil(items.length / ITEMS_PER_TRANSACTION);
    const chunks = Array.from({ length: chunkCount }, (_, index) =>
      items.slice(
        index * ITEMS_PER_TRANSACTION,
        (index + 1) * ITEMS_PER_TRANSACTION,
      ),
    );
    return { results: (await Promise.all(chunks.map(decideChunk))).flat() };
  },
);
