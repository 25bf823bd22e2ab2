import { setStaffRolesContract } from '@arzi/domain';
import { createCallerContext } from '../../dev/commands/createCallerContext';
import { readStaff } from '../../functions/src/core/staff';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

const clerkGrant = {
  role: 'clerk',
  departmentId: 'mh-revenue',
  officeId: 'mh-haveli',
};
const setRoles = (contact, grants, uid = 'mh-tenantAdmin') =>
  server.call(uid, setStaffRolesContract, { contact, grants });

test.each(['Citizen2@example.test ', '90000 00002'])(
  'sets custom claims on the account of %s',
  async contact => {
    await setRoles(contact, [clerkGrant]);

    expect((await server.auth.getUser('citizen2')).customClaims).toEqual({
      tenantId: 'mh',
      roles: ['clerk'],
      departmentIds: ['mh-revenue'],
    });
  },
);

test('a revoked role stops working before the ID token expires', async () => {
  const contextWithOldToken = await createCallerContext(server, 'mh-talathi');

  await setRoles('mh-talathi@example.test', []);

  expect(await readStaff(contextWithOldToken)).toBeNull();
});

test.each(['citizen', 'mh-admin', 'mh-designer', 'mh-tehsildar'])(
  '%s cannot grant a role',
  async uid => {
    await expect(
      setRoles('citizen@example.test', [clerkGrant], uid),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  },
);

test("refuses another tenant's department", async () => {
  await expect(
    setRoles('citizen@example.test', [clerkGrant], 'tn-tenantAdmin'),
  ).rejects.toMatchObject({ code: 'invalid-request' });
});

test("refuses to change another tenant's staff", async () => {
  await expect(setRoles('tn-tahsildar@example.test', [])).rejects.toMatchObject(
    { code: 'permission-denied' },
  );
});

test('refuses an unverified e-mail address', async () => {
  await server.auth.createUser({ email: 'unverified@example.test' });

  await expect(
    setRoles('unverified@example.test', [clerkGrant]),
  ).rejects.toMatchObject({ code: 'contact-unverified' });
});

test('an administrator cannot remove their own role', async () => {
  await expect(
    setRoles('mh-tenantadmin@example.test', []),
  ).rejects.toMatchObject({ code: 'action-not-allowed' });
});

test('revokes an official who has since changed their e-mail address', async () => {
  await server.auth.updateUser('mh-engineer', { email: 'moved@example.test' });

  await setRoles('mh-engineer@example.test', []);

  expect(await server.readDocument('staff/mh-engineer')).toBeNull();
});
