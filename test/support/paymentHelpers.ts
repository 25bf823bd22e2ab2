import { randomUUID } from 'node:crypto';
import {
  WALLET_GATEWAY_ID,
  cancelPaymentContract,
  checkPaymentContract,
  createApplicationPaymentsQuery,
  startPaymentContract,
  withdrawApplicationContract,
} from '@arzi/domain';

/** Payment requests against a test server, sent as whoever submitted the application. */
export function createPaymentHelpers(server) {
  const readApplication = ({ id }) => server.readDocument(`applications/${id}`);

  async function callAsPayer(contract, { id, payerUid }) {
    return (await server.call(payerUid, contract, { paymentId: id })).payment;
  }

  async function startPayment(application, request = {}) {
    const { payment } = await server.call(
      application.submittedByUid,
      startPaymentContract,
      {
        idempotencyKey: randomUUID(),
        applicationId: application.id,
        gatewayId: 'cards',
        ...request,
      },
    );
    return payment;
  }

  return {
    readApplication,
    startPayment,
    payFromWallet: (application, request = {}) =>
      startPayment(application, { gatewayId: WALLET_GATEWAY_ID, ...request }),
    checkPayment: payment => callAsPayer(checkPaymentContract, payment),
    cancelPayment: payment => callAsPayer(cancelPaymentContract, payment),
    readPayment: ({ id }) => server.readDocument(`payments/${id}`),
    readGatewayOrder: ({ id }) => server.readDocument(`devGatewayOrders/${id}`),
    listPayments: ({ id }) =>
      server.listDocuments(createApplicationPaymentsQuery(id)),
    /** An application that owes ₹69. */
    createUnpaidApplication: (options = {}) =>
      server.createApplication({ serviceId: 'mh-domicile', ...options }),
    async withdrawApplication(application) {
      await server.call(
        application.submittedByUid,
        withdrawApplicationContract,
        {
          idempotencyKey: randomUUID(),
          applicationId: application.id,
          expectedRevision: (await readApplication(application)).revision,
        },
      );
    },
  };
}

/** Seeds the catalogue, and points the sandbox gateway's callbacks at the test server. */
export async function setUpPaymentServer(server) {
  await server.seedCatalogue();
  const baseUrl = await server.serveRoutes();
  await server.mergeDocument('tenants/mh', { baseUrl });
}
