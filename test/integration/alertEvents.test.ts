import { randomUUID } from 'node:crypto';
import {
  decideInBulkContract,
  fileAppealContract,
  submitApplicationContract,
} from '@arzi/domain';
import { setServiceActiveContract } from '@arzi/domain/src/authoring';
import { SUBSCRIBERS_PER_JOB } from '../../functions/src/alerts/alertSubscribers';
import { listNotifications, storeSubscription } from '../support/alerts';
import { createCitizen } from '../support/createCitizen';
import { createTestServer } from '../support/createTestServer';

const HOUR_MS = 60 * 60_000;

let server;
beforeEach(async () => {
  server = createTestServer();
  await server.seedCatalogue();
});
afterEach(() => server.stop());

async function listKinds(uid, audience = 'citizen') {
  await server.runJobs();
  return (await listNotifications(server, uid, audience))
    .map(({ kind }) => kind)
    .sort();
}

const submitBirth = (options = {}) =>
  server.createApplication({ serviceId: 'mh-birth', ...options });
const setBirthActive = active =>
  server.call('mh-designer', setServiceActiveContract, {
    serviceId: 'mh-birth',
    active,
  });

describe('an applicant', () => {
  test('hears of each status from the fee to the document', async () => {
    await server.createApplication({
      serviceId: 'mh-income',
      until: 'decided',
    });

    expect(await listKinds('citizen')).toEqual([
      'approved',
      'delivered',
      'paid',
      'paymentDue',
    ]);
  });

  test('with two children gets messages that name each child', async () => {
    const { mobile, uid } = await createCitizen(server);
    await submitBirth({ uid, values: { childName: 'Aarav Kulkarni' } });
    await submitBirth({ uid, values: { childName: 'Ira Kulkarni' } });
    await server.runJobs();

    const messages = await server.listMessages({ recipient: mobile });
    expect(messages.map(({ text }) => text).sort()).toEqual([
      expect.stringContaining('Birth certificate for Aarav Kulkarni'),
      expect.stringContaining('Birth certificate for Ira Kulkarni'),
    ]);
  });

  test("is told in the profile's language", async () => {
    const { uid } = await createCitizen(server, { language: 'mr' });
    await submitBirth({ uid, language: 'en' });
    await server.runJobs();

    expect(await listNotifications(server, uid)).toMatchObject([
      { title: 'अर्ज मिळाला', body: expect.stringContaining('जन्म') },
    ]);
  });

  test('hears of an appeal, its outcome and the reopening', async () => {
    const { id } = await server.createApplication({
      serviceId: 'mh-domicile',
      until: 'decision',
    });
    await server.actOnApplication(id, {
      action: 'reject',
      comment: 'No proof',
    });
    const { application: appeal } = await server.call(
      'citizen',
      fileAppealContract,
      {
        idempotencyKey: randomUUID(),
        applicationId: id,
        grounds: 'The proof was attached',
      },
    );
    await server.actOnApplication(appeal.id, { action: 'approve' });

    expect(await listKinds('citizen')).toEqual(
      expect.arrayContaining([
        'rejected',
        'appealFiled',
        'appealAllowed',
        'reopened',
      ]),
    );
  });
});

test('a walk-in gets an SMS with no name, service or claim code', async () => {
  const { uid, request } = await server.createSubmitRequest({
    serviceId: 'mh-birth',
    isWalkIn: true,
  });
  await server.call(uid, submitApplicationContract, request);
  await server.runJobs();

  expect(
    await server.listMessages({ recipient: request.walkIn.mobile }),
  ).toMatchObject([
    {
      text: 'Arzi: Application received. This is about the application whose number ends in 0001. For details, take your slip to the centre where you applied.',
    },
  ]);
});

test('an escalation reaches the applicant and the senior official', async () => {
  await server.createApplication({
    serviceId: 'mh-domicile',
    until: 'decision',
  });
  server.advanceTime(60 * 24 * HOUR_MS);
  await server.runScheduledTasks('escalateOverdueTasks');

  expect(await listKinds('citizen')).toContain('escalated');
  expect(await listKinds('mh-subDivisionalOfficer', 'workflow')).toEqual([
    'escalatedTask',
  ]);
});

describe('an official', () => {
  test('gets one message for the tasks of one hour', async () => {
    await submitBirth({ index: 0 });
    await submitBirth({ index: 1 });

    expect(await listKinds('mh-registrar', 'workflow')).toEqual(['newTask']);
  });

  test('gets another message in the next hour', async () => {
    await submitBirth();
    server.advanceTime(HOUR_MS);
    await submitBirth();

    expect(await listKinds('mh-registrar', 'workflow')).toEqual([
      'newTask',
      'newTask',
    ]);
  });

  test('gets one message for a bulk action', async () => {
    const applications = [];
    for (let index = 0; index < 5; index += 1) {
      applications.push(
        await server.createApplication({
          serviceId: 'mh-domicile',
          index,
          until: 'scrutiny',
        }),
      );
    }
    await server.call('mh-clerk', decideInBulkContract, {
      idempotencyKey: randomUUID(),
      action: 'forward',
      formData: { documentsChecked: true },
      serviceId: 'mh-domicile',
      version: applications[0].version,
      stepId: 'scrutiny',
      items: applications.map(({ id, revision }) => ({
        applicationId: id,
        expectedRevision: revision,
      })),
    });

    expect(await listKinds('mh-tehsildar', 'workflow')).toEqual(['bulkTasks']);
    expect(
      await server.listMessages({ recipient: 'mh-tehsildar@example.test' }),
    ).toHaveLength(1);
  });

  test('is reminded once a day of the tasks that are due soon', async () => {
    const { dueDate } = await submitBirth();
    await submitBirth();
    await server.runJobs();
    server.setTime(`${dueDate}T03:30:00Z`);
    await server.runScheduledTasks('remindOfficials');
    await server.runScheduledTasks('remindOfficials');
    await server.runJobs();

    expect(
      await listNotifications(server, 'mh-registrar', 'workflow'),
    ).toMatchObject([
      { kind: 'tasksDue', body: expect.stringMatching(/: 2\.$/) },
      { kind: 'newTask' },
    ]);
  });

  test('gets no reminder while nothing is due soon', async () => {
    await submitBirth();
    await server.runScheduledTasks('remindOfficials');

    expect(await listKinds('mh-registrar', 'workflow')).toEqual(['newTask']);
  });
});

describe("a service's subscribers", () => {
  test('hear when it closes and reopens, and nobody else does', async () => {
    await storeSubscription(server, 'citizen', 'service', 'mh-birth', [
      'email',
    ]);
    await storeSubscription(server, 'citizen2', 'service', 'mh-death', [
      'email',
    ]);
    await setBirthActive(false);
    await setBirthActive(true);

    expect(await listKinds('citizen')).toEqual([
      'serviceClosed',
      'serviceReopened',
    ]);
    expect(await listKinds('citizen2')).toEqual([]);
  });

  test('are not held up by a malformed subscription', async () => {
    await storeSubscription(server, 'citizen', 'service', 'mh-birth', 'sms');
    await storeSubscription(server, 'citizen2', 'service', 'mh-birth', ['sms']);
    await setBirthActive(false);

    expect(await listKinds('citizen2')).toEqual(['serviceClosed']);
  });

  test('are reached past the first page', async () => {
    await Promise.all(
      Array.from({ length: SUBSCRIBERS_PER_JOB }, (_, index) =>
        storeSubscription(server, `account${index}`, 'service', 'mh-birth', [
          'sms',
        ]),
      ),
    );
    await storeSubscription(server, 'citizen', 'service', 'mh-birth', ['sms']);
    await setBirthActive(false);

    expect(await listKinds('citizen')).toEqual(['serviceClosed']);
  });
});
