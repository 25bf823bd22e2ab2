import { personSchema } from '@arzi/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ConfirmDialog, IconButton, Screen } from '../../../components';
import { FormFields } from '../../../components/form';
import { useAction } from '../../../hooks';
import { useBeneficiaries } from '../../../hooks/useBeneficiaries';
import type { ScreenProps } from '../../../navigation/stack';
import { LeaveConfirmation } from '../../shared/LeaveConfirmation';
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
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Closes after the render that lifts the leave confirmation.
  useEffect(() => {
    if (isFinished && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const save = useAction(async () => {
    const evaluation = form.validateFields();
    if (evaluation) {
      const person = personSchema.parse(evaluation.normalizedValues);
      await saveBeneficiary(person, beneficiary?.id);
      setIsFinished(true);
    }
  });
  const remove = useAction(async (id: string) => {
    await removeBeneficiary(id);
    setIsFinished(true);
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
            onPress={() => setIsConfirmingRemoval(true)}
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
          isVisible={isConfirmingRemoval}
          isDestructive
          isBusy={remove.isBusy}
          title={t('beneficiaries.removeTitle', { name: beneficiary.name })}
          message={t('beneficiaries.removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => remove.run(beneficiary.id)}
          onCancel={() => setIsConfirmingRemoval(false)}
        >
          <ActionError error={remove.error} />
        </ConfirmDialog>
      )}
      <LeaveConfirmation hasUnsavedInput={isEdited && !isFinished} />
    </Screen>
  );
}
