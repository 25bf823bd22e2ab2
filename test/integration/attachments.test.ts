import {
  decideApplicationContract,
  recordHandoverContract,
} from '@arzi/domain';
import { createCallerContext } from '../../dev/commands/createCallerContext';
import { storeSampleFile } from '../../dev/seed/sampleProofs';
import { downloadFile } from '../../functions/src/files/downloadRoute';
import { createTestServer } from '../support/createTestServer';
import {
  APPLICANT_UID,
  createTarget,
  createTicketApplications,
  seedTicketService,
} from '../support/ticketService';

const server = createTestServer();
const applications = createTicketApplications(server);
beforeAll(() => seedTicketService(server));
afterAll(() => server.stop());

const download = async (uid, { id }) =>
  downloadFile(await createCallerContext(server, uid), id);
const applyOnline = (uid, proof) =>
  server.createApplication({ serviceId: 'mh-sample', uid, values: { proof } });

describe("a file on an official's form", () => {
  let siteReport;

  beforeAll(async () => {
    siteReport = await storeSampleFile(
      await createCallerContext(server, 'mh-clerk'),
    );
    await server.call('mh-clerk', decideApplicationContract, {
      ...createTarget(await applications.createSubmitted()),
      action: 'approve',
      formData: { siteReport },
    });
  });

  test.each(['mh-tehsildar', 'mh-admin'])('is downloaded by %s', async uid => {
    expect((await download(uid, siteReport)).manifest.id).toBe(siteReport.id);
  });

  test.each([APPLICANT_UID, 'mh-operator'])('is refused to %s', async uid => {
    await expect(download(uid, siteReport)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('cannot be attached by the applicant', async () => {
    await expect(applyOnline(APPLICANT_UID, siteReport)).rejects.toMatchObject({
      code: 'file-missing',
    });
  });
});

describe("a walk-in's annexure after handover", () => {
  let proof;

  beforeAll(async () => {
    const application = await applications.createDelivered();
    proof = application.data.proof;
    await server.call('mh-operator', recordHandoverContract, {
      applicationId: application.id,
      recipientName: 'Ramesh Jadhav',
    });
  });

  test('can be attached again by the walk-in', async () => {
    expect((await applyOnline(APPLICANT_UID, proof)).annexures).toEqual([
      proof,
    ]);
  });

  test("cannot be attached to the operator's own application", async () => {
    await expect(applyOnline('mh-operator', proof)).rejects.toMatchObject({
      code: 'file-missing',
    });
  });
});
