import type { OfficialAction, WorkflowStep } from '@arzi/domain';
import { omit } from 'es-toolkit';
import { useWorkspace } from '../../app/contexts';
import type { Binding } from '../../forms/binding';
import {
  MultipleChoice,
  OptionalSetting,
  Select,
  listOptions,
  listRecordOptions,
} from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput } from '../../forms/textInputs';
import { FieldList } from '../fields/FieldList';
import { ConditionInput } from '../inputs/ConditionInput';
import { RoleSelect } from '../inputs/RoleSelect';
import { ACTOR_LABELS } from '../options';
import { WebServiceSettings } from './WebServiceSettings';

type Decision = NonNullable<WorkflowStep['decisions']>[number];

const ACTION_LABELS: Record<OfficialAction, string> = {
  forward: 'Forward',
  sendBack: 'Send back a step',
  return: 'Return to applicant',
  approve: 'Approve',
  reject: 'Reject',
};
const DECISION_OPTIONS = listOptions({ approve: 'Approve', reject: 'Reject' });
const ACTOR_SPECIFIC_PROPERTIES = [
  'actions',
  'instructions',
  'decisions',
  'webService',
] as const;

function DecisionList({ decisions }: { decisions: Binding<Decision[]> }) {
  return (
    <ItemList
      binding={decisions}
      noun="decision"
      emptyText="The first decision whose condition holds applies. With none, the application moves on."
      createItem={(): Decision => ({ when: 'true', action: 'approve' })}
      describeItem={({ action, when }) => ({
        title: ACTION_LABELS[action],
        summary: `when ${when}`,
      })}
    >
      {decision => (
        <>
          <Select
            binding={decision.select('action')}
            label="Outcome"
            options={DECISION_OPTIONS}
          />
          <ConditionInput binding={decision.select('when')} label="Condition" />
          <LocalizedInput
            binding={decision.select('reason')}
            label="Reason"
            hint="A rejection needs one. The applicant sees it."
          />
        </>
      )}
    </ItemList>
  );
}

export function StepEditor({ step }: { step: Binding<WorkflowStep> }) {
  const { departments } = useWorkspace();
  const { actor, formFields } = step.value;
  return (
    <>
      <div className="columns">
        <LocalizedInput binding={step.select('name')} label="Step name" />
        <Select
          binding={step.select('actor')}
          label="Done by"
          options={listOptions(ACTOR_LABELS)}
          onChange={newActor =>
            step.update(current => ({
              ...omit(current, ACTOR_SPECIFIC_PROPERTIES),
              actor: newActor,
            }))
          }
        />
      </div>
      {actor === 'citizen' ? (
        <LocalizedInput
          binding={step.select('instructions')}
          label="What the applicant must do"
          isMultiline
        />
      ) : (
        <div className="columns">
          <RoleSelect
            binding={step.select('role')}
            label="Role"
            hint={actor !== 'official' && 'Takes over when a person is needed.'}
          />
          <Select
            binding={step.select('departmentId')}
            label="Department"
            options={listRecordOptions(departments)}
          />
        </div>
      )}
      {actor === 'official' && (
        <OptionalSetting
          binding={step.select('actions')}
          defaultValue={['forward', 'return']}
          label="Choose what the official may do"
          hint="By default only the last official approves or rejects."
        >
          {actions => (
            <MultipleChoice
              binding={actions}
              label="Actions"
              options={listOptions(ACTION_LABELS)}
            />
          )}
        </OptionalSetting>
      )}
      {actor === 'automatic' && (
        <DecisionList decisions={step.select('decisions').withDefault([])} />
      )}
      {actor === 'webService' && <WebServiceSettings step={step} />}
      {(actor !== 'automatic' || formFields.length > 0) && (
        <>
          <h3>Filled in at this step</h3>
          <FieldList fields={step.select('formFields')} owner="step" />
        </>
      )}
    </>
  );
}
