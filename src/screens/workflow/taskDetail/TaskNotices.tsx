import { getStep } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { useTaskLabels } from '../decision/useTaskLabels';
import type { LoadedTask } from './useTask';

/** What is unusual about this task. */
export function TaskNotices({ task }: { task: LoadedTask }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { getRoleName } = useTaskLabels();
  const { application, serviceVersion } = task;
  const { appealOf, appeal, escalatedAt, queueKey } = application;
  const step =
    queueKey === null
      ? null
      : getStep(serviceVersion, application.currentStepId);
  const createLink = (label: string, applicationId: string) => ({
    label,
    onPress: () => navigation.push('TaskDetail', { applicationId }),
  });

  return (
    <>
      {appealOf && (
        <Notice
          tone="info"
          title={t(`appeal.${appealOf.reason}`)}
          message={appealOf.number}
          action={createLink(t('appeal.openCase'), appealOf.applicationId)}
        />
      )}
      {appeal && (
        <Notice
          tone="info"
          message={t('appeal.filed', { date: format.date(appeal.filedAt) })}
          action={createLink(t('appeal.open'), appeal.applicationId)}
        />
      )}
      {step && escalatedAt && (
        <Notice
          tone="attention"
          icon="trending-up"
          title={t('escalated')}
          message={t('notice.escalated', {
            role: getRoleName(step.role),
            seniorRole: getRoleName(serviceVersion.escalation?.role ?? null),
          })}
        />
      )}
      {step?.actor === 'webService' && (
        <Notice
          tone="attention"
          icon="cloud-offline"
          title={t('notice.lookupFailedTitle')}
          message={t('notice.lookupFailed')}
        />
      )}
      {!task.hasOfficialData && application.completedStepIds.length > 0 && (
        <Notice tone="attention" message={t('notice.noFindings')} />
      )}
    </>
  );
}
