import { claimApplicationContract, parseAccessCode } from '@arzi/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconCircle,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useCall, useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { SPACING } from '../../../theme';
import { ActionError } from '../../shared/signIn/ActionError';
import { formatMobile } from '../../shared/signIn/formatMobile';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { AccessCodeField } from './AccessCodeField';

export function ClaimApplicationScreen({
  navigation,
}: ScreenProps<'ClaimApplication'>) {
  const { t } = useTranslation('operator');
  const showToast = useToast();
  const { mobile } = useSession().account;
  const claim = useCall(claimApplicationContract);
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });

  const submit = handleSubmit(async ({ code }) => {
    const claimCode = parseAccessCode(code);
    const response = claimCode && (await claim.run({ claimCode }));
    if (response) {
      showToast(t('claim.done'));
      if (navigation.isFocused()) {
        navigation.replace('Tracker', response);
      }
    }
  });

  if (!mobile) {
    return (
      <Screen title={t('claim.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="call-outline"
          title={t('claim.needsMobile')}
          message={t('claim.needsMobileMessage')}
          action={{
            label: t('claim.addMobile'),
            onPress: () => navigation.navigate('AddMobile'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('claim.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <>
          <ActionError error={claim.error} />
          <Button
            label={t('claim.submit')}
            isBusy={claim.isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <Stack style={styles.introduction}>
        <IconCircle icon="reader-outline" />
        <Text color="secondaryText" isCentered>
          {t('claim.intro', { mobile: formatMobile(mobile) })}
        </Text>
      </Stack>
      <AccessCodeField
        control={control}
        name="code"
        label={t('claim.code')}
        hint={t('claim.hint')}
        onSubmit={submit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: SPACING.md },
});
