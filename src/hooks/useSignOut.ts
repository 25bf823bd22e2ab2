import { useAction } from './useAction';
import { useDevice, useServices } from './useAppCore';

/** The account's drafts and outbox stay on the phone, for its next sign-in. */
export function useSignOut() {
  const { auth } = useServices();
  const { notifications } = useDevice();
  return useAction(async () => {
    await auth.signOut();
    await notifications.cancelAllNotifications();
  });
}
