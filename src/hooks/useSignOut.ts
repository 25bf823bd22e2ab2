import { useAction } from './useAction';
import { useServices } from './useAppCore';

/** The account's drafts and outbox stay on the phone, for its next sign-in. */
export function useSignOut() {
  return useAction(useServices().auth.signOut);
}
