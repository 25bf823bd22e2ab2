import {
  ArziError,
  MAX_GRANT_COUNT,
  grantSchema,
  parseMobileNumber,
  setStaffRolesContract,
  type Grant,
  type Staff,
} from '@arzi/domain';
import useSWR from 'swr';
import { z } from 'zod';
import { useServices, useWorkspace } from '../app/contexts';
import { formatText } from '../components/format';
import { Page } from '../components/Page';
import { Resource } from '../components/states';
import { TextInput } from '../forms/textInputs';
import { GrantList, listGrantableRoles, needsDepartment } from './GrantList';
import { RecordsPage } from './RecordsPage';

type Member = Pick<Staff, 'name' | 'contact' | 'grants'>;

const memberSchema = z.object({
  contact: z.string().trim().min(1),
  grants: z
    .array(
      grantSchema.refine(
        ({ role, departmentId }) =>
          departmentId !== null || !needsDepartment(role),
        {
          path: ['departmentId'],
          message: 'Choose a department.',
        },
      ),
    )
    .min(1)
    .max(MAX_GRANT_COUNT),
});
const STAFF_ERRORS = {
  'not-found':
    'No account has this e-mail address or mobile number. Ask the person to sign in to Arzi Desk once.',
  'contact-unverified':
    'This person has not verified their e-mail address yet.',
  'invalid-request': 'Enter an e-mail address or a 10-digit mobile number.',
  'permission-denied':
    'This account works for another government, or you are no longer an administrator.',
  'action-not-allowed':
    'You cannot remove your own administrator role. Ask another administrator.',
  'already-exists':
    'This person is already on the staff. Edit their row instead.',
};

function GrantSummary({ grants }: { grants: Grant[] }) {
  const { tenant, departments, offices } = useWorkspace();
  const findName = (id: string | null) =>
    formatText(
      [...departments, ...offices].find(record => record.id === id)?.name,
    );
  return listGrantableRoles(tenant).map(({ value, label }) => {
    const scopes = grants
      .filter(({ role }) => role === value)
      .map(({ departmentId, officeId }) =>
        [findName(departmentId), findName(officeId)].filter(Boolean).join(', '),
      );
    return (
      scopes.length > 0 && (
        <div key={value}>
          {label} <small>{scopes.join(' · ')}</small>
        </div>
      )
    );
  });
}

export function StaffPage() {
  const { call, catalogue } = useServices();
  const { tenant, reloadWorkspace } = useWorkspace();
  const staff = useSWR('staff', () => catalogue.listStaff(tenant.id));
  const members = staff.data;
  if (members === undefined) {
    return (
      <Page title="Staff">
        <Resource resource={staff}>{() => null}</Resource>
      </Page>
    );
  }

  async function saveMember({ contact, grants }: Member, isNew: boolean) {
    const normalizedContact =
      parseMobileNumber(contact) ?? contact.trim().toLowerCase();
    if (
      isNew &&
      members?.some(member => member.contact === normalizedContact)
    ) {
      throw new ArziError('already-exists', 'contact is already on the staff');
    }
    await call(setStaffRolesContract, { contact, grants });
    await Promise.all([staff.mutate(), reloadWorkspace()]);
  }

  return (
    <RecordsPage<Member>
      title="Staff"
      description="Who may do what. A role that you take away stops working at once."
      noun="person"
      icon="people-outline"
      items={members.toSorted((first, second) =>
        first.name.localeCompare(second.name),
      )}
      newItem={{
        name: '',
        contact: '',
        grants: [{ role: '', departmentId: null, officeId: null }],
      }}
      schema={memberSchema}
      errorMessages={STAFF_ERRORS}
      getKey={({ contact }) => contact}
      getName={({ name, contact }) => name || contact}
      columns={{
        Person: ({ name, contact }) => (
          <>
            <strong>{name}</strong> <small>{contact}</small>
          </>
        ),
        Roles: ({ grants }) => <GrantSummary grants={grants} />,
      }}
      onSave={saveMember}
      removal={{
        consequence:
          'They lose every role at once. Their account and their past decisions stay.',
        onRemove: member => saveMember({ ...member, grants: [] }, false),
      }}
    >
      {(member, isNew) => (
        <>
          <TextInput
            binding={member.select('contact')}
            label="E-mail address or mobile number"
            hint="The one that they sign in with."
            disabled={!isNew}
          />
          <GrantList grants={member.select('grants')} />
        </>
      )}
    </RecordsPage>
  );
}
