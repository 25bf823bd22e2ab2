import { personSchema } from '@arzi/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ConfirmDialog, IconButton, Screen } from '../../../components';
import { FormFields } from '../../../components/form';
import { useAction } from '../../../hooks';
import { useBeneficiaries } from '../../../hooks/useBeneficiaries';
import { isBackAction } from '../../../navigation/isBackAction';
import type { ScreenProps } from '../../../navigation/stack';
import { ActionError } from '../../shared/signIn/ActionError';
import { usePersonForm } from '../apply/usePersonForm';

export function EditBeneficiaryScreen({
  route,
  navigation,
}: ScreenProps<'EditBeneficiary'>) {
  const { beneficiary } = route.params;
  const { t } = useTranslation(['apply', 'common']);
  const { saveBeneficiary, removeBeneficiary } = useBeneficiaries();
  const form = usePersonForm('beneficiary', beneficiary);
  const isEdited = useStore(form.store, state => state.isEdited);
  const [dialog, setDialog] = useState<'remove' | 'leave' | null>(null);

  // `popTo` is not a Back action, so it passes the guard below.
  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.popTo('Beneficiaries');
    }
  }
  usePreventRemove(isEdited, ({ data }) => {
    if (isBackAction(data.action)) {
      setDialog('leave');
    } else {
      navigation.dispatch(data.action);
    }
  });

  const save = useAction(async () => {
    const evaluation = form.validateFields();
    if (evaluation) {
      const person = personSchema.parse(evaluation.normalizedValues);
      await saveBeneficiary(person, beneficiary?.id);
      closeScreen();
    }
  });
  const remove = useAction(async (id: string) => {
    await removeBeneficiary(id);
    closeScreen();
  });

  return (
    <Screen
      title={beneficiary?.name ?? t('beneficiaries.add')}
      onBack={navigation.goBack}
      scrollRef={form.scrollRef}
      actions={
        beneficiary && (
          <IconButton
            icon="trash-outline"
            label={t('beneficiaries.remove')}
            onPress={() => setDialog('remove')}
          />
        )
      }
      footer={
        <>
          <ActionError error={save.error} />
          <Button
            label={t('common:save')}
            isBusy={save.isBusy}
            onPress={save.run}
          />
        </>
      }
    >
      <FormFields form={form} />
      {beneficiary && (
        <ConfirmDialog
          isVisible={dialog === 'remove'}
          isDestructive
          isBusy={remove.isBusy}
          title={t('beneficiaries.removeTitle', { name: beneficiary.name })}
          message={t('beneficiaries.removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => remove.run(beneficiary.id)}
          onCancel={() => setDialog(null)}
        >
          <ActionError error={remove.error} />
        </ConfirmDialog>
      )}
      <ConfirmDialog
        isVisible={dialog === 'leave'}
        isDestructive
        title={t('beneficiaries.leaveTitle')}
        confirmLabel={t('beneficiaries.leaveConfirm')}
        onConfirm={closeScreen}
        onCancel={() => setDialog(null)}
      />
    </Screen>
  );
}
