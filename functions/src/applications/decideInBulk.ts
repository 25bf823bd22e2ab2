import {
  ArziError,
  decideInBulkContract,
  getErrorCode,
  type ErrorCode,
  type ParsedRequestOf,
  type WorkflowState,
} from '@arzi/domain';
import * as logger from 'firebase-functions/logger';
import { defineCallable } from '../core/callable';
import type { Context } from '../core/context';
import {
  applySignedDecision,
  listActionFiles,
  readDecider,
  type Decider,
} from './decide';
import {
  deriveRequestId,
  getActionPath,
  readSnapshots,
  readWorkflowStates,
  writeWorkflowChange,
} from './workflowStore';

/** Keeps a transaction under Firestore's 10 MiB, even with the largest applications. */
const ITEMS_PER_TRANSACTION = 15;

type BulkRequest = ParsedRequestOf<typeof decideInBulkContract>;
type BulkItem = BulkRequest['items'][number];

interface BulkAction extends Omit<BulkRequest, 'items'> {
  bulkId: string;
  decider: Decider;
}

function decideItem(
  before: WorkflowState | null,
  item: BulkItem,
  { decider, serviceId, version, stepId, ...decision }: BulkAction,
): WorkflowState {
  if (before === null) {
    throw new ArziError(
      'not-found',
      `applicationId ${item.applicationId} does not exist`,
    );
  }
  const after = applySignedDecision(before, decider, { ...decision, ...item });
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
  if (listActionFiles(after).length > 0) {
    throw new ArziError(
      'action-not-allowed',
      'formData of a bulk action cannot hold a file',
    );
  }
  return after;
}

/** Returns each item's error code, with null for one that is decided now or was by an earlier request. */
function commitChunk(
  context: Context,
  items: BulkItem[],
  bulkAction: BulkAction,
): Promise<(ErrorCode | null)[]> {
  const { bulkId } = bulkAction;
  const applicationIds = items.map(item => item.applicationId);
  return context.firestore.runTransaction(async transaction => {
    const reader = { ...context, transaction };
    const [states, replayedActions] = await Promise.all([
      readWorkflowStates(reader, applicationIds),
      readSnapshots(
        reader,
        applicationIds.map(id => getActionPath(id, bulkId)),
      ),
    ]);
    return items.map((item, index) => {
      if (replayedActions[index]?.exists) {
        return null;
      }
      try {
        const before = states[index] ?? null;
        const after = decideItem(before, item, bulkAction);
        writeWorkflowChange(context, transaction, {
          before,
          after,
          requestId: bulkId,
        });
        return null;
      } catch (error) {
        if (error instanceof ArziError) {
          return error.code;
        }
        throw error;
      }
    });
  });
}

async function decideChunk(
  context: Context,
  items: BulkItem[],
  bulkAction: BulkAction,
) {
  const errorCodes = await commitChunk(context, items, bulkAction).catch(
    (error: unknown) => {
      logger.error(
        `A transaction of bulk action ${bulkAction.bulkId} failed`,
        error,
      );
      return items.map(() => getErrorCode(error));
    },
  );
  return items.map(({ applicationId }, index) => ({
    applicationId,
    errorCode: errorCodes[index] ?? null,
  }));
}

export const decideInBulk = defineCallable(
  decideInBulkContract,
  async (context, { items, ...request }) => {
    if (new Set(items.map(item => item.applicationId)).size < items.length) {
      throw new ArziError(
        'invalid-request',
        'items lists an applicationId more than once',
      );
    }
    const bulkAction = {
      ...request,
      decider: await readDecider(context, request.signatureId),
      bulkId: deriveRequestId(
        context,
        context.caller.uid,
        request.idempotencyKey,
      ),
    };
    const chunkCount = Math.ceil(items.length / ITEMS_PER_TRANSACTION);
    const chunks = Array.from({ length: chunkCount }, (_, index) =>
      items.slice(
        index * ITEMS_PER_TRANSACTION,
        (index + 1) * ITEMS_PER_TRANSACTION,
      ),
    );
    const results = await Promise.all(
      chunks.map(chunk => decideChunk(context, chunk, bulkAction)),
    );
    return { results: results.flat() };
  },
);
