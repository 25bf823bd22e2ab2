import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  Notice,
  Screen,
  useToast,
} from '../../../components';
import { useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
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
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) =>
    setLeaveAction(data.action),
  );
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
      <ConfirmDialog
        isVisible={leaveAction !== null}
        title={t('details.leaveTitle')}
        confirmLabel={t('details.leaveConfirm')}
        isDestructive
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
