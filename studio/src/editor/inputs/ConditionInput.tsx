import { listAllFields } from '@arzi/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { createBinding } from '../../forms/binding';
import { Select } from '../../forms/choiceInputs';
import { ErrorText } from '../../forms/Field';
import { TextInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { listAnswerOptions, listFieldOptions } from '../options';
import {
  appendComparison,
  formatComparison,
  listOperators,
  needsOperand,
} from './comparisons';
import { ExpressionInput, type ExpressionInputProps } from './ExpressionInput';

const EMPTY_COMPARISON = { key: '', operator: '', operand: '' };

function ComparisonBuilder({ onAdd }: { onAdd(comparison: string): void }) {
  const fields = listAllFields(useEditor().content.value);
  const [state, setState] = useState(EMPTY_COMPARISON);
  const [isRefused, setIsRefused] = useState(false);
  const form = createBinding(state, setState, ['comparison']);
  const field = fields.find(({ key }) => key === state.key);

  function chooseField(key: string) {
    const chosenField = fields.find(candidate => candidate.key === key);
    if (chosenField) {
      setState({
        key,
        operator: listOperators(chosenField)[0]?.value ?? '',
        operand: chosenField.options?.[0] ?? '',
      });
    }
  }

  function addComparison() {
    const comparison =
      field && formatComparison(field, state.operator, state.operand);
    setIsRefused(!comparison);
    if (comparison) {
      onAdd(comparison);
      setState(EMPTY_COMPARISON);
    }
  }

  return (
    <div className="builder" role="group" aria-label="Build a comparison">
      <div className="columns">
        <Select
          binding={form.select('key')}
          label="Compare field"
          options={listFieldOptions(fields)}
          onChange={chooseField}
        />
        {field && (
          <Select
            binding={form.select('operator')}
            label="Comparison"
            options={listOperators(field)}
          />
        )}
        {field?.type === 'select' ? (
          <Select
            binding={form.select('operand')}
            label="Value"
            options={listAnswerOptions(field)}
          />
        ) : (
          field &&
          needsOperand(field) && (
            <TextInput binding={form.select('operand')} label="Value" />
          )
        )}
      </div>
      <Button icon="arrow-up" onClick={addComparison}>
        Add to condition
      </Button>
      <div aria-live="polite">
        {isRefused && (
          <ErrorText
            messages={['Choose a field, and enter a value of its type.']}
          />
        )}
      </div>
    </div>
  );
}

/** A condition that is typed, or built from lists without knowing the syntax. */
export function ConditionInput(props: ExpressionInputProps) {
  return (
    <div>
      <ExpressionInput {...props} />
      <ComparisonBuilder
        onAdd={comparison =>
          props.binding.update((condition = '') =>
            appendComparison(condition, comparison),
          )
        }
      />
    </div>
  );
}
