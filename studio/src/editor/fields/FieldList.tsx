import { listAllFields, type FormField } from '@arzi/domain';
import { omit } from 'es-toolkit';
import { formatText } from '../../components/format';
import type { Binding } from '../../forms/binding';
import { Checkbox, Select, listOptions } from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { LocalizedInput, TextInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { NameInput } from '../inputs/NameInput';
import { createNumberedName, deriveKey, findKeyError } from '../keys';
import { renameFieldKey } from '../rename';
import { FieldLimits } from './FieldLimits';
import { OptionList } from './OptionList';

const TYPE_LABELS: Record<FormField['type'], string> = {
  text: 'Short text',
  textarea: 'Long text',
  number: 'Number',
  date: 'Date',
  select: 'Choice from a list',
  checkbox: 'Tick box',
  mobile: 'Mobile number',
  email: 'E-mail address',
  file: 'Document upload',
  repeatingGroup: 'Repeating rows',
};
const TYPE_SPECIFIC_PROPERTIES = [
  'options',
  'optionLabels',
  'maxLength',
  'min',
  'max',
  'numberFormat',
  'fields',
] as const;
const PROVISIONAL_KEY = /^field\d+$/;

/** Whose fields these are: the applicant's form, a step's form, or a repeating group. */
type Owner = 'applicant' | 'step' | 'group';

interface FieldEditorProps {
  field: Binding<FormField>;
  owner: Owner;
  usedKeys: string[];
}

function FieldEditor({ field, owner, usedKeys }: FieldEditorProps) {
  const { definition, content } = useEditor();
  const { key, type, label } = field.value;
  const sectionOptions = (content.value.sections ?? []).map(
    ({ id, title }, index) => ({
      value: id,
      label: formatText(title) || `Section ${index + 1}`,
    }),
  );
  const renameKey = (newKey: string) =>
    definition.update(current => renameFieldKey(current, field.path, newKey));

  function deriveKeyFromLabel() {
    const derivedKey = deriveKey(formatText(label), usedKeys);
    if (derivedKey && PROVISIONAL_KEY.test(key)) {
      renameKey(derivedKey);
    }
  }

  return (
    <>
      <div className="columns">
        <LocalizedInput
          binding={field.select('label')}
          label="Label"
          onBlur={deriveKeyFromLabel}
        />
        <Select
          binding={field.select('type')}
          label="Type"
          options={listOptions(TYPE_LABELS).filter(
            ({ value }) => owner !== 'group' || value !== 'repeatingGroup',
          )}
          onChange={newType =>
            field.update(current => ({
              ...omit(current, TYPE_SPECIFIC_PROPERTIES),
              type: newType,
            }))
          }
        />
      </div>
      <Checkbox binding={field.select('required')} label="Must be answered" />
      {type === 'select' && <OptionList field={field} />}
      {type === 'repeatingGroup' && (
        <FieldList
          fields={field.select('fields').withDefault([])}
          owner="group"
        />
      )}
      <FieldLimits field={field} />
      <div className="columns">
        <LocalizedInput binding={field.select('hint')} label="Hint" />
        {owner === 'applicant' && sectionOptions.length > 0 && (
          <Select
            binding={field.select('sectionId')}
            label="Section"
            options={sectionOptions}
            emptyLabel="Before the sections"
          />
        )}
      </div>
      <div className="columns">
        <NameInput
          label="Key"
          hint="Its name in rules and the document. They follow a change."
          path={field.select('key').path}
          value={key}
          findError={newKey => findKeyError(newKey, usedKeys)}
          onRename={renameKey}
        />
        {owner === 'applicant' && (
          <TextInput
            binding={field.select('reuseKey')}
            label="Prefill key"
            hint="Fields with the same prefill key, in any service, share earlier answers."
            isOptional
          />
        )}
      </div>
    </>
  );
}

export function FieldList({
  fields,
  owner,
}: {
  fields: Binding<FormField[]>;
  owner: Owner;
}) {
  const content = useEditor().content.value;
  const usedKeys = (
    owner === 'group' ? fields.value : listAllFields(content)
  ).map(field => field.key);

  function createField(): FormField {
    const sectionId =
      owner === 'applicant' ? content.sections?.at(-1)?.id : undefined;
    return {
      key: createNumberedName('field', usedKeys),
      label: {},
      type: 'text',
      required: true,
      ...(sectionId && { sectionId }),
    };
  }

  function describeField({ label, type, required, sectionId }: FormField) {
    const sectionTitle = formatText(
      content.sections?.find(({ id }) => id === sectionId)?.title,
    );
    return {
      title: formatText(label),
      summary: [TYPE_LABELS[type], required ? '' : 'optional', sectionTitle]
        .filter(Boolean)
        .join(' · '),
    };
  }

  return (
    <ItemList
      binding={fields}
      noun={owner === 'group' ? 'column' : 'field'}
      emptyText={
        owner === 'applicant' ? 'The form has no fields yet.' : undefined
      }
      createItem={createField}
      describeItem={describeField}
    >
      {field => <FieldEditor field={field} owner={owner} usedKeys={usedKeys} />}
    </ItemList>
  );
}
