import {
  checkPaymentContract,
  isWithinPollingPeriod,
  type Payment,
} from '@arzi/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCall, useClock, useDevice, useIsOnline } from '../../../hooks';

const POLLING_INTERVAL_MS = 5000;

/** Calls `listener` each time the user comes back from another app. */
export function useReturnToApp(listener: () => void): void {
  const { lifecycle } = useDevice();
  const handleChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground) {
      listener();
    }
  });
  useEffect(
    () => lifecycle.subscribe(isForeground => handleChange(isForeground)),
    [lifecycle],
  );
}

/**
 * Asks for an open payment's status at once, then at intervals until its polling period ends.
 * The result arrives through the live payment, and a failed request is simply repeated.
 * Returns whether the period is still running.
 */
export function usePaymentPolling(payment: Payment): boolean {
  const clock = useClock();
  const isOnline = useIsOnline();
  const check = useCall(checkPaymentContract);
  const [now, setNow] = useState(() => clock.now());
  const isPolling = isWithinPollingPeriod(payment, now);

  function poll() {
    setNow(clock.now());
    if (isOnline) {
      void check.run({ paymentId: payment.id });
    }
  }
  const pollFromEffect = useEffectEvent(poll);

  useReturnToApp(poll);
  useEffect(() => pollFromEffect(), [isOnline]);
  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    const timer = setInterval(() => pollFromEffect(), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling]);

  return isPolling;
}
