import { randomUUID } from 'node:crypto';
import { deriveStaffAccess } from '@arzi/domain';
import {
  countAffectedDraftsContract,
  publishServiceVersionContract,
  setServiceActiveContract,
} from '@arzi/domain/src/authoring';
import { createTestServer } from '../support/createTestServer';
import { createDefinition, createRule } from '../support/definitionBuilders';

const serviceId = 'mh-sample';
let server;

async function createStaff(uid, tenantId, role, departmentId) {
  const access = deriveStaffAccess(tenantId, [
    { role, departmentId, officeId: null },
  ]);
  await server.auth.createUser({ uid });
  await server.auth.setCustomUserClaims(uid, {
    tenantId,
    roles: access.roles,
    departmentIds: access.departmentIds,
  });
  await server.firestore.doc(`staff/${uid}`).set({
    formatVersion: 1,
    uid,
    tenantId,
    name: uid,
    contact: `${uid}@example.test`,
    ...access,
  });
}

function publishAs(
  uid,
  definition = createDefinition(),
  idempotencyKey = randomUUID(),
) {
  return server.call(uid, publishServiceVersionContract, {
    idempotencyKey,
    definitionJson: JSON.stringify(definition),
  });
}

function setActiveAs(uid, active) {
  return server.call(uid, setServiceActiveContract, { serviceId, active });
}

beforeEach(async () => {
  server = createTestServer();
  await Promise.all([
    server.firestore.doc('tenants/mh').set({ activeServiceCount: 0 }),
    ...['mh-revenue', 'mh-health'].map(id =>
      server.firestore.doc(`departments/${id}`).set({ id, tenantId: 'mh' }),
    ),
    createStaff('designer', 'mh', 'designer', 'mh-revenue'),
    createStaff('healthDesigner', 'mh', 'designer', 'mh-health'),
    createStaff('otherTenantDesigner', 'tn', 'designer', 'tn-revenue'),
    createStaff('clerk', 'mh', 'clerk', 'mh-revenue'),
  ]);
});

afterEach(() => server.stop());

describe('publishServiceVersion', () => {
  it('summarises the version on the service', async () => {
    await publishAs('designer', createDefinition({ fee: 5.1 }));
    expect(await server.readDocument(`services/${serviceId}`)).toMatchObject({
      currentVersion: 1,
      active: true,
      feePaise: 510,
      hasVariableFee: false,
      slaDays: 7,
    });
  });

  it('leaves the earlier version unchanged', async () => {
    await publishAs('designer', createDefinition({ fee: 10 }));
    await publishAs('designer', createDefinition({ fee: 20 }));
    expect(
      await server.readDocument(`services/${serviceId}/versions/1`),
    ).toMatchObject({ fee: 10 });
  });

  it('returns the first result for a replay', async () => {
    const publication = await publishAs(
      'designer',
      createDefinition(),
      'same-key',
    );
    expect(await publishAs('designer', createDefinition(), 'same-key')).toEqual(
      publication,
    );
  });

  it('gives concurrent publications distinct versions', async () => {
    const publications = await Promise.all([
      publishAs('designer'),
      publishAs('designer'),
      publishAs('designer'),
    ]);
    expect(publications.map(({ version }) => version).sort()).toEqual([
      1, 2, 3,
    ]);
  });

  it('counts a service once, however many versions it has', async () => {
    await publishAs('designer');
    await publishAs('designer');
    expect(await server.readDocument('tenants/mh')).toEqual({
      activeServiceCount: 1,
    });
  });

  it('refuses an invalid definition with its problems', async () => {
    const definition = createDefinition({
      rules: [createRule('fee', '5', 'age > 1')],
    });
    await expect(publishAs('designer', definition)).rejects.toMatchObject({
      code: 'definition-invalid',
      details: { problems: [{ code: 'unknown-field' }] },
    });
  });

  it("refuses another department's slug", async () => {
    await publishAs('designer');
    const definition = createDefinition({}, { departmentId: 'mh-health' });
    await expect(publishAs('healthDesigner', definition)).rejects.toMatchObject(
      { code: 'already-exists' },
    );
  });
});

describe('setServiceActive', () => {
  beforeEach(() => publishAs('designer'));

  it('lowers the active count once when repeated', async () => {
    await setActiveAs('designer', false);
    await setActiveAs('designer', false);
    expect(await server.readDocument('tenants/mh')).toEqual({
      activeServiceCount: 0,
    });
  });

  it('is not undone by a new version', async () => {
    await setActiveAs('designer', false);
    await publishAs('designer');
    expect(await server.readDocument(`services/${serviceId}`)).toMatchObject({
      active: false,
      currentVersion: 2,
    });
  });
});

it('counts only the drafts on the current version', async () => {
  await publishAs('designer');
  await publishAs('designer');
  await Promise.all(
    [1, 2, 2].map((version, index) =>
      server.firestore
        .doc(`users/user${index}/drafts/draft`)
        .set({ serviceId, version }),
    ),
  );
  expect(
    await server.call('designer', countAffectedDraftsContract, { serviceId }),
  ).toEqual({ draftCount: 2 });
});

describe.each(['healthDesigner', 'otherTenantDesigner', 'clerk'])('%s', uid => {
  beforeEach(() => publishAs('designer'));

  it.each([
    ['publish', () => publishAs(uid)],
    ['deactivate', () => setActiveAs(uid, false)],
    [
      'count the drafts of',
      () => server.call(uid, countAffectedDraftsContract, { serviceId }),
    ],
  ])('cannot %s the service', async (_, call) => {
    await expect(call()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
