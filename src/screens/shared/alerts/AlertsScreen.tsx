import {
  createInboxQuery,
  notificationSchema,
  type Audience,
} from '@arzi/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, List, Screen } from '../../../components';
import { useClock, useLiveQuery, useSession } from '../../../hooks';
import { useAlertActions, useUnreadBadge } from '../../../hooks/useAlerts';
import { useNotificationPermission } from '../../../hooks/usePush';
import { useFormat } from '../../../i18n';
import { ResourceMarker } from '../status/ResourceMarker';
import { StatusBanner } from '../status/StatusBanner';
import { AlertRow } from './AlertRow';
import { PushDeniedNotice } from './PushDeniedNotice';

interface Props {
  audience: Audience;
  actions?: ReactNode;
}

export function AlertsScreen({ audience, actions }: Props) {
  const { t } = useTranslation(['alerts', 'common']);
  const format = useFormat();
  const clock = useClock();
  const { uid } = useSession();
  const inbox = useLiveQuery(
    createInboxQuery(uid, audience),
    notificationSchema,
  );
  const unreadBadge = useUnreadBadge(audience);
  const isPushDenied = useNotificationPermission() === 'denied';
  const { openAlert, markAllRead } = useAlertActions();

  return (
    <Screen
      title={t('common:tabs.alerts')}
      subtitle={unreadBadge && t('unreadCount', { total: unreadBadge })}
      actions={
        <>
          {unreadBadge !== undefined && (
            <IconButton
              icon="checkmark-done"
              label={t('markAllRead')}
              onPress={() => markAllRead(audience)}
            />
          )}
          {actions}
        </>
      }
      banner={<StatusBanner />}
      isTabRoot
      isScrollable={false}
    >
      <List
        {...inbox.listProps}
        header={
          <>
            {isPushDenied && <PushDeniedNotice />}
            <ResourceMarker resource={inbox} />
          </>
        }
        getKey={notification => notification.id}
        getSectionTitle={({ at }) => format.relativeDay(at, clock.now())}
        renderItem={notification => (
          <AlertRow
            notification={notification}
            onPress={() => openAlert(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t(`empty.${audience}`)}
          />
        }
      />
    </Screen>
  );
}
