import { listAllFields, type Rule, type VersionContent } from '@arzi/domain';
import { formatText } from '../../components/format';
import { Section } from '../../components/Page';
import type { Binding } from '../../forms/binding';
import { Select, listOptions, type Option } from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { ConditionInput } from '../inputs/ConditionInput';
import { ExpressionInput } from '../inputs/ExpressionInput';
import { createItemId } from '../keys';
import { getStepName, listFieldOptions } from '../options';

const EFFECT_LABELS: Record<Rule['effect'], string> = {
  hide: 'Hide a field',
  require: 'Require a field',
  invalid: 'Refuse an answer',
  fee: 'Change the fee',
  route: 'Route to a step',
};
const EFFECT_VERBS: Record<Rule['effect'], string> = {
  hide: 'Hide',
  require: 'Require',
  invalid: 'Refuse',
  fee: 'Fee:',
  route: 'Route to',
};

function listTargetOptions(
  content: VersionContent,
  { effect }: Rule,
): Option[] {
  return effect === 'route'
    ? content.steps.map((step, index) => ({
        value: step.id,
        label: getStepName(step, index),
      }))
    : listFieldOptions(listAllFields(content));
}

function describeRule(content: VersionContent, rule: Rule) {
  const targetName =
    rule.effect === 'fee'
      ? formatText(rule.label)
      : listTargetOptions(content, rule).find(
          ({ value }) => value === rule.target,
        )?.label;
  return {
    title:
      rule.target &&
      `${EFFECT_VERBS[rule.effect]} ${targetName || rule.target}`,
    summary: rule.when === 'true' ? 'always' : `when ${rule.when}`,
  };
}

function RuleEditor({ rule }: { rule: Binding<Rule> }) {
  const { effect } = rule.value;
  const target = rule.select('target');
  const targetOptions = listTargetOptions(
    useEditor().content.value,
    rule.value,
  );
  return (
    <>
      <div className="columns">
        <Select
          binding={rule.select('effect')}
          label="Effect"
          options={listOptions(EFFECT_LABELS)}
          onChange={newEffect =>
            rule.update(({ id, when }) => ({
              id,
              when,
              effect: newEffect,
              target: '',
            }))
          }
        />
        {effect === 'fee' ? (
          <LocalizedInput
            binding={rule.select('label')}
            label="Name on the receipt"
          />
        ) : (
          <Select
            binding={target}
            label={effect === 'route' ? 'Next step' : 'Field'}
            options={targetOptions}
          />
        )}
      </div>
      {effect === 'fee' && (
        <ExpressionInput
          binding={target}
          label="Amount in rupees"
          hint="A number or a formula, such as days * 20. A negative amount is a waiver."
        />
      )}
      {effect === 'route' && (
        <Select
          binding={rule.select('fromStepId')}
          label="After step"
          options={targetOptions}
          emptyLabel="Any earlier step"
        />
      )}
      {effect === 'invalid' && (
        <LocalizedInput
          binding={rule.select('message')}
          label="Message to the applicant"
        />
      )}
      <ConditionInput
        binding={rule.select('when')}
        label="Condition"
        hint="Type it or build it below. “true” is always, && is and, || is or."
      />
    </>
  );
}

export function RulesTab() {
  const { content } = useEditor();
  return (
    <Section
      title="Rules"
      description="Change the form, the fee or the route according to the answers. Try them in the preview."
    >
      <ItemList
        binding={content.select('rules')}
        noun="rule"
        emptyText="Everyone gets the same form, fee and steps."
        createItem={(): Rule => ({
          id: createItemId('rule'),
          when: 'true',
          effect: 'hide',
          target: '',
        })}
        describeItem={rule => describeRule(content.value, rule)}
      >
        {rule => <RuleEditor rule={rule} />}
      </ItemList>
    </Section>
  );
}
