import {
  claimApplicationContract,
  getCollectionCodeContract,
  recordHandoverContract,
  startCollectionContract,
  submitApplicationContract,
} from '@arzi/domain';
import { createCallerContext } from '../../dev/commands/createCallerContext';
import { downloadFile } from '../../functions/src/files/downloadRoute';
import { CLAIM_ATTEMPTS_PER_HOUR } from '../../functions/src/operators/claimApplication';
import { createTestServer } from '../support/createTestServer';

const HOUR_MS = 60 * 60_000;
const OPERATOR_UID = 'mh-operator';
/** The account whose mobile number the sample walk-in gives. */
const WALK_IN_UID = 'citizen2';
const server = createTestServer();

beforeAll(() => server.seedCatalogue());
beforeEach(() => server.advanceTime(HOUR_MS));
afterAll(() => server.stop());

const readApplication = ({ id }) => server.readDocument(`applications/${id}`);
const claim = (uid, claimCode) =>
  server.call(uid, claimApplicationContract, { claimCode });
const recordHandover = (uid, { id }) =>
  server.call(uid, recordHandoverContract, {
    applicationId: id,
    recipientName: 'Ramesh Jadhav',
  });
const download = async (uid, fileId) =>
  downloadFile(await createCallerContext(server, uid), fileId);

async function submit(options, changes = {}) {
  const { uid, request } = await server.createSubmitRequest({
    serviceId: 'mh-birth',
    ...options,
  });
  return server.call(uid, submitApplicationContract, {
    ...request,
    ...changes,
  });
}

async function submitAndIssue(options, changes) {
  const { application } = await submit(options, changes);
  await server.actOnApplication(application.id);
  await server.runJobs();
  return readApplication(application);
}

describe('claiming', () => {
  test('gives the walk-in their application and its files', async () => {
    const { application, claimCode } = await submit({ isWalkIn: true });
    await claim(WALK_IN_UID, claimCode);
    expect((await readApplication(application)).applicantUid).toBe(WALK_IN_UID);
    const fileId = application.annexures[0].id;
    expect((await download(WALK_IN_UID, fileId)).manifest.id).toBe(fileId);
  });

  test('is refused to the holder of a mistyped number, who has no slip', async () => {
    await submit({ isWalkIn: true });
    await expect(claim(WALK_IN_UID, '00000000')).rejects.toMatchObject({
      code: 'claim-refused',
    });
  });

  test('is refused to another mobile number, even with the code', async () => {
    const { claimCode } = await submit({ isWalkIn: true });
    await expect(claim('citizen', claimCode)).rejects.toMatchObject({
      code: 'claim-refused',
    });
  });

  test('is refused to an account without a verified mobile number', async () => {
    const { uid } = await server.auth.createUser({});
    await expect(claim(uid, '00000000')).rejects.toMatchObject({
      code: 'contact-unverified',
    });
  });

  test('is refused past the hourly limit, even with the right code', async () => {
    const { claimCode } = await submit({ isWalkIn: true });
    await Promise.allSettled(
      Array.from({ length: CLAIM_ATTEMPTS_PER_HOUR }, () =>
        claim(WALK_IN_UID, '00000000'),
      ),
    );
    await expect(claim(WALK_IN_UID, claimCode)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test('needs a code that no message contains', async () => {
    const { claimCode } = await submit({ isWalkIn: true });
    await server.runJobs();
    expect(JSON.stringify(await server.listMessages())).not.toContain(
      claimCode,
    );
  });
});

describe('a handover', () => {
  test("ends the operator's access to the files", async () => {
    const application = await submitAndIssue({ isWalkIn: true });
    await recordHandover(OPERATOR_UID, application);
    await expect(
      download(OPERATOR_UID, application.documentIds.output),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('is recorded once when it is sent twice', async () => {
    const application = await submitAndIssue({ isWalkIn: true });
    await recordHandover(OPERATOR_UID, application);
    await recordHandover(OPERATOR_UID, application);
    expect((await readApplication(application)).actionCount).toBe(
      application.actionCount + 1,
    );
  });

  test('is refused before there is an output', async () => {
    const { application } = await submit({ isWalkIn: true });
    await expect(
      recordHandover(OPERATOR_UID, application),
    ).rejects.toMatchObject({ code: 'action-not-allowed' });
  });

  test("at the office is recorded by the office's staff", async () => {
    const application = await submitAndIssue({}, { deliveryMode: 'office' });
    await recordHandover('mh-registrar', application);
    expect(
      await server.readDocument(`handovers/${application.documentIds.output}`),
    ).toMatchObject({
      staffUid: 'mh-registrar',
      recipientName: 'Ramesh Jadhav',
    });
  });

  test.each(['mh-engineer', OPERATOR_UID])(
    'is refused to %s, who has no part in the application',
    async uid => {
      const application = await submitAndIssue({}, { deliveryMode: 'office' });
      await expect(recordHandover(uid, application)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );
});

describe('collecting an online application at a kiosk', () => {
  let application;

  beforeEach(async () => {
    application = await submitAndIssue({}, { deliveryMode: 'kiosk' });
  });

  const getCode = uid =>
    server.call(uid, getCollectionCodeContract, {
      applicationId: application.id,
    });
  const startCollection = ({ collectionCode }) =>
    server.call(OPERATOR_UID, startCollectionContract, {
      applicationNumber: ` ${application.number.toLowerCase()}`,
      collectionCode,
    });

  test("lets the operator print the output, given the applicant's code", async () => {
    await startCollection(await getCode('citizen'));
    const { output } = application.documentIds;
    expect((await download(OPERATOR_UID, output)).manifest.id).toBe(output);
  });

  test('is refused with a wrong code', async () => {
    await expect(
      startCollection({ collectionCode: '00000000' }),
    ).rejects.toMatchObject({ code: 'claim-refused' });
  });

  test('is refused after the handover', async () => {
    const code = await getCode('citizen');
    await startCollection(code);
    await recordHandover(OPERATOR_UID, application);
    await expect(startCollection(code)).rejects.toMatchObject({
      code: 'action-not-allowed',
    });
  });

  test('has a code that only the applicant can read', async () => {
    await expect(getCode(OPERATOR_UID)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
