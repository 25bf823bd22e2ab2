import { getLogin } from '../../../dev/seed/logins';
import { APPLICANT_UID } from '../../support/ticketService';

/** Each role's account. The sample service belongs to mh-revenue, and its applications to mh-haveli. */
export const UID_BY_ROLE = {
  signedOut: null,
  applicant: APPLICANT_UID,
  stranger: 'citizen',
  revokedOfficial: 'revoked-official',
  official: 'mh-clerk',
  officeColleague: 'mh-talathi',
  otherOfficeOfficial: 'mulshi-clerk',
  otherDepartmentOfficial: 'health-clerk',
  otherTenantOfficial: 'tn-revenue-clerk',
  operator: 'mh-operator',
  otherOperator: 'second-operator',
  otherTenantOperator: 'tn-operator',
  admin: 'mh-admin',
  otherDepartmentAdmin: 'health-admin',
  designer: 'mh-designer',
  otherDepartmentDesigner: 'health-designer',
  tenantAdmin: 'mh-tenantAdmin',
  otherTenantAdmin: 'tn-tenantAdmin',
};

export const EVERYONE = Object.keys(UID_BY_ROLE);
export const SIGNED_IN = EVERYONE.filter(role => role !== 'signedOut');
export const APPLICANT_SIDE = ['applicant', 'operator'];
export const OPERATORS = ['operator', 'otherOperator', 'otherTenantOperator'];
export const INVOLVED_STAFF = ['official', 'officeColleague', 'admin'];

/** The accounts that the seed lacks, as `[uid, role, departmentId, officeId]`. */
const EXTRA_STAFF = [
  [UID_BY_ROLE.revokedOfficial, 'clerk', 'mh-revenue', 'mh-haveli'],
  [UID_BY_ROLE.otherOfficeOfficial, 'clerk', 'mh-revenue', 'mh-mulshi'],
  [UID_BY_ROLE.otherDepartmentOfficial, 'clerk', 'mh-health', 'mh-haveli'],
  [UID_BY_ROLE.otherTenantOfficial, 'clerk', 'tn-revenue', null],
  [UID_BY_ROLE.otherOperator, 'operator', null, 'mh-haveli'],
  [UID_BY_ROLE.otherDepartmentAdmin, 'admin', 'mh-health', null],
  [UID_BY_ROLE.otherDepartmentDesigner, 'designer', 'mh-health', null],
];

/** Creates each account that does not exist. The revoked official keeps the claims, and has no staff record. */
export async function createMissingAccounts(server) {
  const extraLogins = EXTRA_STAFF.map(
    ([uid, role, departmentId, officeId], index) => ({
      ...getLogin('citizen'),
      uid,
      email: `${uid}@example.test`,
      mobile: `+91${9100000000 + index}`,
      tenantId: departmentId === 'tn-revenue' ? 'tn' : 'mh',
      grants: [{ role, departmentId, officeId }],
    }),
  );
  const logins = [
    getLogin(UID_BY_ROLE.applicant),
    getLogin(UID_BY_ROLE.stranger),
    ...extraLogins,
  ];
  const { users } = await server.auth.getUsers(
    logins.map(({ uid }) => ({ uid })),
  );
  await Promise.all(
    logins
      .filter(login => !users.some(user => user.uid === login.uid))
      .map(login => server.createLogin(login)),
  );
  await server.firestore.doc(`staff/${UID_BY_ROLE.revokedOfficial}`).delete();
}
