import { z } from 'zod';
import { ArziError } from '../common/errors';
import {
  FORMAT_VERSION,
  idSchema,
  instantSchema,
  personNameSchema,
} from '../common/primitives';
import { applicationSchema, type Application } from '../model/application';
import {
  recordAction,
  updateApplication,
  type WorkflowState,
} from '../workflow/state';

/** `handovers/{documentId}`: who received a printed output. It holds no form data. */
export const handoverSchema = applicationSchema
  .pick({
    formatVersion: true,
    id: true,
    tenantId: true,
    number: true,
    serviceName: true,
    searchName: true,
  })
  .extend({
    applicationId: idSchema,
    beneficiaryName: z.string(),
    recipientName: personNameSchema,
    /** The operator or official who handed it over. */
    staffUid: idSchema,
    at: instantSchema,
  });
type Handover = z.infer<typeof handoverSchema>;

/** Whether the current decision has a document that somebody collects in person, and has not yet. */
export function isAwaitingHandover(application: Application): boolean {
  const { status, documentIds, decision, handedOverAt } = application;
  const hasOutput =
    (status === 'delivered' || status === 'rejected') &&
    documentIds.output !== undefined;
  const isCollectedInPerson =
    application.operatorUid !== null || application.deliveryMode !== 'online';
  // An allowed appeal gives a second decision, with a handover of its own.
  const isHandedOver =
    handedOverAt !== null && decision !== null && handedOverAt >= decision.at;
  return hasOutput && isCollectedInPerson && !isHandedOver;
}

export function isAwaitingKioskCollection(application: Application): boolean {
  return (
    application.deliveryMode === 'kiosk' && isAwaitingHandover(application)
  );
}

/** Records the handover, which ends the operator's access to the application. */
export function applyHandover(
  state: WorkflowState,
  staffUid: string,
  recipientName: string,
): { state: WorkflowState; handover: Handover } {
  const { application } = state;
  const documentId = application.documentIds.output;
  if (documentId === undefined || !isAwaitingHandover(application)) {
    throw new ArziError(
      'action-not-allowed',
      `Application ${application.id} has no output that awaits handover`,
    );
  }
  const at = state.now.toISOString();
  return {
    state: updateApplication(
      recordAction(state, 'handover', { actorUid: staffUid }),
      { operatorUid: null, handedOverAt: at },
    ),
    handover: {
      formatVersion: FORMAT_VERSION,
      id: documentId,
      tenantId: application.tenantId,
      number: application.number,
      serviceName: application.serviceName,
      searchName: application.searchName,
      applicationId: application.id,
      beneficiaryName: application.beneficiary.name,
      recipientName,
      staffUid,
      at,
    },
  };
}
