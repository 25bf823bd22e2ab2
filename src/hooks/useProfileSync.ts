import { syncContactsContract } from '@arzi/domain';
import { useEffect, useEffectEvent } from 'react';
import { useAppCore, useIsOnline, usePreferences } from './useAppCore';
import type { Session } from './useSession';

/** Keeps the language and the verified e-mail address in the profile, for the server's messages. */
export function useProfileSync(session: Session | null) {
  const { services, dependencies } = useAppCore();
  const { language } = usePreferences();
  const isOnline = useIsOnline();
  const hasProfile = Boolean(session?.profile);

  const reportError = useEffectEvent((error: unknown) =>
    dependencies.crashReporter.record(error, { source: 'profileSync' }),
  );

  // Reacting to the stored language too would make two phones overwrite each other forever.
  const saveLanguage = useEffectEvent(() => {
    if (session?.profile && session.profile.language !== language) {
      services.database
        .mergeDocument(`users/${session.uid}`, { language })
        .catch(reportError);
    }
  });
  useEffect(() => saveLanguage(), [language, hasProfile]);

  const isEmailStale =
    hasProfile &&
    session?.account.isEmailVerified &&
    session.account.email !== session.profile?.email;
  useEffect(() => {
    if (isEmailStale && isOnline) {
      services.callables.call(syncContactsContract, {}).catch(reportError);
    }
  }, [services, isEmailStale, isOnline]);
}
