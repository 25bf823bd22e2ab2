import {
  addMobileContract,
  OTP_LENGTH,
  OTP_VALIDITY_MINUTES,
  verifyOtpContract,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  OtpInput,
  ResultScreen,
  Row,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useAction, useServices } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { SPACING } from '../../../theme';
import { formatMobile } from './formatMobile';
import { ResendOtpButton } from './ResendOtpButton';

export function EnterOtpScreen({ route, navigation }: ScreenProps<'EnterOtp'>) {
  const { mobile, purpose } = route.params;
  const { t } = useTranslation(['account', 'common']);
  const { auth, callables } = useServices();
  const showToast = useToast();
  const [code, setCode] = useState('');

  const verify = useAction(async (enteredCode: string) => {
    const proof = { mobile, code: enteredCode };
    if (purpose === 'sign_in') {
      const { customToken } = await callables.call(verifyOtpContract, proof);
      await auth.signInWithToken(customToken);
    } else {
      await callables.call(addMobileContract, proof);
      showToast(t('addMobile.added'));
      if (navigation.isFocused()) {
        navigation.popToTop();
      }
    }
  });

  function changeCode(nextCode: string) {
    setCode(nextCode);
    verify.clearError();
    if (nextCode.length === OTP_LENGTH && nextCode !== code) {
      void verify.run(nextCode);
    }
  }

  return (
    <ResultScreen
      tone="attention"
      icon="chatbubble-ellipses-outline"
      title={t('otp.title')}
      message={t('otp.sentTo')}
      onBack={navigation.goBack}
    >
      <Row gap="sm" isWrapping style={styles.recipient}>
        <Text variant="bodyStrong">{formatMobile(mobile)}</Text>
        <Button
          variant="link"
          label={t('common:change')}
          accessibilityLabel={t('otp.changeNumber')}
          onPress={navigation.goBack}
        />
      </Row>
      <Stack gap="lg">
        <OtpInput
          label={t('otp.label')}
          value={code}
          onChangeText={changeCode}
          error={verify.errorMessage}
          autoFocus
        />
        <Text variant="small" color="secondaryText" isCentered>
          {t('otp.validity', { minutes: OTP_VALIDITY_MINUTES })}
        </Text>
        <Button
          label={t('otp.verify')}
          isBusy={verify.isBusy}
          isDisabled={code.length < OTP_LENGTH}
          onPress={() => verify.run(code)}
        />
        <ResendOtpButton mobile={mobile} onSent={() => changeCode('')} />
      </Stack>
    </ResultScreen>
  );
}

const styles = StyleSheet.create({
  recipient: { justifyContent: 'center', marginTop: -SPACING.xl },
});
