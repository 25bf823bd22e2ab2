import {
  useEffect,
  useLayoutEffect,
  useState,
  type ComponentType,
} from 'react';
import { useStore } from 'zustand';
import { DesignProvider } from '../components';
import { AppCoreContext } from '../hooks/useAppCore';
import { createI18n } from '../i18n';
import type { Feature } from '../navigation/feature';
import { usePendingLink, type PendingLink } from '../navigation/usePendingLink';
import { createAppCore } from '../stores/appCore';
import { AccountProvider, type TenantSource } from './AccountProvider';
import type { AppDependencies } from './dependencies';
import { ErrorBoundary } from './ErrorBoundary';

interface Props {
  dependencies: AppDependencies;
  features: Feature[];
  tenantSource: TenantSource;
  Navigator: ComponentType<{ pendingLink: PendingLink }>;
}

export function AppRoot({
  dependencies,
  features,
  tenantSource,
  Navigator,
}: Props) {
  const [core] = useState(() => createAppCore(dependencies));
  const [i18n] = useState(() => createI18n('en'));
  const { isLoaded, language } = useStore(core.preferences);
  const account = useStore(core.session, state => state.account);
  const pendingLink = usePendingLink(dependencies.device.links);

  useEffect(() => core.startCore(), [core]);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    core.services.auth.setEmailLanguage(language);
  }, [core, i18n, language]);

  return (
    <AppCoreContext value={core}>
      <DesignProvider i18n={i18n}>
        {isLoaded && account !== undefined && (
          // The key discards all screen state when the account changes.
          <AccountProvider
            key={account?.uid}
            account={account}
            features={features}
            tenantSource={tenantSource}
          >
            <ErrorBoundary crashReporter={dependencies.crashReporter}>
              <Navigator pendingLink={pendingLink} />
            </ErrorBoundary>
          </AccountProvider>
        )}
      </DesignProvider>
    </AppCoreContext>
  );
}
