import { useEffect, useState } from 'react';
import useSWR, { SWRConfig } from 'swr';
import type { AuthUser } from '../../../src/services/authService';
import { Button } from '../components/Button';
import { ErrorNotice, Loading } from '../components/states';
import { NoRolePage } from '../signIn/NoRolePage';
import { SignInLayout } from '../signIn/SignInLayout';
import { SignInPage } from '../signIn/SignInPage';
import { WorkspaceContext, useServices } from './contexts';
import { Shell } from './Shell';

const SWR_OPTIONS = {
  // One cache for each account.
  provider: () => new Map(),
  dedupingInterval: 0,
  shouldRetryOnError: false,
};

function LoadingPage() {
  return (
    <SignInLayout title="Opening Studio">
      <Loading />
    </SignInLayout>
  );
}

function Account({ user }: { user: AuthUser }) {
  const { auth, catalogue } = useServices();
  const {
    data: workspace,
    error,
    isValidating,
    mutate,
  } = useSWR('workspace', async () => {
    // A role that was granted since sign-in is not in the ID token yet.
    await auth.refreshUser();
    return catalogue.readWorkspace(user.uid);
  });
  const reloadWorkspace = () => mutate();

  if (workspace) {
    return (
      <WorkspaceContext value={{ ...workspace, reloadWorkspace }}>
        <Shell />
      </WorkspaceContext>
    );
  }
  if (workspace === null) {
    return (
      <NoRolePage
        user={user}
        isChecking={isValidating}
        onCheck={reloadWorkspace}
      />
    );
  }
  if (error && !isValidating) {
    return (
      <SignInLayout title="Studio could not be opened">
        <ErrorNotice error={error} />
        <Button variant="primary" onClick={reloadWorkspace}>
          Try again
        </Button>
        <Button onClick={auth.signOut}>Sign out</Button>
      </SignInLayout>
    );
  }
  return <LoadingPage />;
}

export function App() {
  const { auth } = useServices();
  const [user, setUser] = useState<AuthUser | null>();
  useEffect(() => auth.watchUser(setUser), [auth]);

  if (user === undefined) {
    return <LoadingPage />;
  }
  return user === null ? (
    <SignInPage />
  ) : (
    <SWRConfig key={user.uid} value={SWR_OPTIONS}>
      <Account user={user} />
    </SWRConfig>
  );
}
