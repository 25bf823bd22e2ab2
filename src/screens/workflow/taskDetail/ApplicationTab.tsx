import { listAllFields, listOrderedSteps, replaceValues } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components';
import { FieldAnswers, FormAnswers } from '../../../components/form';
import { joinDetails, useTaskLabels } from '../decision/useTaskLabels';
import { ActionDetails } from './ActionDetails';
import { TaskFacts } from './TaskFacts';
import { TaskNotices } from './TaskNotices';
import type { LoadedTask, TaskHistory } from './useTask';

interface Props {
  task: LoadedTask;
  history: TaskHistory;
}

export function ApplicationTab({ task, history }: Props) {
  const { t } = useTranslation('tasks');
  const { getRoleName, getStepName } = useTaskLabels();
  const { application, serviceVersion, officialData } = task;
  const values = { ...application.data, ...officialData };
  const fileFields = serviceVersion.fields.filter(
    ({ type }) => type === 'file',
  );
  const answeredSteps = listOrderedSteps(serviceVersion)
    .filter(
      step =>
        step.id !== application.currentStepId &&
        step.formFields.some(({ key }) => key in values),
    )
    .reverse();
  // A reply or a send-back says why the task is here again.
  const latestEntry = history.entries
    .filter(({ action }) => !['escalate', 'appeal'].includes(action.type))
    .at(-1);
  const latestType = latestEntry?.action.type;

  return (
    <>
      <TaskNotices task={task} />
      {latestEntry && (latestType === 'reply' || latestType === 'sendBack') && (
        <Card isHighlighted title={t(`history.${latestType}`)}>
          <ActionDetails
            {...latestEntry}
            fields={listAllFields(serviceVersion)}
          />
        </Card>
      )}
      {answeredSteps.map(step => (
        <Card
          key={step.id}
          title={joinDetails([
            getStepName(serviceVersion, step.id),
            step.actor === 'official' && step.name && getRoleName(step.role),
          ])}
        >
          <FieldAnswers fields={step.formFields} values={values} />
        </Card>
      ))}
      <TaskFacts task={task} />
      <FormAnswers
        content={serviceVersion}
        values={replaceValues(application.data, fileFields, {})}
      />
    </>
  );
}
