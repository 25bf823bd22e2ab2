import { acceptsFeedback, feedbackSchema, getFeedbackPath } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Stack, StarRating, Text } from '../../../components';
import {
  useAppNavigation,
  useApplication,
  useLiveDocument,
  useSession,
} from '../../../hooks';

/** Asks the applicant to rate a decided application, or shows the rating. */
export function FeedbackRow({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const application = useApplication(applicationId).data;
  const canRate =
    application?.applicantUid === uid && acceptsFeedback(application);
  const feedback = useLiveDocument(
    canRate ? getFeedbackPath(applicationId) : null,
    feedbackSchema,
  ).data;
  if (!canRate || feedback === undefined) {
    return null;
  }
  return (
    <Card>
      <Stack gap="xs" style={styles.content}>
        <Text variant="smallStrong">
          {t(feedback ? 'feedback.given' : 'feedback.question')}
        </Text>
        {feedback ? (
          <StarRating rating={feedback.rating} />
        ) : (
          <StarRating
            rating={0}
            onChange={rating =>
              navigation.navigate('Feedback', { applicationId, rating })
            }
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
