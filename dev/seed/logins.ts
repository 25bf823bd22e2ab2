import { SYSTEM_ROLES, type Grant, type Person } from '@arzi/domain';
import { SAMPLE_TENANTS, type SampleTenant } from './catalogue';

export const TEST_PASSWORD = 'arzi-test-password';

export interface Login extends Person {
  uid: string;
  email: string;
  mobile: string;
  tenantId: string;
  grants: Grant[];
}

const CITIZENS = [
  {
    uid: 'citizen',
    name: 'Asha Kulkarni',
    dob: '1988-03-14',
    gender: 'female',
  },
  { uid: 'citizen2', name: 'Ramesh Jadhav', dob: '1961-07-02', gender: 'male' },
] as const;

const GIVEN_NAMES = [
  'Meera',
  'Kavita',
  'Lata',
  'Nalini',
  'Revati',
  'Shalini',
  'Usha',
];
const FAMILY_NAMES = ['Deshmukh', 'Iyer', 'Naik', 'Pawar', 'Raman', 'Shaikh'];

/** Every grant that the tenant's sample services need, in each of their offices. */
function listOfficialGrants({ definitions }: SampleTenant): Grant[] {
  const grants = definitions.flatMap(({ service, content }) => {
    const serviceRoles = [
      content.escalation?.role,
      content.appeal?.role,
      content.output?.redeemRole,
    ];
    const positions = [
      ...content.steps.filter(step => step.actor !== 'citizen'),
      ...serviceRoles.flatMap(role =>
        role ? { role, departmentId: service.departmentId } : [],
      ),
    ];
    const officeIds = content.officeRouting
      ? Object.values(content.officeRouting.officeIdByValue)
      : [null];
    return positions.flatMap(({ role, departmentId }) =>
      officeIds.map(officeId => ({ role, departmentId, officeId })),
    );
  });
  return [
    ...new Map(grants.map(grant => [JSON.stringify(grant), grant])).values(),
  ];
}

/** One account for each role of the tenant. */
function listStaff(sample: SampleTenant) {
  const tenantId = sample.tenant.id;
  const grants: Grant[] = [
    ...listOfficialGrants(sample),
    ...sample.departments.flatMap(({ id }) =>
      [SYSTEM_ROLES.departmentAdmin, SYSTEM_ROLES.designer].map(role => ({
        role,
        departmentId: id,
        officeId: null,
      })),
    ),
    {
      role: SYSTEM_ROLES.operator,
      departmentId: null,
      officeId: sample.offices[0]?.id ?? null,
    },
    { role: SYSTEM_ROLES.tenantAdmin, departmentId: null, officeId: null },
  ];
  return [...new Set(grants.map(grant => grant.role))].map(role => ({
    uid: `${tenantId}-${role}`,
    tenantId,
    grants: grants.filter(grant => grant.role === role),
  }));
}

/** `citizen`, `citizen2`, then `<tenantId>-<role>`. Mobile numbers count up from 90000 00001. */
export const LOGINS: Login[] = [
  ...CITIZENS.map(citizen => ({ ...citizen, tenantId: 'mh', grants: [] })),
  ...SAMPLE_TENANTS.flatMap(listStaff).map((staff, index) => ({
    ...staff,
    name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    dob: '1980-01-15',
    gender: 'female' as const,
  })),
].map((login, index) => ({
  ...login,
  email: `${login.uid.toLowerCase()}@example.test`,
  mobile: `+91${9000000001 + index}`,
}));

export function getLogin(uid: string): Login {
  const login = LOGINS.find(candidate => candidate.uid === uid);
  if (login === undefined) {
    throw new Error(`uid ${uid} is not a test login`);
  }
  return login;
}
