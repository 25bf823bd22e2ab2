import {
  SYSTEM_ROLES,
  isOfficialRole,
  type Grant,
  type Tenant,
} from '@arzi/domain';
import { useWorkspace } from '../app/contexts';
import { listRoleOptions } from '../editor/options';
import type { Binding } from '../forms/binding';
import { Select, listRecordOptions, type Option } from '../forms/choiceInputs';
import { ItemList } from '../forms/ItemList';

export function listGrantableRoles(tenant: Tenant): Option[] {
  return [
    ...listRoleOptions(tenant),
    { value: SYSTEM_ROLES.operator, label: 'Service-centre operator' },
    { value: SYSTEM_ROLES.designer, label: 'Service designer' },
    { value: SYSTEM_ROLES.departmentAdmin, label: 'Department administrator' },
    { value: SYSTEM_ROLES.tenantAdmin, label: 'Government administrator' },
  ];
}

export function needsDepartment(role: string): boolean {
  return role !== SYSTEM_ROLES.operator && role !== SYSTEM_ROLES.tenantAdmin;
}

function allowsOffice(role: string): boolean {
  return isOfficialRole(role) || role === SYSTEM_ROLES.operator;
}

/** A select removes an empty choice, while a grant stores it as null. */
function bindNullable(binding: Binding<string | null>) {
  return {
    ...binding.withDefault(''),
    value: binding.value ?? undefined,
    setValue: (id?: string) => binding.setValue(id ?? null),
  };
}

export function GrantList({ grants }: { grants: Binding<Grant[]> }) {
  const { tenant, departments, offices } = useWorkspace();
  return (
    <ItemList
      binding={grants}
      noun="role"
      createItem={(): Grant => ({
        role: '',
        departmentId: null,
        officeId: null,
      })}
    >
      {(grant, index) => (
        <>
          <Select
            binding={grant.select('role')}
            label={`Role ${index + 1}`}
            options={listGrantableRoles(tenant)}
            onChange={role =>
              grant.update(({ departmentId, officeId }) => ({
                role,
                departmentId: needsDepartment(role) ? departmentId : null,
                officeId: allowsOffice(role) ? officeId : null,
              }))
            }
          />
          {needsDepartment(grant.value.role) && (
            <Select
              binding={bindNullable(grant.select('departmentId'))}
              label="Department"
              options={listRecordOptions(departments)}
              emptyLabel="Choose"
            />
          )}
          {allowsOffice(grant.value.role) && (
            <Select
              binding={bindNullable(grant.select('officeId'))}
              label="Office"
              options={listRecordOptions(offices)}
              emptyLabel="No office"
            />
          )}
        </>
      )}
    </ItemList>
  );
}
