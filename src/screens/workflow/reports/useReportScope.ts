import {
  DEFAULT_TIME_ZONE,
  MAX_SCOPE_DEPARTMENT_COUNT,
  getCalendarDate,
  type ReportScope,
} from '@arzi/domain';
import { useState } from 'react';
import { useCatalogue, useClock, useSession } from '../../../hooks';

interface Selection {
  departmentId?: string;
  serviceId?: string;
  officeId?: string;
}

export function useToday(): string {
  const { tenant } = useCatalogue();
  return getCalendarDate(
    useClock().now(),
    tenant?.timeZone ?? DEFAULT_TIME_ZONE,
  );
}

export function useAdminDepartmentIds(): string[] {
  return useSession().staff?.adminDepartmentIds ?? [];
}

export function useDepartmentServices(departmentIds: string[]) {
  return useCatalogue().services.data?.filter(service =>
    departmentIds.includes(service.departmentId),
  );
}

export type ScopeState = ReturnType<typeof useReportScope>;

/** The filters that the report tabs share. */
export function useReportScope() {
  const adminDepartmentIds = useAdminDepartmentIds();
  const [selection, setSelection] = useState<Selection>({});
  const { serviceId, officeId } = selection;
  // An administrator of more departments than one query covers sees one at a time.
  const departmentId =
    selection.departmentId ??
    (adminDepartmentIds.length > MAX_SCOPE_DEPARTMENT_COUNT
      ? adminDepartmentIds[0]
      : undefined);
  const scope = {
    departmentIds: departmentId ? [departmentId] : adminDepartmentIds,
    serviceId,
    officeId,
  } satisfies ReportScope;
  return {
    scope,
    departmentId,
    select: (changes: Selection) => setSelection({ ...selection, ...changes }),
  };
}
