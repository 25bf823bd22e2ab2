import { ServiceDetailScreen } from '../../screens/citizen/catalogue/ServiceDetailScreen';
import { FeedbackScreen } from '../../screens/citizen/feedback/FeedbackScreen';
import { AcknowledgementScreen } from '../../screens/citizen/tracking/AcknowledgementScreen';
import { AnswersScreen } from '../../screens/citizen/tracking/AnswersScreen';
import { AppealScreen } from '../../screens/citizen/tracking/AppealScreen';
import { replyOutboxHandler } from '../../screens/citizen/tracking/replyOutboxHandler';
import { ReplyScreen } from '../../screens/citizen/tracking/ReplyScreen';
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
      <RootStack.Screen name="Answers" component={AnswersScreen} />
      <RootStack.Screen name="Reply" component={ReplyScreen} />
      <RootStack.Screen name="Appeal" component={AppealScreen} />
      <RootStack.Screen name="Feedback" component={FeedbackScreen} />
    </>
  ),
  outboxHandlers: [replyOutboxHandler],
};
