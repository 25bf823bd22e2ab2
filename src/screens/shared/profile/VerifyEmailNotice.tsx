import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useToast } from '../../../components';
import { useAction, useDevice, useServices, useSession } from '../../../hooks';
import { ActionError } from '../signIn/ActionError';

export function VerifyEmailNotice() {
  const { t } = useTranslation('account');
  const { auth } = useServices();
  const { lifecycle } = useDevice();
  const showToast = useToast();
  const { email, isEmailVerified } = useSession().account;
  const isUnverified = email !== null && !isEmailVerified;
  const resend = useAction(async () => {
    await auth.sendVerificationEmail();
    showToast(t('verifyEmail.sent'));
  });

  // The link opens in another app, so the result is read when the user comes back.
  useEffect(() => {
    if (isUnverified) {
      return lifecycle.subscribe(isForeground => {
        if (isForeground) {
          // On failure the notice stays, and the next return asks again.
          auth.refreshUser().catch(() => {});
        }
      });
    }
  }, [auth, lifecycle, isUnverified]);

  if (!isUnverified) {
    return null;
  }
  return (
    <>
      <Notice
        tone="attention"
        icon="mail-unread"
        title={t('verifyEmail.title')}
        message={t('verifyEmail.message', { email })}
        action={{ label: t('verifyEmail.resend'), onPress: resend.run }}
      />
      <ActionError error={resend.error} />
    </>
  );
}
