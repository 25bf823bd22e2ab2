import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Notice, Row, Text } from '../../../components';
import { useAccountStore, useAppNavigation } from '../../../hooks';
import type { TaskQueue } from '../../../hooks/useTaskQueue';
import {
  getBulkReportStore,
  listFailures,
} from '../../../stores/bulkReportStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { ActionError } from '../../shared/signIn/ActionError';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import type { TaskSelection } from './useTaskSelection';

interface Props {
  queue: TaskQueue;
  selection: TaskSelection;
  isSearch: boolean;
}

export function QueueListHeader({ queue, selection, isSearch }: Props) {
  const { t } = useTranslation(['bulk', 'tasks']);
  const navigation = useAppNavigation();
  const { reports } = useStore(useAccountStore(getBulkReportStore).store);
  const { isActive, tasks, selectStep } = selection;
  const orderLabel = t(isSearch ? 'tasks:search.matches' : 'tasks:oldestFirst');

  return (
    <>
      {reports.map(report => (
        <Notice
          key={report.request.idempotencyKey}
          tone="error"
          message={t('unseenFailures', {
            failureCount: listFailures(report).length,
            taskCount: report.results.length,
          })}
          action={{
            label: t('viewResults'),
            onPress: () => navigation.navigate('BulkResult', { report }),
          }}
        />
      ))}
      <ResourceMarker resource={queue} />
      {queue.taskIds.length > 0 && (
        <Row isSpread isWrapping gap="xs" style={styles.row}>
          <Text variant="small" color="secondaryText">
            {isActive && tasks.length === 0 ? t('selectHint') : orderLabel}
          </Text>
          {!isActive && (
            <Button
              variant="link"
              label={t('select')}
              onPress={selection.startSelection}
            />
          )}
          {tasks.length > 0 && (
            <Button
              variant="link"
              label={t('selectStep')}
              isBusy={selectStep.isBusy}
              onPress={selectStep.run}
            />
          )}
        </Row>
      )}
      {isActive && <ActionError error={selectStep.error} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md },
});
