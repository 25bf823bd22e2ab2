import type { TaskFilters } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useQueueContext } from '../../../hooks/useTaskQueue';

interface Props {
  filters: TaskFilters;
  onClearFilters(): void;
}

export function QueueEmptyState({ filters, onClearFilters }: Props) {
  const { t } = useTranslation('tasks');
  const context = useQueueContext();
  if (context && filters.searchText) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('empty.noMatches')}
        message={t('empty.searchHint', { prefix: `${context.tenantCode}-` })}
      />
    );
  }
  if (filters.serviceId || filters.ageBandId || filters.departmentId) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('empty.noMatches')}
        action={{ label: t('empty.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('empty.title')}
      message={t(context ? 'empty.message' : 'empty.noQueue')}
    />
  );
}
