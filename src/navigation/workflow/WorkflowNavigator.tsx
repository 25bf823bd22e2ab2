import { useOptionalSession } from '../../hooks';
import { NoRoleScreen } from '../../screens/workflow/profile/NoRoleScreen';
import { WorkflowSignInScreen } from '../../screens/workflow/profile/WorkflowSignInScreen';
import {
  accountScreens,
  loadAccountScreen,
  signInScreens,
} from '../accountScreens';
import { AppNavigator } from '../AppNavigator';
import { RootStack } from '../stack';
import type { PendingLink } from '../usePendingLink';
import { alertsFeature } from './alertsFeature';
import { documentsFeature } from './documentsFeature';
import { reportsFeature } from './reportsFeature';
import { tasksFeature } from './tasksFeature';
import { WorkflowTabs } from './WorkflowTabs';

export const WORKFLOW_FEATURES = [
  tasksFeature,
  reportsFeature,
  alertsFeature,
  documentsFeature,
];

const LINK_PATHS = { TaskDetail: 'tasks/:applicationId' };

const homeScreens = (
  <>
    <RootStack.Screen name="Home" component={WorkflowTabs} />
    {accountScreens}
  </>
);

function useGateScreens() {
  const session = useOptionalSession();
  if (!session) {
    return (
      <>
        <RootStack.Screen name="SignIn" component={WorkflowSignInScreen} />
        {signInScreens}
      </>
    );
  }
  if (session.staffResource.data === undefined) {
    return loadAccountScreen;
  }
  const hasDeskRole =
    session.isAdministrator || session.staff?.queueKeys.length;
  return hasDeskRole ? null : (
    <RootStack.Screen name="NoRole" component={NoRoleScreen} />
  );
}

export function WorkflowNavigator({
  pendingLink,
}: {
  pendingLink: PendingLink;
}) {
  return (
    <AppNavigator
      features={WORKFLOW_FEATURES}
      linkPaths={LINK_PATHS}
      pendingLink={pendingLink}
      gateScreens={useGateScreens()}
      homeScreens={homeScreens}
    />
  );
}
