import { randomUUID } from 'node:crypto';
import { WALLET_GATEWAY_ID } from '@arzi/domain';
import { createPaymentHelpers } from '../../support/paymentHelpers';
import { createTicketApplications } from '../../support/ticketService';
import { APPLICANT_SIDE, OPERATORS } from './roles';

export function createPaymentEntries(server) {
  const { createUnpaid } = createTicketApplications(server);
  const { startPayment } = createPaymentHelpers(server);
  const createStartRequest = async gatewayId => ({
    idempotencyKey: randomUUID(),
    applicationId: (await createUnpaid()).id,
    gatewayId,
  });
  const createTopUpRequest = () => ({
    idempotencyKey: randomUUID(),
    amountPaise: 10_000,
    gatewayId: 'cards',
  });
  const openPaymentEntry = {
    allowedRoles: APPLICANT_SIDE,
    createRequest: async () => ({
      paymentId: (await startPayment(await createUnpaid())).id,
    }),
  };

  return {
    startPayment: {
      allowedRoles: APPLICANT_SIDE,
      createRequest: () => createStartRequest('cards'),
    },
    'startPayment from a wallet': {
      allowedRoles: ['operator'],
      async createRequest(uid) {
        await server.topUpWallet(uid, 10_000);
        return createStartRequest(WALLET_GATEWAY_ID);
      },
    },
    checkPayment: openPaymentEntry,
    cancelPayment: openPaymentEntry,
    startTopUp: { allowedRoles: OPERATORS, createRequest: createTopUpRequest },
    'checkPayment of a top-up': {
      allowedRoles: ['operator'],
      async createRequest(uid) {
        const { payment } = await server.callAs(
          uid,
          'startTopUp',
          createTopUpRequest(),
        );
        return { paymentId: payment.id };
      },
    },
  };
}
