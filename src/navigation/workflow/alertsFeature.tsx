import { PushReceiver } from '../../screens/shared/alerts/PushReceiver';
import type { Feature } from '../feature';

export const alertsFeature: Feature = {
  Background: () => <PushReceiver audience="workflow" />,
};
