import { listAllFields, type Action } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../../components';
import { useFormat } from '../../../i18n';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import type { Task } from '../decision/useStepForm';
import {
  getWording,
  joinDetails,
  useTaskLabels,
} from '../decision/useTaskLabels';
import { ActionDetails } from './ActionDetails';
import type { TaskHistory } from './useTask';

interface Props {
  task: Task;
  history: TaskHistory;
}

export function HistoryTab({ task, history }: Props) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const { getRoleName, getStepName } = useTaskLabels();
  const { application, serviceVersion } = task;
  const fields = listAllFields(serviceVersion);
  if (!history.actions.data) {
    return <ResourceFallback resource={history.actions} />;
  }

  function getTitle({ type, stepId }: Action) {
    if (type === 'approve' || type === 'reject') {
      return t(`history.${getWording(type, application)}`);
    }
    return joinDetails([
      t(`history.${type}`),
      type === 'forward' && getStepName(serviceVersion, stepId),
    ]);
  }

  const pastItems = history.entries.map(({ action, note }) => ({
    key: action.id,
    state: ['reject', 'withdraw'].includes(action.type)
      ? ('failed' as const)
      : ('done' as const),
    title: getTitle(action),
    description: joinDetails([
      note?.actorName,
      action.actorRole && getRoleName(action.actorRole),
      format.dateTime(action.at),
    ]),
    content: <ActionDetails action={action} note={note} fields={fields} />,
  }));
  const currentItem = {
    key: 'current',
    state: 'current' as const,
    title: getStepName(serviceVersion, application.currentStepId),
    description: application.assigneeRole
      ? getRoleName(application.assigneeRole)
      : undefined,
  };

  return (
    <Card>
      <Timeline
        items={
          application.currentStepId ? [...pastItems, currentItem] : pastItems
        }
      />
    </Card>
  );
}
