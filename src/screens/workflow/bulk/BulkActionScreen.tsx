import {
  MAX_COMMENT_LENGTH,
  needsOfficialForm,
  type ServiceVersion,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Button,
  ConfirmDialog,
  Notice,
  Screen,
  SectionTitle,
  TextField,
} from '../../../components';
import { FormFields } from '../../../components/form';
import { useAppNavigation, useApplicationVersion } from '../../../hooks';
import type { TaskParams } from '../../../navigation/params/tasks';
import type { ScreenProps } from '../../../navigation/stack';
import { LeaveConfirmation } from '../../shared/LeaveConfirmation';
import { ActionError } from '../../shared/signIn/ActionError';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { needsSignature } from '../decision/actions';
import { ReasonFields } from '../decision/ReasonFields';
import { useDecisionInput } from '../decision/useDecisionInput';
import { useStepForm } from '../decision/useStepForm';
import { getWording, useTaskLabels } from '../decision/useTaskLabels';
import { SelectedTasks } from './SelectedTasks';
import { useBulkDecision } from './useBulkDecision';

type Props = TaskParams['BulkAction'] & { serviceVersion: ServiceVersion };

function BulkActionForm({
  action,
  tasks,
  earlierInput,
  serviceVersion,
}: Props) {
  const { t } = useTranslation(['bulk', 'tasks']);
  const navigation = useAppNavigation();
  const { describeTask } = useTaskLabels();
  const [application] = tasks;
  // The form's rules are shown for the first task; the server runs them for each.
  const firstTask = { application, serviceVersion, officialData: {} };
  const form = useStepForm(firstTask, earlierInput?.formData ?? {});
  const input = useDecisionInput(firstTask, earlierInput?.comment);
  const { sending, eSignModal } = useBulkDecision(tasks, serviceVersion);
  const [isConfirming, setIsConfirming] = useState(false);

  const isFormEdited = useStore(form.store, state => state.isEdited);
  const hasInput = isFormEdited || input.comment !== '';

  const wording = getWording(action, application);
  const label = t(`action.${wording}`, { taskCount: tasks.length });
  const sharedFields = form.fields.filter(({ type }) => type !== 'file');
  const needsFile =
    needsOfficialForm(action) &&
    form.fields.some(field => field.type === 'file' && field.required);

  function validateDecision() {
    const fields = input.validateInput(action);
    const formData = needsOfficialForm(action)
      ? form.validateFields(sharedFields)?.normalizedValues
      : {};
    return fields && formData ? { fields, formData } : null;
  }

  function sendDecision() {
    const decision = validateDecision();
    setIsConfirming(false);
    if (decision) {
      void sending.run(decision.fields, decision.formData);
    }
  }

  return (
    <Screen
      background="muted"
      title={t('title')}
      subtitle={describeTask(application, serviceVersion)}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      scrollRef={form.scrollRef}
      footer={
        <>
          <ActionError error={sending.error} />
          <Button
            label={label}
            variant={action === 'reject' ? 'danger' : 'primary'}
            isBusy={sending.isBusy}
            isDisabled={needsFile}
            onPress={() => setIsConfirming(validateDecision() !== null)}
          />
        </>
      }
    >
      {needsFile && <Notice tone="attention" message={t('needsFile')} />}
      <SelectedTasks tasks={tasks} />
      <SectionTitle title={t('sharedDecision')} />
      {action === 'approve' || action === 'forward' ? (
        <>
          {sharedFields.length > 0 && (
            <FormFields form={form} fields={sharedFields} />
          )}
          <TextField
            multiline
            label={t('tasks:decision.comment')}
            hint={t('tasks:decision.internal')}
            maxLength={MAX_COMMENT_LENGTH}
            value={input.comment}
            onChangeText={input.changeComment}
          />
        </>
      ) : (
        <ReasonFields
          action={action}
          input={input}
          serviceVersion={serviceVersion}
          fields={serviceVersion.fields}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={action === 'reject'}
        title={t('confirmTitle', { action: label })}
        message={t('confirmMessage', { count: tasks.length })}
        confirmLabel={t(
          needsSignature(action, serviceVersion)
            ? 'tasks:action.signAndApprove'
            : 'confirm',
        )}
        onConfirm={sendDecision}
        onCancel={() => setIsConfirming(false)}
      />
      <LeaveConfirmation hasUnsavedInput={hasInput && !sending.isBusy} />
      {eSignModal}
    </Screen>
  );
}

export function BulkActionScreen({
  route,
  navigation,
}: ScreenProps<'BulkAction'>) {
  const { t } = useTranslation('bulk');
  const version = useApplicationVersion(route.params.tasks[0]);
  return version.data ? (
    <BulkActionForm {...route.params} serviceVersion={version.data} />
  ) : (
    <Screen background="muted" title={t('title')} onBack={navigation.goBack}>
      <ResourceFallback resource={version} />
    </Screen>
  );
}
