import {
  applyDelivery,
  isEntitlement,
  updateApplication,
  type Application,
  type IssuedDocument,
} from '@arzi/domain';
import {
  changeApplication,
  readWorkflowState,
} from '../applications/workflowStore';
import type { Context } from '../core/context';
import { deriveId } from '../core/keyedHash';
import { createJobRequest, enqueueJob, handleJob } from '../jobs/jobType';
import { createDocument } from './createDocument';
import {
  issueDocumentJob,
  pushToLockerJob,
  supersedeOrderJob,
  type IssueRequest,
} from './documentJobs';
import { readDocumentSource } from './readDocumentSource';

/** False once the document exists, or when an appeal has undone the decision that it was for. */
function isDue(application: Application, { purpose, changedAt }: IssueRequest) {
  return (
    application.documentIds[purpose] === undefined &&
    (purpose !== 'output' || application.decision?.at === changedAt)
  );
}

/** The record, the delivery and the locker's job are one commit. */
async function commitOutput(
  context: Context,
  request: IssueRequest,
  document: IssuedDocument,
) {
  const { id: documentId, tenantId } = document;
  await changeApplication(
    context,
    request.applicationId,
    (state, { transaction, firestore }) => {
      const { application } = state;
      if (!isDue(application, request)) {
        return state;
      }
      transaction.create(firestore.doc(`documents/${documentId}`), document);
      if (isEntitlement(document.kind)) {
        const job = createJobRequest(pushToLockerJob, {
          key: documentId,
          tenantId,
          payload: { documentId },
        });
        enqueueJob(context, transaction, job);
      }
      const linkedState = updateApplication(state, {
        documentIds: { ...application.documentIds, output: documentId },
      });
      return application.status === 'approved'
        ? applyDelivery(linkedState)
        : linkedState;
    },
  );
}

export const issueDocumentHandler = handleJob(issueDocumentJob, {
  // About a month of hourly attempts, since a decided application must get its document.
  maxAttempts: 720,
  async run(context, request) {
    const { applicationId, purpose } = request;
    const state = await readWorkflowState(context, applicationId);
    if (!isDue(state.application, request)) {
      return undefined;
    }
    // Every attempt derives the same id, and so reuses a PDF that an earlier one stored.
    const document = await createDocument(
      context,
      deriveId(context, 'document', context.jobId),
      state.application,
      await readDocumentSource(context, state, request),
    );
    if (purpose === 'output') {
      return commitOutput(context, request, document);
    }
    // These writes read nothing, so they never contend with an official's decision.
    return transaction => {
      const { firestore } = context;
      transaction.create(firestore.doc(`documents/${document.id}`), document);
      transaction.update(firestore.doc(`applications/${applicationId}`), {
        [`documentIds.${purpose}`]: document.id,
      });
    };
  },
});

export const supersedeOrderHandler = handleJob(supersedeOrderJob, {
  async run({ firestore, now }, { documentId }) {
    return transaction => {
      transaction.update(firestore.doc(`documents/${documentId}`), {
        supersededAt: now.toISOString(),
      });
    };
  },
});
