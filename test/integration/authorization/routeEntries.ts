import { randomUUID } from 'node:crypto';
import { hashBytes } from '../../../functions/src/files/fileStore';
import { signConnectorBody } from '../../../functions/src/providers/connector';
import { START_TIME } from '../../support/createTestServer';
import { createPaymentHelpers } from '../../support/paymentHelpers';
import { createTicketApplications } from '../../support/ticketService';
import { APPLICANT_SIDE, EVERYONE, INVOLVED_STAFF, SIGNED_IN } from './roles';

/** A request is the options of `fetch` with a `path`. */
export function createRouteEntries(server) {
  const { createSubmitted, createUnpaid, createDelivered } =
    createTicketApplications(server);
  const payments = createPaymentHelpers(server);
  const createPublicEntry = createRequest => ({
    allowedRoles: EVERYONE,
    isRepeatable: true,
    createRequest,
  });

  async function createVerificationRequest(urlKey) {
    const { documentIds } = await createDelivered();
    const document = await server.readDocument(
      `documents/${documentIds.output}`,
    );
    return { path: document[urlKey].match(/\/[vd]\/[^/]+$/)[0] };
  }

  async function createCallbackRequest() {
    const payment = await payments.startPayment(await createUnpaid());
    const { signingKey, ...order } = await payments.readGatewayOrder(payment);
    const body = JSON.stringify({ ...order, status: 'success' });
    return {
      path: '/payments/callbacks/mh/cards',
      body,
      headers: {
        'Content-Type': 'application/json',
        'X-Arzi-Timestamp': START_TIME,
        'X-Arzi-Signature': signConnectorBody(signingKey, START_TIME, body),
      },
    };
  }

  return {
    'put /files/:id': {
      allowedRoles: SIGNED_IN,
      createRequest() {
        const body = Buffer.from('%PDF-sample');
        return {
          path: `/files/${randomUUID()}?name=proof.pdf&sha256=${hashBytes(body)}`,
          headers: { 'Content-Type': 'application/pdf' },
          body,
        };
      },
    },
    'get /files/:id': {
      allowedRoles: [...APPLICANT_SIDE, ...INVOLVED_STAFF],
      isRepeatable: true,
      createRequest: async () => ({
        path: `/files/${(await createSubmitted()).data.proof.id}`,
      }),
    },
    // The gateway's signature authorises a callback, not an account.
    'post /payments/callbacks/:tenantId/:gatewayId': createPublicEntry(
      createCallbackRequest,
    ),
    'get /v/:code': createPublicEntry(() =>
      createVerificationRequest('qrPayload'),
    ),
    'get /d/:id': createPublicEntry(() => createVerificationRequest('url')),
    'get /_fonts/:fileName': createPublicEntry(() => ({
      path: '/_fonts/NotoSansLatin-Regular.woff2',
    })),
    'get /studio{/assets/:fileName}': createPublicEntry(() => ({
      path: '/studio',
      redirect: 'manual',
    })),
    'get /:tenantId{/:departmentSlug}{/:serviceSlug}': createPublicEntry(
      () => ({ path: '/mh/revenue' }),
    ),
  };
}
