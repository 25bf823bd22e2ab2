import type { WorkflowStep } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTenantDirectory } from './useTenantDirectory';

/** Names in the user's language. An unknown name is empty, never an id. */
export function useWorkflowNames(tenantId: string) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const { tenant, findDepartment, findOffice } = useTenantDirectory(tenantId);

  function getRoleName(role: string | null): string {
    return role === null ? '' : format.localize(tenant?.roleNames[role]);
  }

  function getDepartmentName(departmentId: string): string {
    return format.localize(findDepartment(departmentId)?.name);
  }

  function describeActor({ actor, role, departmentId }: WorkflowStep): string {
    if (actor === 'official') {
      return joinDetails(getRoleName(role), getDepartmentName(departmentId));
    }
    return t(actor === 'citizen' ? 'step.byYou' : 'step.automatic');
  }

  return {
    getRoleName,
    getDepartmentName,
    describeActor,
    getOfficeName: (officeId: string | null) =>
      format.localize(findOffice(officeId)?.name),
    getStepName: (step: WorkflowStep) =>
      format.localize(step.name) || t('step.unnamed'),
  };
}
