import {
  MAX_BULK_SIZE,
  applicationSchema,
  createStepTasksQuery,
  isSameStep,
  type Application,
  type TaskFilters,
} from '@arzi/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useToast } from '../../../components';
import { useAction, useServices } from '../../../hooks';
import {
  useQueueContext,
  useQueuedTaskIds,
  type TaskQueue,
} from '../../../hooks/useTaskQueue';

export type TaskSelection = ReturnType<typeof useTaskSelection>;

/** The tasks chosen for a bulk action. The first one fixes the step and version. */
export function useTaskSelection(queue: TaskQueue, filters: TaskFilters) {
  const { t } = useTranslation('bulk');
  const showToast = useToast();
  const { database } = useServices();
  const context = useQueueContext();
  const queuedTaskIds = useQueuedTaskIds();
  const [selectedTasks, setSelectedTasks] = useState<Application[] | null>(
    null,
  );
  const isActive = selectedTasks !== null;
  const tasks = selectedTasks ?? [];
  const [firstTask] = tasks;

  const isSelected = (task: Application) =>
    tasks.some(({ id }) => id === task.id);
  const isSelectable = (task: Application) =>
    !queuedTaskIds.has(task.id) && isSameStep(task, firstTask ?? task);

  function selectTasks(candidates: Application[]) {
    const selectableTasks = candidates.filter(isSelectable);
    setSelectedTasks(selectableTasks.slice(0, MAX_BULK_SIZE));
    if (selectableTasks.length > MAX_BULK_SIZE) {
      showToast(t('limit', { maxCount: MAX_BULK_SIZE }), 'info');
    }
  }

  const selectStep = useAction(async () => {
    const hasUnloadedTasks =
      queue.hasMore && !queue.isOffline && !filters.searchText;
    selectTasks(
      context && firstTask && hasUnloadedTasks
        ? await database.getDocuments(
            createStepTasksQuery(context, filters, firstTask),
            applicationSchema,
            // One more than the limit shows whether any task is left out.
            MAX_BULK_SIZE + 1,
          )
        : (queue.data ?? []),
    );
  });

  // Sending a bulk action ends the selection. Leaving its screen unsent keeps it.
  if (tasks.some(({ id }) => queuedTaskIds.has(id))) {
    setSelectedTasks(null);
  }

  useFocusEffect(
    useCallback(() => {
      if (!isActive) {
        return undefined;
      }
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedTasks(null);
        return true;
      });
      return () => listener.remove();
    }, [isActive]),
  );

  return {
    isActive,
    tasks,
    isSelected,
    isSelectable,
    selectStep,
    startSelection: () => setSelectedTasks([]),
    endSelection: () => setSelectedTasks(null),
    toggleTask: (task: Application) =>
      selectTasks(
        isSelected(task)
          ? tasks.filter(({ id }) => id !== task.id)
          : [...tasks, task],
      ),
  };
}
