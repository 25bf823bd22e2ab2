import {
  ArziError,
  type DefinitionProblem,
  type ServiceDefinition,
} from '@arzi/domain';
import { transferDefinition } from '@arzi/domain/src/studio';
import { useState } from 'react';
import { useWorkspace } from '../app/contexts';
import { Dialog } from '../components/Dialog';
import { formatCount, formatText } from '../components/format';
import { Notice } from '../components/states';
import { useAction } from '../components/useAction';
import { createBinding } from '../forms/binding';
import { Select, listRecordOptions } from '../forms/choiceInputs';
import { Field } from '../forms/Field';
import { formatPath } from '../forms/problems';
import { readDefinitionFile } from './definitionFiles';
import { listOwnDepartments } from './departments';
import { useDraftCreation } from './useDraftCreation';

const MAX_SHOWN_PROBLEM_COUNT = 5;

function ImportProblems({ error }: { error: unknown }) {
  const problems =
    error instanceof ArziError
      ? (error.details.problems as DefinitionProblem[])
      : [];
  return (
    <Notice tone="error">
      <strong>This file cannot be imported.</strong>
      {problems
        .slice(0, MAX_SHOWN_PROBLEM_COUNT)
        .map(({ path, message }, index) => (
          <p key={index}>
            {path.length > 0 && <code>{formatPath(path)}: </code>}
            {message}
          </p>
        ))}
    </Notice>
  );
}

export function ImportDialog({ onClose }: { onClose(): void }) {
  const workspace = useWorkspace();
  const createDraft = useDraftCreation();
  const departments = listOwnDepartments(workspace);
  const [departmentId, setDepartmentId] = useState(departments[0]?.id ?? '');
  const [definition, setDefinition] = useState<ServiceDefinition | null>(null);
  const [isFileMissing, setIsFileMissing] = useState(false);

  const readFile = useAction(async (file: File | undefined) => {
    setDefinition(null);
    setIsFileMissing(false);
    if (file) {
      const fileDefinition = await readDefinitionFile(file);
      setDefinition(fileDefinition);
      setDepartmentId(
        departments.find(({ id }) => id === fileDefinition.service.departmentId)
          ?.id ?? departmentId,
      );
    }
  });

  async function importDefinition() {
    setIsFileMissing(definition === null);
    return (
      definition !== null &&
      createDraft(
        transferDefinition(definition, {
          tenantId: workspace.tenant.id,
          departmentId,
        }),
      )
    );
  }

  return (
    <Dialog
      title="Import a service"
      submitLabel="Import as a draft"
      onSubmit={importDefinition}
      onClose={onClose}
    >
      <Field
        path={['file']}
        label="Definition file"
        hint="A .json file that was exported from Studio."
        error={
          isFileMissing ? 'Choose a file that can be imported.' : undefined
        }
      >
        {controlProps => (
          <input
            {...controlProps}
            type="file"
            accept=".json,application/json"
            onChange={({ target }) => readFile.run(target.files?.[0])}
          />
        )}
      </Field>
      {readFile.error !== null && <ImportProblems error={readFile.error} />}
      {definition && (
        <Notice tone="success">
          {formatText(definition.service.name)}:{' '}
          {formatCount(definition.content.fields.length, 'field')},{' '}
          {formatCount(definition.content.steps.length, 'step')}
        </Notice>
      )}
      <Select
        binding={createBinding(departmentId, setDepartmentId, ['departmentId'])}
        label="Department"
        options={listRecordOptions(departments)}
      />
    </Dialog>
  );
}
