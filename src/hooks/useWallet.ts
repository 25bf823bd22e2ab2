import { walletSchema } from '@arzi/domain';
import { useLiveDocument } from './useLiveDocument';
import { useSession } from './useSession';

/** The operator's wallet. `balancePaise` is undefined until known, and 0 before the first top-up. */
export function useWallet() {
  const { uid, isOperator } = useSession();
  const resource = useLiveDocument(
    isOperator ? `wallets/${uid}` : null,
    walletSchema,
  );
  return {
    resource,
    balancePaise: resource.data === null ? 0 : resource.data?.balancePaise,
  };
}
