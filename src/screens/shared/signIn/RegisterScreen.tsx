import { MIN_PASSWORD_LENGTH } from '@arzi/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Stack, Text } from '../../../components';
import { useAction, useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { StatusBanner } from '../status/StatusBanner';
import { ActionError } from './ActionError';
import { EmailField } from './EmailField';
import { FormTextField } from './FormTextField';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>) {
  const { t } = useTranslation('account');
  const { auth } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const register = useAction(async (email: string, password: string) => {
    await auth.registerAccount(email, password);
    await auth.sendVerificationEmail();
  });
  const submit = handleSubmit(({ email, password }) =>
    register.run(email.trim(), password),
  );
  const lengthValues = { length: MIN_PASSWORD_LENGTH };

  return (
    <Screen
      title={t('register.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <Button
          label={t('register.action')}
          isBusy={register.isBusy}
          onPress={submit}
        />
      }
    >
      <Stack gap="lg">
        <Text color="secondaryText">{t('register.message')}</Text>
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('password.newLabel')}
          hint={t('password.hint', lengthValues)}
          isPassword
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submit()}
          findError={text =>
            text.length < MIN_PASSWORD_LENGTH
              ? t('password.tooShort', lengthValues)
              : undefined
          }
        />
        <ActionError error={register.error} />
      </Stack>
    </Screen>
  );
}
