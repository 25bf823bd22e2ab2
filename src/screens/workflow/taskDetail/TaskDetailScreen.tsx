import type { TaskFilters } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { ClosedTask } from './ClosedTask';
import { OpenTask } from './OpenTask';
import { TaskPlaceholder } from './TaskPlaceholder';
import { useTask, type LoadedTask } from './useTask';

interface Props {
  applicationId: string;
  filters?: TaskFilters;
}

function TaskDetail({ applicationId, filters }: Props) {
  const { t } = useTranslation('errors');
  const navigation = useAppNavigation();
  const live = useTask(applicationId, filters);
  // The screen ignores live updates while it sends a decision, since they are its own result.
  const [sendingTask, setSendingTask] = useState<LoadedTask | null>(null);
  const [openedRevision, setOpenedRevision] = useState<number | null>(null);
  const task = sendingTask ?? live.task;

  if (!task) {
    return (
      <TaskPlaceholder>
        <ResourceFallback resource={live.blockingResource} />
      </TaskPlaceholder>
    );
  }

  const { access, application, nextTaskId } = task;
  const isCurrent = live.resource.savedAt === undefined;
  if (openedRevision === null && access === 'open' && isCurrent) {
    setOpenedRevision(application.revision);
  }

  function leaveTask() {
    if (!navigation.isFocused()) {
      return;
    }
    if (nextTaskId) {
      navigation.replace('TaskDetail', { applicationId: nextTaskId, filters });
    } else {
      navigation.goBack();
    }
  }

  const notices = (
    <>
      <ResourceMarker resource={live.resource} />
      {application.revision !== (openedRevision ?? application.revision) && (
        <Notice tone="error" message={t('revision-conflict')} />
      )}
    </>
  );
  return access === 'open' ? (
    <OpenTask
      key={application.revision}
      task={task}
      notices={notices}
      onSendingChange={isSending => setSendingTask(isSending ? task : null)}
      onDecided={leaveTask}
    />
  ) : (
    <ClosedTask task={task} notices={notices} onOpenNext={leaveTask} />
  );
}

/** A link can change the params of the open screen, so the key resets its state. */
export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  return <TaskDetail key={route.params.applicationId} {...route.params} />;
}
