import { compileForm, evaluateForm } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Sheet } from '../../../components';
import { ReasonFields, type ReasonedAction } from '../decision/ReasonFields';
import type { DecisionInput } from '../decision/useDecisionInput';
import type { Task } from '../decision/useStepForm';
import { getWording } from '../decision/useTaskLabels';

interface Props {
  task: Task;
  action: ReasonedAction;
  input: DecisionInput;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks for the reason of a return, a rejection or a send-back, and confirms it. */
export function ReasonDialog({ task, action, input, ...callbacks }: Props) {
  const { t } = useTranslation('tasks');
  const { application, serviceVersion } = task;
  const { hiddenKeys } = evaluateForm(
    compileForm(serviceVersion),
    application.data,
    { today: application.submittedOn },
  );
  const reasonFields = (
    <ReasonFields
      action={action}
      input={input}
      serviceVersion={serviceVersion}
      fields={serviceVersion.fields.filter(
        ({ key }) => !hiddenKeys.includes(key),
      )}
    />
  );

  if (action === 'reject') {
    const wording =
      getWording(action, application) === 'dismiss' ? 'dismiss' : 'reject';
    return (
      <ConfirmDialog
        {...callbacks}
        isVisible
        isDestructive
        title={t(`confirm.${wording}Title`)}
        message={t('confirm.order', { name: application.beneficiary.name })}
        confirmLabel={t(`confirm.${wording}`)}
      >
        {reasonFields}
      </ConfirmDialog>
    );
  }
  return (
    <Sheet isVisible title={t(`action.${action}`)} onClose={callbacks.onCancel}>
      {reasonFields}
      <Button label={t(`confirm.${action}`)} onPress={callbacks.onConfirm} />
    </Sheet>
  );
}
