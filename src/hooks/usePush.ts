import {
  getErrorCode,
  getNotificationPath,
  notificationSchema,
  setPushTokenContract,
  type Audience,
} from '@arzi/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import type { LocalNotification, PermissionStatus } from '../device/types';
import type { PushMessage } from '../services/pushGateway';
import { defineAccountStore } from '../stores/accountScope';
import { useAlertActions } from './useAlerts';
import { useAccountStore, useAppCore, useIsOnline } from './useAppCore';
import { useSession } from './useSession';

const pressedAlertSchema = notificationSchema.pick({
  uid: true,
  id: true,
  link: true,
});

const getPermissionStore = defineAccountStore(() =>
  createStore<{ permission: PermissionStatus | null }>(() => ({
    permission: null,
  })),
);

/** Null until the phone has answered. */
export function useNotificationPermission(): PermissionStatus | null {
  return useStore(useAccountStore(getPermissionStore)).permission;
}

function useErrorReporter() {
  const { crashReporter } = useAppCore().dependencies;
  return (error: unknown) => {
    if (getErrorCode(error) !== 'offline') {
      crashReporter.record(error, { source: 'push' });
    }
  };
}

/** Asks for the permission, and keeps the stored `pushToken` in step with it. */
export function usePushRegistration() {
  const { dependencies, services } = useAppCore();
  const { device, push } = dependencies;
  const { uid, profile } = useSession();
  const permissionStore = useAccountStore(getPermissionStore);
  const permission = useNotificationPermission();
  const canRegister = useIsOnline() && profile !== null;
  const reportError = useEffectEvent(useErrorReporter());

  useEffect(() => {
    function storeAnswer(answer: Promise<PermissionStatus>) {
      answer.then(
        status => permissionStore.setState({ permission: status }),
        reportError,
      );
    }
    storeAnswer(device.notifications.requestPermission());
    return device.lifecycle.subscribe(isForeground => {
      if (isForeground) {
        storeAnswer(device.notifications.getPermission());
      }
    });
  }, [device, permissionStore]);

  // Reacting to the stored token too would make two phones overwrite each other forever.
  const saveToken = useEffectEvent(async () => {
    const pushToken =
      permission === 'granted' ? await push.register(uid) : null;
    if (pushToken !== profile?.pushToken) {
      await services.callables.call(setPushTokenContract, { pushToken });
    }
  });
  useEffect(() => {
    if (permission !== null && canRegister) {
      saveToken().catch(reportError);
    }
  }, [permission, canRegister]);
}

/** Shows and acknowledges the account's pushes, and opens the one that the user presses. */
export function usePushMessages(audience: Audience) {
  const { t } = useTranslation('alerts');
  const { dependencies, services, session } = useAppCore();
  const { device, push } = dependencies;
  const { uid } = useSession();
  const { openAlert } = useAlertActions();
  const isGranted = useNotificationPermission() === 'granted';
  const reportError = useEffectEvent(useErrorReporter());

  const showMessage = useEffectEvent(async (message: PushMessage) => {
    // A message can arrive between sign-out, which empties the tray, and the unmount.
    const signedInUid = session.getState().account?.uid;
    if (message.uid !== signedInUid || message.audience !== audience) {
      return;
    }
    const { id, title, body, link } = message;
    await device.notifications.showNotification({
      id,
      title,
      body,
      channelName: t('channelName'),
      data: { alert: JSON.stringify({ uid, id, link }) },
    });
    await services.database.mergeDocument(getNotificationPath(message), {
      acknowledged: true,
    });
  });
  useEffect(
    () =>
      isGranted
        ? push.onMessage(message => showMessage(message).catch(reportError))
        : undefined,
    [push, isGranted],
  );

  const openPressed = useEffectEvent((data: LocalNotification['data']) => {
    const alert = pressedAlertSchema.safeParse(JSON.parse(data.alert ?? '{}'));
    if (alert.data?.uid === uid) {
      openAlert(alert.data);
    }
  });
  useEffect(
    () => device.notifications.subscribeToPress(data => openPressed(data)),
    [device],
  );
}
