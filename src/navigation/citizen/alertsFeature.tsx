import { SubscriptionsScreen } from '../../screens/citizen/alerts/SubscriptionsScreen';
import { PushReceiver } from '../../screens/shared/alerts/PushReceiver';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const alertsFeature: Feature = {
  screens: (
    <RootStack.Screen name="Subscriptions" component={SubscriptionsScreen} />
  ),
  Background: () => <PushReceiver audience="citizen" />,
};
