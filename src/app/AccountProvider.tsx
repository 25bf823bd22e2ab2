import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  AccountScopeContext,
  useAppCore,
  usePreferences,
} from '../hooks/useAppCore';
import { CatalogueContext, useCatalogueSource } from '../hooks/useCatalogue';
import { useProfileSync } from '../hooks/useProfileSync';
import { SessionContext, useSessionSource } from '../hooks/useSession';
import type { Feature } from '../navigation/feature';
import { createAccountScope } from '../stores/accountScope';
import type { Account } from '../stores/sessionStore';

/** A citizen chooses a tenant; a staff account belongs to one. */
export type TenantSource = 'preferences' | 'claims';

interface SessionProps extends PropsWithChildren {
  account: Account | null;
}

interface Props extends SessionProps {
  features: Feature[];
  tenantSource: TenantSource;
}

function SessionProvider({ account, children }: SessionProps) {
  const session = useSessionSource(account);
  useProfileSync(session);
  return <SessionContext value={session}>{children}</SessionContext>;
}

function CatalogueProvider({
  tenantId,
  children,
}: PropsWithChildren<{ tenantId: string | null }>) {
  const catalogue = useCatalogueSource(tenantId);
  return <CatalogueContext value={catalogue}>{children}</CatalogueContext>;
}

/** Must be remounted when `account.uid` changes. */
export function AccountProvider({
  account,
  features,
  tenantSource,
  children,
}: Props) {
  const core = useAppCore();
  const preferences = usePreferences();
  const [scope] = useState(
    () =>
      account &&
      createAccountScope(
        core,
        account.uid,
        features.flatMap(feature => feature.outboxHandlers ?? []),
      ),
  );
  useEffect(() => scope?.startScope(), [scope]);

  const tenantId =
    tenantSource === 'claims'
      ? (account?.claims?.tenantId ?? null)
      : preferences.tenantId;

  return (
    <AccountScopeContext value={scope}>
      <SessionProvider account={account}>
        <CatalogueProvider tenantId={tenantId}>{children}</CatalogueProvider>
      </SessionProvider>
    </AccountScopeContext>
  );
}
