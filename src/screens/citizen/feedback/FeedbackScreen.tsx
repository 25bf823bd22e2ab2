import { MAX_COMMENT_LENGTH, submitFeedbackContract } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconCircle,
  Notice,
  Screen,
  Stack,
  StarRating,
  Text,
  TextField,
  useToast,
} from '../../../components';
import { useApplication, useCall } from '../../../hooks';
import { useSavedInput } from '../../../hooks/useSavedInput';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { SPACING } from '../../../theme';
import { StatusBanner } from '../../shared/status/StatusBanner';

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const showToast = useToast();
  const { applicationId } = route.params;
  const application = useApplication(applicationId).data;
  const [rating, setRating] = useState(route.params.rating);
  const input = useSavedInput(`feedback/${applicationId}`);
  const submit = useCall(submitFeedbackContract);

  async function sendFeedback() {
    if (await submit.run({ applicationId, rating, comment: input.comment })) {
      await input.remove();
      showToast(t('feedback.thanks'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <Screen
      title={t('feedback.title')}
      subtitle={format.localize(application?.serviceName)}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <>
          {submit.errorMessage && (
            <Notice tone="error" message={submit.errorMessage} />
          )}
          <Button
            label={t('feedback.send')}
            isBusy={submit.isBusy}
            onPress={sendFeedback}
          />
        </>
      }
    >
      <Stack style={styles.rating}>
        <IconCircle icon="chatbubbles-outline" />
        <Text role="heading" variant="title" isCentered>
          {t('feedback.question')}
        </Text>
        <StarRating rating={rating} onChange={setRating} />
      </Stack>
      <TextField
        multiline
        label={t('feedback.comment')}
        hint={t('feedback.hint')}
        value={input.comment}
        maxLength={MAX_COMMENT_LENGTH}
        onChangeText={comment => input.update({ comment })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center', paddingVertical: SPACING.md },
});
