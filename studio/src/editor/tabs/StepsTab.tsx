import type { WorkflowStep } from '@arzi/domain';
import { useWorkspace } from '../../app/contexts';
import { formatText } from '../../components/format';
import { Section } from '../../components/Page';
import {
  OptionalSetting,
  Select,
  listRecordOptions,
} from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { NumberInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { RoleSelect } from '../inputs/RoleSelect';
import { createItemId } from '../keys';
import {
  describeActor,
  getDefaultRole,
  listAnswerOptions,
  listFieldOptions,
} from '../options';
import { StepEditor } from '../steps/StepEditor';

const DEFAULT_APPEAL_DAYS = 30;

function OfficeSection() {
  const officeOptions = listRecordOptions(useWorkspace().offices);
  const { content } = useEditor();
  const { fields, officeRouting } = content.value;
  const field = fields.find(({ key }) => key === officeRouting?.fieldKey);
  return (
    <Section title="Offices">
      <OptionalSetting
        binding={content.select('officeRouting')}
        defaultValue={{ fieldKey: '', officeIdByValue: {} }}
        label="Send each application to a local office"
        hint="Otherwise it goes to officials whose role names no office."
      >
        {routing => (
          <>
            <Select
              binding={routing.select('fieldKey')}
              label="Field that decides the office"
              hint="A choice from a list, such as the taluka."
              options={listFieldOptions(fields, 'select')}
              onChange={fieldKey =>
                routing.setValue({ fieldKey, officeIdByValue: {} })
              }
            />
            {field &&
              listAnswerOptions(field).map(({ value, label }) => (
                <Select
                  key={value}
                  binding={routing.select('officeIdByValue').select(value)}
                  label={`Office for ${label}`}
                  options={officeOptions}
                  emptyLabel="Choose"
                />
              ))}
          </>
        )}
      </OptionalSetting>
    </Section>
  );
}

function DeadlineSection() {
  const role = getDefaultRole(useWorkspace().tenant);
  const { content } = useEditor();
  return (
    <Section title="Deadlines and appeals">
      <OptionalSetting
        binding={content.select('escalation')}
        defaultValue={{ role }}
        label="Escalate overdue applications"
        hint="A senior official can then act on them."
      >
        {escalation => (
          <RoleSelect binding={escalation.select('role')} label="Escalate to" />
        )}
      </OptionalSetting>
      <OptionalSetting
        binding={content.select('appeal')}
        defaultValue={{ role, slaDays: DEFAULT_APPEAL_DAYS }}
        label="Allow appeals"
        hint="Against a rejection or a missed deadline."
      >
        {appeal => (
          <div className="columns">
            <RoleSelect binding={appeal.select('role')} label="Appeals go to" />
            <NumberInput
              binding={appeal.select('slaDays')}
              label="Days to decide an appeal"
            />
          </div>
        )}
      </OptionalSetting>
    </Section>
  );
}

export function StepsTab() {
  const { tenant } = useWorkspace();
  const { definition, content } = useEditor();
  const steps = content.select('steps');

  function createStep(): WorkflowStep {
    return {
      id: createItemId('step'),
      order: steps.value.length + 1,
      actor: 'official',
      role: steps.value.at(-1)?.role ?? getDefaultRole(tenant),
      departmentId: definition.value.service.departmentId,
      formFields: [],
    };
  }

  return (
    <>
      <Section
        title="Steps"
        description="An application moves from top to bottom. To skip a step in some cases, add a route under Rules."
      >
        <ItemList
          binding={steps}
          noun="step"
          emptyText="With no steps, every application is approved at once, like a ticket."
          createItem={createStep}
          describeItem={step => ({
            title: formatText(step.name),
            summary: describeActor(step, tenant),
          })}
          onChange={items =>
            steps.update(() =>
              items.map((step, index) => ({ ...step, order: index + 1 })),
            )
          }
        >
          {step => <StepEditor step={step} />}
        </ItemList>
      </Section>
      <OfficeSection />
      <DeadlineSection />
    </>
  );
}
