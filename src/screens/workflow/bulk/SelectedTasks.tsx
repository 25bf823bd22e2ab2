import type { Application } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardText, Row } from '../../../components';
import { DeadlineBadge } from '../decision/DeadlineBadge';

const COLLAPSED_COUNT = 3;

export function SelectedTasks({ tasks }: { tasks: Application[] }) {
  const { t } = useTranslation(['bulk', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_COUNT);

  return (
    <Card
      title={t('selected', { taskCount: tasks.length })}
      action={
        shownTasks.length < tasks.length
          ? { label: t('common:viewAll'), onPress: () => setIsExpanded(true) }
          : undefined
      }
    >
      {shownTasks.map(task => (
        <Row key={task.id}>
          <CardText
            title={task.beneficiary.name}
            caption={task.number}
            badge={<DeadlineBadge task={task} />}
          />
        </Row>
      ))}
    </Card>
  );
}
