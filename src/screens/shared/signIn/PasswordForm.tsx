import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAction, useAppNavigation, useServices } from '../../../hooks';
import { ActionError } from './ActionError';
import { EmailField } from './EmailField';
import { FormTextField } from './FormTextField';

export function PasswordForm() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const signIn = useAction(useServices().auth.signInWithPassword);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit(({ email, password }) =>
    signIn.run(email.trim(), password),
  );

  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password.label')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        findError={text => (text ? undefined : t('password.required'))}
      />
      <ActionError error={signIn.error} />
      <Button
        label={t('signIn.action')}
        isBusy={signIn.isBusy}
        onPress={submit}
      />
      <Button
        variant="link"
        label={t('reset.link')}
        onPress={() =>
          navigation.navigate('ResetPassword', { email: getValues('email') })
        }
      />
      <Button
        variant="secondary"
        label={t('register.title')}
        onPress={() => navigation.navigate('Register')}
      />
    </>
  );
}
