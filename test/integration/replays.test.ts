import {
  decideApplicationContract,
  replyToQueryContract,
  submitApplicationContract,
  withdrawApplicationContract,
} from '@arzi/domain';
import { getLogin } from '../../dev/seed/logins';
import { storeGrants } from '../../functions/src/staff/storeGrants';
import { START_TIME, createTestServer } from '../support/createTestServer';
import {
  createTarget,
  createTicketApplications,
  seedTicketService,
} from '../support/ticketService';

const REFUSAL = { code: 'permission-denied' };
const server = createTestServer();
const applications = createTicketApplications(server);
beforeAll(() => seedTicketService(server));
afterAll(() => server.stop());

/** Sends the request, marks its application as handed over, and sends the request again. */
async function replayAfterHandover(uid, contract, request) {
  const { application } = await server.call(uid, contract, request);
  await server.mergeDocument(`applications/${application.id}`, {
    operatorUid: null,
    handedOverAt: START_TIME,
  });
  return server.call(uid, contract, request);
}

describe('after handover', () => {
  test("the applicant's replayed submit returns the application", async () => {
    const { uid, request } = await server.createSubmitRequest({
      serviceId: 'mh-sample',
    });

    const { application } = await replayAfterHandover(
      uid,
      submitApplicationContract,
      request,
    );

    expect(application.handedOverAt).toBe(START_TIME);
  });

  test("the operator's replayed submit is refused", async () => {
    const { uid, request } = await server.createSubmitRequest({
      serviceId: 'mh-sample',
      isWalkIn: true,
    });

    await expect(
      replayAfterHandover(uid, submitApplicationContract, request),
    ).rejects.toMatchObject(REFUSAL);
  });

  test("the operator's replayed reply is refused", async () => {
    const request = {
      ...createTarget(await applications.createDecided('return')),
      comment: 'Checked',
    };

    await expect(
      replayAfterHandover('mh-operator', replyToQueryContract, request),
    ).rejects.toMatchObject(REFUSAL);
  });

  test("the operator's replayed withdrawal is refused", async () => {
    const request = createTarget(await applications.createSubmitted());

    await expect(
      replayAfterHandover('mh-operator', withdrawApplicationContract, request),
    ).rejects.toMatchObject(REFUSAL);
  });
});

test("a transferred official's replayed decision is refused", async () => {
  const { uid, name, email } = getLogin('mh-clerk');
  const request = {
    ...createTarget(await applications.createSubmitted()),
    action: 'approve',
  };
  await server.call(uid, decideApplicationContract, request);
  await storeGrants(server, { uid, name, tenantId: 'mh', contact: email }, [
    { role: 'clerk', departmentId: 'mh-revenue', officeId: 'mh-mulshi' },
  ]);

  await expect(
    server.call(uid, decideApplicationContract, request),
  ).rejects.toMatchObject(REFUSAL);
});
