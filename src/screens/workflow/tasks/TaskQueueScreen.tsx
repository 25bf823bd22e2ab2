import type { QueueScope, TaskFilters } from '@arzi/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, List, Screen, Tabs } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import {
  useQueueContext,
  useQueuedTaskIds,
  useTaskQueue,
} from '../../../hooks/useTaskQueue';
import { useFormat } from '../../../i18n';
import type { TabParams } from '../../../navigation/params/account';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { QueueEmptyState } from './QueueEmptyState';
import { QueueFilters } from './QueueFilters';
import { QueueListHeader } from './QueueListHeader';
import { QueueSearch } from './QueueSearch';
import { SelectionBar } from './SelectionBar';
import { TaskCard } from './TaskCard';
import { useTaskSelection } from './useTaskSelection';

export function TaskQueueScreen({
  navigation: { setOptions },
}: BottomTabScreenProps<TabParams, 'Tasks'>) {
  const { t } = useTranslation(['tasks', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const hasQueue = useQueueContext() !== null;
  const [filters, setFilters] = useState<TaskFilters>({ scope: 'own' });
  const queue = useTaskQueue(filters);
  const escalatedCount = useTaskQueue({ scope: 'escalated' }).taskCount ?? 0;
  const queuedTaskIds = useQueuedTaskIds();
  const selection = useTaskSelection(queue, filters);
  const isSelecting = selection.isActive;
  const isSearchOpen = filters.searchText !== undefined;

  const setSearchText = useCallback(
    (searchText?: string) => setFilters(rest => ({ ...rest, searchText })),
    [],
  );
  useLayoutEffect(
    () => setOptions({ tabBarStyle: isSelecting && { display: 'none' } }),
    [setOptions, isSelecting],
  );

  const headerContent = (
    <>
      {isSearchOpen ? (
        <QueueSearch onSearch={setSearchText} />
      ) : (
        <QueueFilters
          filters={filters}
          onChange={changes => setFilters({ ...filters, ...changes })}
        />
      )}
      {(escalatedCount > 0 || filters.scope === 'escalated') && (
        <Tabs<QueueScope>
          tabs={[
            { key: 'own', label: t('scope.own') },
            {
              key: 'escalated',
              label: t('scope.escalated', { taskCount: escalatedCount }),
            },
          ]}
          selectedKey={filters.scope}
          onSelect={scope => setFilters({ ...filters, scope })}
        />
      )}
    </>
  );

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      background="muted"
      title={t('common:tabs.tasks')}
      subtitle={
        queue.taskCount
          ? t('pending', { taskCount: format.number(queue.taskCount) })
          : undefined
      }
      actions={
        hasQueue && (
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={t(isSearchOpen ? 'search.close' : 'common:search')}
            onPress={() => setSearchText(isSearchOpen ? undefined : '')}
          />
        )
      }
      headerContent={hasQueue && headerContent}
      banner={<StatusBanner />}
    >
      <List
        {...queue.listProps}
        items={hasQueue ? queue.data : []}
        onRefresh={queue.refresh}
        getKey={task => task.id}
        header={
          <QueueListHeader
            queue={queue}
            selection={selection}
            isSearch={Boolean(filters.searchText)}
          />
        }
        renderItem={task => (
          <TaskCard
            task={task}
            isQueued={queuedTaskIds.has(task.id)}
            selection={selection}
            onOpen={() =>
              navigation.navigate('TaskDetail', {
                applicationId: task.id,
                filters,
              })
            }
          />
        )}
        empty={
          <QueueEmptyState
            filters={filters}
            onClearFilters={() => setFilters({ scope: filters.scope })}
          />
        }
      />
      {isSelecting && <SelectionBar selection={selection} />}
    </Screen>
  );
}
