import { requestOtpContract } from '@arzi/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, useToast } from '../../../components';
import { useCall, useClock, usePreferences } from '../../../hooks';
import { ActionError } from './ActionError';

const RESEND_DELAY_SECONDS = 45;
const TICK_INTERVAL_MS = 1000;

export function ResendOtpButton({
  mobile,
  onSent,
}: {
  mobile: string;
  onSent(): void;
}) {
  const { t } = useTranslation('account');
  const clock = useClock();
  const showToast = useToast();
  const { language } = usePreferences();
  const requestOtp = useCall(requestOtpContract);
  const [sentAt, setSentAt] = useState(() => clock.now());
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  // Timers pause while the user reads the SMS in another app, so each tick reads the clock.
  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = differenceInSeconds(clock.now(), sentAt);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, sentAt]);

  async function resendOtp() {
    if (await requestOtp.run({ mobile, language })) {
      setSentAt(clock.now());
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showToast(t('otp.resent'));
      onSent();
    }
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="secondaryText" isCentered>
        {t('otp.resendIn', {
          time: `0:${String(remainingSeconds).padStart(2, '0')}`,
        })}
      </Text>
    );
  }
  return (
    <>
      <ActionError error={requestOtp.error} />
      <Button
        variant="link"
        label={t('otp.resend')}
        isBusy={requestOtp.isBusy}
        onPress={resendOtp}
      />
    </>
  );
}
