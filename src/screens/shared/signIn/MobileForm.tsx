import { parseMobileNumber, requestOtpContract } from '@arzi/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAppNavigation, useCall, usePreferences } from '../../../hooks';
import type { StackParams } from '../../../navigation/stack';
import { ActionError } from './ActionError';
import { FormTextField } from './FormTextField';

/** Asks for a mobile number, sends it an OTP and opens the code screen. */
export function MobileForm({
  purpose,
}: Pick<StackParams['EnterOtp'], 'purpose'>) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { language } = usePreferences();
  const requestOtp = useCall(requestOtpContract);
  const { control, handleSubmit } = useForm({ defaultValues: { mobile: '' } });

  const submit = handleSubmit(async values => {
    const mobile = parseMobileNumber(values.mobile);
    if (mobile && (await requestOtp.run({ mobile, language }))) {
      navigation.navigate('EnterOtp', { mobile, purpose });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="mobile"
        label={t('mobile.label')}
        hint={t('mobile.hint')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
        findError={text =>
          parseMobileNumber(text) ? undefined : t('mobile.invalid')
        }
      />
      <ActionError error={requestOtp.error} />
      <Button
        label={t('mobile.sendCode')}
        isBusy={requestOtp.isBusy}
        onPress={submit}
      />
    </>
  );
}
