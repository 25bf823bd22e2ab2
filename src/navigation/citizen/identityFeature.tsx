import { IdentityCheckScreen } from '../../screens/citizen/identity/IdentityCheckScreen';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const identityFeature: Feature = {
  screens: (
    <RootStack.Screen name="IdentityCheck" component={IdentityCheckScreen} />
  ),
};
