import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { useAppNavigation } from '../../hooks';

/** Asks before the screen closes while `hasUnsavedInput` is true. */
export function LeaveConfirmation({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setLeaveAction(data.action));

  return (
    leaveAction && (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('leave.title')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onConfirm={() => navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    )
  );
}
