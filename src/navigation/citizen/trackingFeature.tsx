import { ServiceDetailScreen } from '../../screens/citizen/catalogue/ServiceDetailScreen';
import { FeedbackScreen } from '../../screens/citizen/feedback/FeedbackScreen';
import { AcknowledgementScreen } from '../../screens/citizen/tracking/AcknowledgementScreen';
import { AppealScreen } from '../../screens/citizen/tracking/AppealScreen';
import { TrackerScreen } from '../../screens/citizen/tracking/TrackerScreen';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const trackingFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen name="ServiceDetail" component={ServiceDetailScreen} />
      <RootStack.Screen
        name="Acknowledgement"
        component={AcknowledgementScreen}
      />
      <RootStack.Screen name="Tracker" component={TrackerScreen} />
      <RootStack.Screen name="Appeal" component={AppealScreen} />
      <RootStack.Screen name="Feedback" component={FeedbackScreen} />
    </>
  ),
};
