import { randomUUID } from 'node:crypto';
import { decideApplicationContract, fileAppealContract } from '@arzi/domain';
import { getLogin } from '../../dev/seed/logins';
import { storeGrants } from '../../functions/src/staff/storeGrants';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

async function createRejection() {
  const { id } = await server.createApplication({
    serviceId: 'mh-domicile',
    until: 'decision',
  });
  return server.actOnApplication(id, {
    action: 'reject',
    comment: 'No proof of residence',
  });
}

async function fileAppeal(applicationId, idempotencyKey = randomUUID()) {
  return (
    await server.call('citizen', fileAppealContract, {
      idempotencyKey,
      applicationId,
      grounds: 'The proof was attached',
    })
  ).application;
}

test('an appeal goes to the appellate role', async () => {
  expect(await fileAppeal((await createRejection()).id)).toMatchObject({
    kind: 'appeal',
    assigneeRole: 'subDivisionalOfficer',
    number: expect.stringMatching(/^MH-APPEAL-2027-/),
  });
});

test('a rejection is appealed once', async () => {
  const { id } = await createRejection();
  await fileAppeal(id);

  await expect(fileAppeal(id)).rejects.toMatchObject({
    code: 'appeal-not-allowed',
  });
});

test('a replayed appeal returns the first one', async () => {
  const { id } = await createRejection();
  const appeal = await fileAppeal(id, 'same-request');

  expect((await fileAppeal(id, 'same-request')).id).toBe(appeal.id);
});

test.each([
  ['approve', 'in_process'],
  ['reject', 'rejected'],
])(
  'after the appellate role chooses %s, the application is %s',
  async (action, expectedStatus) => {
    const { id } = await createRejection();
    await server.actOnApplication((await fileAppeal(id)).id, {
      action,
      comment: 'Heard',
    });
    await server.runJobs();

    expect((await server.readDocument(`applications/${id}`)).status).toBe(
      expectedStatus,
    );
  },
);

test('the official who decided cannot hear the appeal, even with the appellate role', async () => {
  const appeal = await fileAppeal((await createRejection()).id);
  const { uid, name, email, grants } = getLogin('mh-tehsildar');
  await storeGrants(server, { uid, name, tenantId: 'mh', contact: email }, [
    ...grants,
    ...getLogin('mh-subDivisionalOfficer').grants,
  ]);
  const request = {
    idempotencyKey: randomUUID(),
    applicationId: appeal.id,
    expectedRevision: appeal.revision,
    action: 'approve',
  };

  await expect(
    server.call(uid, decideApplicationContract, request),
  ).rejects.toMatchObject({ code: 'conflict-of-interest' });
});

test('the daily task escalates an overdue application once', async () => {
  const { id } = await server.createApplication({
    serviceId: 'mh-income',
    until: 'scrutiny',
    at: '2026-12-01T05:00:00Z',
  });

  await server.runScheduledTasks('escalateOverdueTasks');
  await server.runScheduledTasks('escalateOverdueTasks');

  const escalations = await server.listDocuments({
    collection: `applications/${id}/actions`,
    filters: [['type', '==', 'escalate']],
  });
  expect(escalations).toMatchObject([{ actorRole: 'subDivisionalOfficer' }]);
});
