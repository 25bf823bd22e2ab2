import { listAllFields, type WorkflowStep } from '@arzi/domain';
import { useWorkspace } from '../../app/contexts';
import { createBinding, type Binding } from '../../forms/binding';
import { Select, listRecordOptions } from '../../forms/choiceInputs';
import { ItemList } from '../../forms/ItemList';
import { TextInput } from '../../forms/textInputs';
import { useEditor } from '../editorContext';
import { NameInput } from '../inputs/NameInput';
import { createNumberedName } from '../keys';
import { getFieldName, listFieldOptions } from '../options';

type Entry = [propertyName: string, fieldKey: string];

function RequestList({
  request,
}: {
  request: Binding<Record<string, string>>;
}) {
  const fieldOptions = listFieldOptions(
    listAllFields(useEditor().content.value),
  );
  const names = Object.keys(request.value);
  const entries = createBinding<Entry[]>(
    Object.entries(request.value),
    change =>
      request.update(current =>
        Object.fromEntries(change(Object.entries(current))),
      ),
    request.path,
  );

  function findNameError(name: string) {
    return name === '' || names.includes(name)
      ? 'Enter a name that no other row has.'
      : undefined;
  }

  return (
    <ItemList
      binding={entries}
      noun="answer to send"
      createItem={(): Entry => [
        createNumberedName('property', names),
        fieldOptions[0]?.value ?? '',
      ]}
    >
      {(entry, index) => (
        <>
          <Select
            binding={request.select(entry.value[0])}
            label={`Answer ${index + 1}`}
            options={fieldOptions}
          />
          <NameInput
            label={`Send answer ${index + 1} as`}
            path={entry.path}
            value={entry.value[0]}
            findError={findNameError}
            onRename={entry.select(0).setValue}
          />
        </>
      )}
    </ItemList>
  );
}

export function WebServiceSettings({ step }: { step: Binding<WorkflowStep> }) {
  const { endpoints } = useWorkspace();
  const webService = step
    .select('webService')
    .withDefault({ endpointId: '', request: {}, response: {} });
  const { formFields } = step.value;
  // A mapping whose field was removed stays visible until it is cleared.
  const keys = new Set([
    ...formFields.map(field => field.key),
    ...Object.keys(webService.value.response),
  ]);
  return (
    <>
      <Select
        binding={webService.select('endpointId')}
        label="Web service"
        hint="Your administrator registers these."
        options={listRecordOptions(endpoints)}
      />
      <RequestList request={webService.select('request')} />
      {[...keys].map(key => {
        const field = formFields.find(candidate => candidate.key === key);
        return (
          <TextInput
            key={key}
            binding={webService.select('response').select(key)}
            label={`Fill “${field ? getFieldName(field) : key}” from`}
            hint="A path in the reply, such as dues.amount"
            isOptional
          />
        );
      })}
    </>
  );
}
