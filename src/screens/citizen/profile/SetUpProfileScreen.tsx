import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  IconButton,
  Screen,
  Text,
} from '../../../components';
import { useSignOut } from '../../../hooks/useSignOut';
import type { ScreenProps } from '../../../navigation/stack';
import { ActionError } from '../../shared/signIn/ActionError';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

/** The navigator replaces this screen as soon as the profile has a name. */
export function SetUpProfileScreen({
  navigation,
}: ScreenProps<'SetUpProfile'>) {
  const { t } = useTranslation(['account', 'common']);
  const { form, save } = useProfileForm();
  const signOut = useSignOut();
  const [isIdentityNext, setIsIdentityNext] = useState(false);

  const submit = form.handleSubmit(async values => {
    if ((await save.run(values)) && isIdentityNext) {
      navigation.navigate('IdentityCheck');
    }
  });

  return (
    <Screen
      title={t('setUp.title')}
      actions={
        <IconButton
          icon="log-out-outline"
          label={t('signOut.action')}
          onPress={signOut.run}
        />
      }
      footer={
        <>
          <ActionError error={save.error} />
          <Button
            label={t('common:continue')}
            isBusy={save.isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('setUp.message')}</Text>
      <ProfileFields form={form} />
      <Checkbox
        label={t('setUp.addIdentity')}
        isChecked={isIdentityNext}
        onChange={setIsIdentityNext}
      />
    </Screen>
  );
}
