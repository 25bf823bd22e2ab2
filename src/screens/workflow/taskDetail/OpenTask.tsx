import {
  MAX_COMMENT_LENGTH,
  listAllowedActions,
  type OfficialAction,
} from '@arzi/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SectionTitle, Skeleton, TextField } from '../../../components';
import { FormFields } from '../../../components/form';
import { useAccountStore } from '../../../hooks';
import {
  getDecisionDrafts,
  type DecisionDraft,
} from '../../../stores/decisionDrafts';
import { ActionError } from '../../shared/signIn/ActionError';
import type { ReasonedAction } from '../decision/ReasonFields';
import { DecisionButtons } from './DecisionButtons';
import { ReasonDialog } from './ReasonDialog';
import { TaskLayout, type TaskTab } from './TaskLayout';
import { TaskPlaceholder } from './TaskPlaceholder';
import { useDecision, type DecisionCallbacks } from './useDecision';
import type { LoadedTask } from './useTask';

interface Props extends DecisionCallbacks {
  task: LoadedTask;
  notices: ReactNode;
}

function DecisionView({
  task,
  notices,
  draft,
  ...callbacks
}: Props & { draft: DecisionDraft | null }) {
  const { t } = useTranslation('tasks');
  const [tab, setTab] = useState<TaskTab>('application');
  const [dialogAction, setDialogAction] = useState<ReasonedAction | null>(null);
  const { form, input, eSignModal, error, busyAction, sendDecision } =
    useDecision(task, draft, callbacks);
  const actions = listAllowedActions(task.serviceVersion, task.application);

  function startAction(action: OfficialAction) {
    if (action !== 'approve' && action !== 'forward') {
      input.clearError();
      setDialogAction(action);
    } else if (!sendDecision(action) && tab !== 'application') {
      setTab('application');
      // The fields can take focus only once their tab has rendered.
      requestAnimationFrame(() => form.validateFields());
    }
  }

  return (
    <>
      <TaskLayout
        task={task}
        tab={tab}
        onSelectTab={setTab}
        notices={notices}
        scrollRef={form.scrollRef}
        footer={
          <>
            <ActionError error={error} />
            <DecisionButtons
              task={task}
              actions={actions.filter(action => action !== 'sendBack')}
              busyAction={busyAction}
              onPress={startAction}
            />
          </>
        }
      >
        <SectionTitle title={t('decision.title')} />
        {form.fields.length > 0 && <FormFields form={form} />}
        <TextField
          multiline
          label={t('decision.comment')}
          placeholder={t('decision.commentPlaceholder')}
          maxLength={MAX_COMMENT_LENGTH}
          value={input.comment}
          onChangeText={input.changeComment}
        />
        {actions.includes('sendBack') && (
          <Button
            variant="secondary"
            icon="return-up-back-outline"
            label={t('action.sendBack')}
            isBusy={busyAction === 'sendBack'}
            isDisabled={busyAction !== null}
            onPress={() => startAction('sendBack')}
          />
        )}
      </TaskLayout>
      {dialogAction && (
        <ReasonDialog
          task={task}
          action={dialogAction}
          input={input}
          onConfirm={() => {
            if (sendDecision(dialogAction)) {
              setDialogAction(null);
            }
          }}
          onCancel={() => setDialogAction(null)}
        />
      )}
      {eSignModal}
    </>
  );
}

/** A task that this official can decide. The form mounts once the unsent draft has been read. */
export function OpenTask(props: Props) {
  const { id, currentStepId } = props.task.application;
  const { readDraft } = useAccountStore(getDecisionDrafts);
  const [draft, setDraft] = useState<DecisionDraft | null>();

  useEffect(() => {
    void readDraft({ id, currentStepId }).then(setDraft);
  }, [readDraft, id, currentStepId]);

  return draft === undefined ? (
    <TaskPlaceholder>
      <Skeleton />
    </TaskPlaceholder>
  ) : (
    <DecisionView {...props} draft={draft} />
  );
}
