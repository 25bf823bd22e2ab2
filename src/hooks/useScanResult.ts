import {
  parseQrCode,
  verifyDocumentContract,
  verifyQrContent,
  type ScanResult,
} from '@arzi/domain';
import { useEffect, useState } from 'react';
import { useClock, useIsOnline, useServices } from './useAppCore';
import { useCatalogue } from './useCatalogue';

/** After this the offline result is shown; a later answer still replaces it. */
const SERVER_TIMEOUT_MS = 10_000;

const NO_PERMISSIONS = {
  applicationId: null,
  canRevoke: false,
  canRedeem: false,
};

export interface ScanCheck {
  /** Undefined while the check runs, or when it has failed. */
  result: ScanResult | undefined;
  /** The result rests on the signature alone. */
  isOffline: boolean;
  errorMessage: string | undefined;
  retry(): void;
  setResult(result: ScanResult): void;
}

/** Asks the server, and falls back to the cached public keys when it gives no answer. */
export function useScanResult(qrContent: string): ScanCheck {
  const { callables } = useServices();
  const { tenants } = useCatalogue();
  const clock = useClock();
  const isOnline = useIsOnline();
  const [onlineResult, setOnlineResult] = useState<ScanResult>();
  const [offlineResult, setOfflineResult] = useState<ScanResult>();
  const [hasServerFailed, setHasServerFailed] = useState(false);

  // A code that does not parse is decided here, so other apps' codes never leave the phone.
  const isDecidedLocally = typeof parseQrCode(qrContent) === 'string';
  const shouldAskServer =
    isOnline && !isDecidedLocally && !hasServerFailed && !onlineResult;

  useEffect(() => {
    if (!shouldAskServer) {
      return undefined;
    }
    const markFailure = () => setHasServerFailed(true);
    const timer = setTimeout(markFailure, SERVER_TIMEOUT_MS);
    callables
      .call(verifyDocumentContract, { qrContent })
      .then(
        result => setOnlineResult(current => current ?? result),
        markFailure,
      );
    return () => clearTimeout(timer);
  }, [callables, qrContent, shouldAskServer]);

  const cachedTenants = tenants.data;
  useEffect(() => {
    if (cachedTenants || isDecidedLocally) {
      void verifyQrContent(
        qrContent,
        async id => cachedTenants?.find(tenant => tenant.id === id),
        clock.now(),
      ).then(verification =>
        setOfflineResult({ ...verification, ...NO_PERMISSIONS }),
      );
    }
  }, [qrContent, cachedTenants, isDecidedLocally, clock]);

  return {
    result: onlineResult ?? (shouldAskServer ? undefined : offlineResult),
    isOffline: !onlineResult && !isDecidedLocally,
    errorMessage: shouldAskServer ? undefined : tenants.errorMessage,
    retry() {
      setHasServerFailed(false);
      tenants.refresh();
    },
    setResult: setOnlineResult,
  };
}
