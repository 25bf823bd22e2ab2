import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, useToast } from '../../../components';
import { useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { LeaveConfirmation } from '../../shared/LeaveConfirmation';
import { ActionError } from '../../shared/signIn/ActionError';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['account', 'common']);
  const { profile } = useSession();
  const { form, save } = useProfileForm();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);

  // Closes after the render that lifts the leave confirmation.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submit = form.handleSubmit(async values => {
    if (await save.run(values)) {
      showToast(t('details.saved'));
      setIsSaved(true);
    }
  });

  return (
    <Screen
      title={t('details.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <>
          <ActionError error={save.error} />
          <Button
            label={t('common:save')}
            isBusy={save.isBusy}
            onPress={submit}
          />
        </>
      }
    >
      {profile?.identityVerified && (
        <Notice tone="info" message={t('details.identityWarning')} />
      )}
      <ProfileFields form={form} />
      <LeaveConfirmation hasUnsavedInput={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
