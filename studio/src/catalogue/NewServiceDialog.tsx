import type { Service } from '@arzi/domain';
import {
  createStarterDefinition,
  transferDefinition,
} from '@arzi/domain/src/studio';
import { z } from 'zod';
import { useServices, useWorkspace } from '../app/contexts';
import { deriveSlug } from '../editor/keys';
import { RoleSelect } from '../editor/inputs/RoleSelect';
import { Select, listRecordOptions } from '../forms/choiceInputs';
import { FormDialog } from '../forms/FormDialog';
import { TextInput } from '../forms/textInputs';
import { listOwnDepartments } from './departments';
import { useDraftCreation } from './useDraftCreation';

const newServiceSchema = z
  .object({
    name: z.string().trim().min(1).max(120),
    departmentId: z.string().min(1),
    sourceId: z.string().optional(),
    role: z.string(),
  })
  .refine(({ sourceId, role }) => sourceId !== undefined || role !== '', {
    path: ['role'],
    message: 'Choose who approves or rejects.',
  });
type NewService = z.infer<typeof newServiceSchema>;

export function NewServiceDialog({
  services,
  onClose,
}: {
  services: Service[];
  onClose(): void;
}) {
  const { catalogue } = useServices();
  const workspace = useWorkspace();
  const createDraft = useDraftCreation();
  const departments = listOwnDepartments(workspace);
  const initialValue: NewService = {
    name: '',
    departmentId: departments.length > 1 ? '' : (departments[0]?.id ?? ''),
    role: '',
  };

  async function createService({
    name,
    departmentId,
    sourceId,
    role,
  }: NewService) {
    const owner = { tenantId: workspace.tenant.id, departmentId };
    const identity = {
      name: { en: name.trim() },
      slug: deriveSlug(
        name,
        services.map(service => service.slug),
        'service',
      ),
    };
    const source = services.find(({ id }) => id === sourceId);
    const definition = source
      ? transferDefinition(await catalogue.readCurrentDefinition(source), owner)
      : createStarterDefinition({ ...owner, ...identity }, role);
    await createDraft({
      ...definition,
      service: { ...definition.service, ...identity },
    });
  }

  return (
    <FormDialog
      title="New service"
      submitLabel="Create draft"
      initialValue={initialValue}
      schema={newServiceSchema}
      onSubmit={createService}
      onClose={onClose}
    >
      {form => (
        <>
          <TextInput
            binding={form.select('name')}
            label="Name"
            hint="In English, such as “Market stall permit”."
          />
          <Select
            binding={form.select('departmentId')}
            label="Department"
            options={listRecordOptions(departments)}
          />
          <Select
            binding={form.select('sourceId')}
            label="Start from"
            options={listRecordOptions(services)}
            emptyLabel="A blank service"
          />
          {form.value.sourceId === undefined && (
            <RoleSelect
              binding={form.select('role')}
              label="Decided by"
              hint="You can add more steps later."
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
