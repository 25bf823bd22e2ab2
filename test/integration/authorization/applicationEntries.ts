import { randomUUID } from 'node:crypto';
import {
  createTarget,
  createTicketApplications,
} from '../../support/ticketService';
import {
  APPLICANT_SIDE,
  EVERYONE,
  INVOLVED_STAFF,
  SIGNED_IN,
  UID_BY_ROLE,
} from './roles';

export function createApplicationEntries(server) {
  const { createSubmitted, createDecided, createDelivered } =
    createTicketApplications(server);
  const createSubmitRequest = async options =>
    (await server.createSubmitRequest({ serviceId: 'mh-sample', ...options }))
      .request;
  const createTicketId = async () =>
    (await createDelivered()).documentIds.output;

  return {
    submitApplication: {
      allowedRoles: SIGNED_IN,
      createRequest: uid => createSubmitRequest({ uid }),
    },
    'submitApplication for a walk-in': {
      allowedRoles: ['operator', 'otherOperator'],
      createRequest: uid => createSubmitRequest({ uid, isWalkIn: true }),
    },
    decideApplication: {
      allowedRoles: ['official'],
      createRequest: async () => ({
        ...createTarget(await createSubmitted()),
        action: 'approve',
      }),
    },
    decideInBulk: {
      allowedRoles: ['official'],
      async createRequest() {
        const { idempotencyKey, ...item } = createTarget(
          await createSubmitted(),
        );
        return {
          idempotencyKey,
          action: 'approve',
          serviceId: 'mh-sample',
          version: 1,
          stepId: 'decision',
          items: [item],
        };
      },
      getErrorCode: response => response.results[0].errorCode,
    },
    replyToQuery: {
      allowedRoles: APPLICANT_SIDE,
      createRequest: async () => ({
        ...createTarget(await createDecided('return')),
        comment: 'Checked',
      }),
    },
    withdrawApplication: {
      allowedRoles: APPLICANT_SIDE,
      createRequest: async () => createTarget(await createSubmitted()),
    },
    fileAppeal: {
      allowedRoles: APPLICANT_SIDE,
      createRequest: async () => ({
        idempotencyKey: randomUUID(),
        applicationId: (await createDecided('reject')).id,
        grounds: 'The proof was attached',
      }),
    },
    submitFeedback: {
      allowedRoles: ['applicant'],
      createRequest: async () => ({
        applicationId: (await createDecided('approve')).id,
        rating: 5,
      }),
    },
    claimApplication: {
      allowedRoles: ['applicant'],
      refusalCode: 'claim-refused',
      async createRequest() {
        const request = await createSubmitRequest({ isWalkIn: true });
        const { claimCode } = await server.callAs(
          UID_BY_ROLE.operator,
          'submitApplication',
          request,
        );
        return { claimCode };
      },
    },
    getCollectionCode: {
      allowedRoles: ['applicant'],
      createRequest: async () => ({
        applicationId: (await createDelivered()).id,
      }),
    },
    startCollection: {
      allowedRoles: ['operator', 'otherOperator'],
      refusalCode: 'claim-refused',
      async createRequest() {
        const { id, number } = await createDelivered();
        const { collectionCode } = await server.callAs(
          UID_BY_ROLE.applicant,
          'getCollectionCode',
          { applicationId: id },
        );
        return { applicationNumber: number, collectionCode };
      },
    },
    recordHandover: {
      allowedRoles: ['operator', ...INVOLVED_STAFF],
      createRequest: async () => ({
        applicationId: (await createDelivered()).id,
        recipientName: 'Ramesh Jadhav',
      }),
    },
    verifyDocument: {
      allowedRoles: EVERYONE,
      isRepeatable: true,
      async createRequest() {
        const { qrPayload } = await server.readDocument(
          `documents/${await createTicketId()}`,
        );
        return { qrContent: qrPayload };
      },
    },
    revokeDocument: {
      allowedRoles: ['official', 'admin'],
      createRequest: async () => ({
        documentId: await createTicketId(),
        reason: 'Issued in error',
      }),
    },
    redeemTicket: {
      allowedRoles: ['official', 'officeColleague'],
      createRequest: async () => ({
        idempotencyKey: randomUUID(),
        documentId: await createTicketId(),
      }),
    },
  };
}
