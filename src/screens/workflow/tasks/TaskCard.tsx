import type { Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  CardText,
  Row,
  SelectableCard,
} from '../../../components';
import { useApplicationVersion } from '../../../hooks';
import { DeadlineBadge } from '../decision/DeadlineBadge';
import { joinDetails, useTaskLabels } from '../decision/useTaskLabels';
import type { TaskSelection } from './useTaskSelection';

interface Props {
  task: Application;
  /** Its decision waits in the outbox. */
  isQueued: boolean;
  selection: TaskSelection;
  onOpen(): void;
}

export function TaskCard({ task, isQueued, selection, onOpen }: Props) {
  const { t } = useTranslation('tasks');
  const { describeTask } = useTaskLabels();
  const serviceVersion = useApplicationVersion(task).data;
  const text = {
    title: task.beneficiary.name,
    subtitle: describeTask(task, serviceVersion),
    caption: joinDetails([task.number, task.escalatedAt && t('escalated')]),
  };
  const badge = isQueued ? (
    <Badge tone="info" icon="time" label={t('queued.title')} />
  ) : (
    <DeadlineBadge task={task} />
  );

  return selection.isActive ? (
    <SelectableCard
      {...text}
      type="checkbox"
      trailing={badge}
      isSelected={selection.isSelected(task)}
      isDisabled={!selection.isSelectable(task)}
      onPress={() => selection.toggleTask(task)}
    />
  ) : (
    <Card onPress={onOpen} onLongPress={() => selection.toggleTask(task)}>
      <Row>
        <CardText {...text} badge={badge} />
      </Row>
    </Card>
  );
}
