import { listAllowedActions, type OfficialAction } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  IconButton,
  InverseSurface,
  MenuGroup,
  MenuRow,
  PinnedRegion,
  Row,
  Sheet,
  Text,
} from '../../../components';
import { useAppNavigation, useApplicationVersion } from '../../../hooks';
import { CONTROL_HEIGHT, SPACING } from '../../../theme';
import { findPrimaryAction } from '../decision/actions';
import { getWording } from '../decision/useTaskLabels';
import type { TaskSelection } from './useTaskSelection';

const ACTION_ICONS = {
  forward: 'arrow-forward-outline',
  sendBack: 'return-up-back-outline',
  return: 'arrow-undo-outline',
  approve: 'checkmark-circle-outline',
  reject: 'close-circle-outline',
} as const;

export function SelectionBar({ selection }: { selection: TaskSelection }) {
  const { t } = useTranslation(['bulk', 'tasks']);
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [firstTask, ...otherTasks] = selection.tasks;
  const taskCount = selection.tasks.length;
  const serviceVersion = useApplicationVersion(firstTask).data;
  const actions =
    firstTask && serviceVersion
      ? listAllowedActions(serviceVersion, firstTask)
      : [];
  const primaryAction = findPrimaryAction(actions);
  const otherActions = actions.filter(action => action !== primaryAction);

  function startAction(action: OfficialAction) {
    setIsMenuVisible(false);
    if (firstTask) {
      const tasks = [firstTask, ...otherTasks] as const;
      navigation.navigate('BulkAction', { action, tasks: [...tasks] });
    }
  }

  return (
    <PinnedRegion>
      <InverseSurface
        style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.md) }]}
      >
        <Row gap="xs" style={styles.status}>
          <IconButton
            icon="close"
            label={t('endSelection')}
            onPress={selection.endSelection}
          />
          <Text variant="bodyStrong" aria-live="polite">
            {t('selected', { taskCount })}
          </Text>
        </Row>
        <Row gap="xs" style={styles.actions}>
          {otherActions.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('moreActions')}
              onPress={() => setIsMenuVisible(true)}
            />
          )}
          {firstTask && primaryAction && (
            <Button
              label={t(`action.${getWording(primaryAction, firstTask)}`, {
                taskCount,
              })}
              onPress={() => startAction(primaryAction)}
            />
          )}
        </Row>
      </InverseSurface>
      {firstTask && (
        <Sheet
          isVisible={isMenuVisible}
          title={t('selected', { taskCount })}
          onClose={() => setIsMenuVisible(false)}
        >
          <MenuGroup>
            {otherActions.map(action => (
              <MenuRow
                key={action}
                icon={ACTION_ICONS[action]}
                label={t(`tasks:action.${getWording(action, firstTask)}`)}
                isDestructive={action === 'reject'}
                onPress={() => startAction(action)}
              />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </PinnedRegion>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.screen,
  },
  status: { minHeight: CONTROL_HEIGHT, flexGrow: 1 },
  actions: { maxWidth: '100%', marginLeft: 'auto' },
});
