import type { FormField } from '@arzi/domain';
import { pick } from 'es-toolkit';
import type { Binding } from '../../forms/binding';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { NameInput } from '../inputs/NameInput';
import { createNumberedName, deriveKey } from '../keys';
import { renameOption } from '../rename';

const PROVISIONAL_VALUE = /^option\d+$/;

export function OptionList({ field }: { field: Binding<FormField> }) {
  const { definition } = useEditor();
  const options = field.select('options').withDefault([]);
  const labels = field.select('optionLabels').withDefault({});

  function findValueError(value: string) {
    if (value === '') {
      return 'Fill this in.';
    }
    return options.value.includes(value)
      ? 'Another option has this value.'
      : undefined;
  }

  function renderOption({ value, path }: Binding<string>, index: number) {
    const renameValue = (newValue: string) =>
      definition.update(current =>
        renameOption(current, field.path, value, newValue),
      );
    function deriveValue() {
      const derivedValue = deriveKey(
        labels.value[value]?.en ?? '',
        options.value,
      );
      if (derivedValue && PROVISIONAL_VALUE.test(value)) {
        renameValue(derivedValue);
      }
    }
    return (
      <>
        <LocalizedInput
          binding={labels.select(value)}
          label={`Option ${index + 1}`}
          onBlur={deriveValue}
        />
        <NameInput
          label={`Value of option ${index + 1}`}
          path={path}
          value={value}
          findError={findValueError}
          onRename={renameValue}
        />
      </>
    );
  }

  return (
    <ItemList
      binding={options}
      noun="option"
      createItem={() => createNumberedName('option', options.value)}
      onChange={values =>
        field.update(current => ({
          ...current,
          options: values,
          optionLabels: pick(labels.value, values),
        }))
      }
    >
      {renderOption}
    </ItemList>
  );
}
