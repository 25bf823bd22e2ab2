import { useState } from 'react';
import { ESignModal, type ESignRequest, type ESignResult } from './ESignModal';

interface PendingSignature {
  request: ESignRequest;
  resolve(result: ESignResult): void;
}

/** Render `eSignModal` in the screen. `requestSignature` opens it, and never rejects. */
export function useESign() {
  const [pending, setPending] = useState<PendingSignature | null>(null);

  function requestSignature(request: ESignRequest): Promise<ESignResult> {
    if (pending !== null) {
      return Promise.resolve({ status: 'cancelled' });
    }
    return new Promise(resolve => setPending({ request, resolve }));
  }

  const eSignModal = pending && (
    <ESignModal
      request={pending.request}
      onFinish={result => {
        setPending(null);
        pending.resolve(result);
      }}
    />
  );
  return { requestSignature, isSigning: pending !== null, eSignModal };
}
