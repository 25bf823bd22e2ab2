import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ResultScreen, Screen, Stack, Text } from '../../../components';
import { useAction, useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { StatusBanner } from '../status/StatusBanner';
import { ActionError } from './ActionError';
import { EmailField } from './EmailField';

export function ResetPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('account');
  const { auth } = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: route.params.email },
  });
  const sendLink = useAction(async (email: string) => {
    await auth.sendPasswordReset(email);
    setSentTo(email);
  });
  const submit = handleSubmit(({ email }) => sendLink.run(email.trim()));

  if (sentTo) {
    return (
      <ResultScreen
        tone="success"
        icon="mail-open-outline"
        title={t('reset.sentTitle')}
        message={t('reset.sentMessage', { email: sentTo })}
        footer={
          <Button label={t('reset.backToSignIn')} onPress={navigation.goBack} />
        }
      />
    );
  }
  return (
    <Screen
      title={t('reset.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <Button
          label={t('reset.action')}
          isBusy={sendLink.isBusy}
          onPress={submit}
        />
      }
    >
      <Stack gap="lg">
        <Text color="secondaryText">{t('reset.message')}</Text>
        <EmailField
          control={control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        <ActionError error={sendLink.error} />
      </Stack>
    </Screen>
  );
}
