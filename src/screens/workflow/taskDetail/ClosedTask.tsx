import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, Notice } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { getWording, useTaskLabels } from '../decision/useTaskLabels';
import { TaskLayout, type TaskTab } from './TaskLayout';
import type { LoadedTask } from './useTask';

const DECISION_ACTIONS = { approved: 'approve', rejected: 'reject' } as const;

function AccessNotice({ task }: { task: LoadedTask }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const { getRoleName } = useTaskLabels();
  const { access, application } = task;
  const { decision, assigneeRole, status } = application;

  if (access === 'queued' || access === 'conflictOfInterest') {
    return (
      <Notice
        tone={access === 'queued' ? 'info' : 'attention'}
        title={t(`${access}.title`)}
        message={t(`${access}.message`)}
      />
    );
  }
  if (decision) {
    const wording =
      decision.outcome === 'withdrawn'
        ? 'withdraw'
        : getWording(DECISION_ACTIONS[decision.outcome], application);
    return (
      <Notice
        tone={decision.outcome === 'approved' ? 'success' : 'neutral'}
        title={`${t(`history.${wording}`)} · ${format.date(decision.at)}`}
        message={decision.comment}
      />
    );
  }
  const waitingKey =
    status === 'awaiting_payment' || status === 'query_raised'
      ? status
      : 'lookup';
  return (
    <Notice
      tone="neutral"
      icon="eye-outline"
      title={t('readOnly.title')}
      message={
        assigneeRole
          ? t('readOnly.official', { role: getRoleName(assigneeRole) })
          : t(`readOnly.${waitingKey}`)
      }
    />
  );
}

interface Props {
  task: LoadedTask;
  notices: ReactNode;
  onOpenNext(): void;
}

/** An application on which this official cannot act. */
export function ClosedTask({ task, notices, onOpenNext }: Props) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<TaskTab>('application');
  const scrollRef = useRef<ScrollView>(null);
  const documentId = task.application.documentIds.output;

  const footer = (documentId ?? task.nextTaskId) && (
    <>
      {documentId && (
        <Button
          variant={task.nextTaskId ? 'secondary' : 'primary'}
          icon="document-text-outline"
          label={t('detail.viewDocument')}
          onPress={() => navigation.navigate('Document', { documentId })}
        />
      )}
      {task.nextTaskId && (
        <Button label={t('detail.openNext')} onPress={onOpenNext} />
      )}
    </>
  );

  return (
    <TaskLayout
      task={task}
      tab={tab}
      onSelectTab={setTab}
      notices={
        <>
          {notices}
          <AccessNotice task={task} />
        </>
      }
      scrollRef={scrollRef}
      footer={footer}
    />
  );
}
