import type { Service } from '@arzi/domain';
import { transferDefinition } from '@arzi/domain/src/studio';
import { useWorkspace } from '../../app/contexts';
import { getPublicUrl, listOwnDepartments } from '../../catalogue/departments';
import { Section } from '../../components/Page';
import {
  IconChoice,
  MultipleChoice,
  Select,
  listOptions,
  listRecordOptions,
} from '../../forms/choiceInputs';
import { LocalizedInput, NumberInput, TextInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { MODE_OPTIONS } from '../options';

const CATEGORY_OPTIONS = listOptions<Service['category']>({
  statutory: 'Statutory',
  regulatory: 'Regulatory',
  utility: 'Utility',
});

export function DetailsTab() {
  const workspace = useWorkspace();
  const { definition, content, draft } = useEditor();
  const service = definition.select('service');
  const isPublished = draft.base !== null;
  return (
    <>
      <Section
        title="About the service"
        description="Write in English here. Other languages are under Translations."
      >
        <LocalizedInput binding={service.select('name')} label="Name" />
        <LocalizedInput
          binding={service.select('description')}
          label="Description"
          hint="One or two sentences on who needs it and what for."
          isMultiline
        />
        <div className="columns">
          <Select
            binding={service.select('departmentId')}
            label="Department"
            options={listRecordOptions(listOwnDepartments(workspace))}
            disabled={isPublished}
            onChange={departmentId =>
              definition.update(current =>
                transferDefinition(current, {
                  tenantId: workspace.tenant.id,
                  departmentId,
                }),
              )
            }
          />
          <Select
            binding={service.select('category')}
            label="Category"
            options={CATEGORY_OPTIONS}
          />
        </div>
        <TextInput
          binding={service.select('slug')}
          label="Web address"
          hint={
            isPublished
              ? 'A published service keeps its department and its address.'
              : getPublicUrl(workspace, service.value)
          }
          disabled={isPublished}
        />
        <IconChoice binding={service.select('icon')} />
      </Section>
      <Section title="Applying">
        <MultipleChoice
          binding={service.select('modes')}
          label="Where people apply"
          options={MODE_OPTIONS}
        />
        <div className="columns">
          <NumberInput
            binding={content.select('fee')}
            label="Fee in rupees"
            hint="0 is free. Rules can add to it or waive it."
          />
          <NumberInput
            binding={content.select('slaDays')}
            label="Days to decide"
            hint="After this, an application is overdue."
          />
        </div>
      </Section>
    </>
  );
}
