import type { Application, OfficialAction, ServiceVersion } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../../hooks';
import { useFormat } from '../../../i18n';

/** An appeal is allowed or dismissed, where an application is approved or rejected. */
export function getWording(
  action: OfficialAction,
  { kind }: Pick<Application, 'kind'>,
) {
  if (kind === 'appeal' && action === 'approve') {
    return 'allow';
  }
  return kind === 'appeal' && action === 'reject' ? 'dismiss' : action;
}

export function useTaskLabels() {
  const { t } = useTranslation('tasks');
  const { localize } = useFormat();
  const { tenant } = useCatalogue();

  function getRoleName(role: string | null) {
    return (role && localize(tenant?.roleNames[role])) || t('official');
  }

  function getStepName(serviceVersion: ServiceVersion, stepId: string | null) {
    const step = serviceVersion.steps.find(({ id }) => id === stepId);
    return step ? localize(step.name) || getRoleName(step.role) : '';
  }

  /** The service and, once `serviceVersion` has loaded, the step. */
  function describeTask(
    task: Application,
    serviceVersion: ServiceVersion | null | undefined,
  ) {
    return joinDetails([
      localize(task.serviceName),
      serviceVersion && getStepName(serviceVersion, task.currentStepId),
    ]);
  }

  return { getRoleName, getStepName, describeTask };
}

export function joinDetails(details: (string | null | undefined | false)[]) {
  return details.filter(Boolean).join(' · ');
}
