import { useOptionalSession, usePreferences } from '../../hooks';
import { CitizenSignInScreen } from '../../screens/citizen/instance/CitizenSignInScreen';
import { InstancePickerScreen } from '../../screens/citizen/instance/InstancePickerScreen';
import { DeleteAccountScreen } from '../../screens/citizen/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/citizen/profile/EditProfileScreen';
import { SetUpProfileScreen } from '../../screens/citizen/profile/SetUpProfileScreen';
import {
  accountScreens,
  loadAccountScreen,
  signInScreens,
} from '../accountScreens';
import { AppNavigator } from '../AppNavigator';
import { RootStack } from '../stack';
import type { PendingLink } from '../usePendingLink';
import { alertsFeature } from './alertsFeature';
import { applyFeature } from './applyFeature';
import { CitizenTabs } from './CitizenTabs';
import { documentsFeature } from './documentsFeature';
import { identityFeature } from './identityFeature';
import { paymentsFeature } from './paymentsFeature';
import { trackingFeature } from './trackingFeature';

export const CITIZEN_FEATURES = [
  trackingFeature,
  applyFeature,
  identityFeature,
  paymentsFeature,
  alertsFeature,
  documentsFeature,
];

const LINK_PATHS = {
  ServiceDetail: 'services/:serviceId',
  Tracker: 'applications/:applicationId',
};

const switchInstanceScreen = (
  <RootStack.Screen name="SwitchInstance" component={InstancePickerScreen} />
);

const homeScreens = (
  <>
    <RootStack.Screen name="Home" component={CitizenTabs} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    {switchInstanceScreen}
    {accountScreens}
  </>
);

function useGateScreens() {
  const { tenantId } = usePreferences();
  const session = useOptionalSession();
  if (tenantId === null) {
    return (
      <RootStack.Screen
        name="ChooseInstance"
        component={InstancePickerScreen}
      />
    );
  }
  if (!session) {
    return (
      <>
        <RootStack.Screen name="SignIn" component={CitizenSignInScreen} />
        {switchInstanceScreen}
        {signInScreens}
      </>
    );
  }
  if (session.profileResource.data === undefined) {
    return loadAccountScreen;
  }
  return session.profile?.name ? null : (
    <RootStack.Screen name="SetUpProfile" component={SetUpProfileScreen} />
  );
}

export function CitizenNavigator({
  pendingLink,
}: {
  pendingLink: PendingLink;
}) {
  return (
    <AppNavigator
      features={CITIZEN_FEATURES}
      linkPaths={LINK_PATHS}
      pendingLink={pendingLink}
      gateScreens={useGateScreens()}
      homeScreens={homeScreens}
    />
  );
}
