import {
  ArziError,
  serviceSchema,
  type Application,
  type Staff,
} from '@arzi/domain';
import type { CallerContext } from '../core/context';
import { requireRecord } from '../core/records';
import { requireStaff } from '../core/staff';

export async function requireAdministrator(
  context: CallerContext,
  departmentIds: string[],
): Promise<Staff> {
  const staff = await requireStaff(context);
  const deniedId = departmentIds.find(
    id => !staff.adminDepartmentIds.includes(id),
  );
  if (deniedId !== undefined) {
    throw new ArziError(
      'permission-denied',
      `Account ${staff.uid} does not administer department ${deniedId}`,
    );
  }
  return staff;
}

export async function requireServiceAdministrator(
  context: CallerContext,
  serviceId: string,
) {
  const service = await requireRecord(
    context,
    `services/${serviceId}`,
    serviceSchema,
  );
  const staff = await requireAdministrator(context, [service.departmentId]);
  return { service, staff };
}

/** As in firestore.rules, staff do not see the internal record of their own application. */
export function canReadInternalData(uid: string, application: Application) {
  return application.applicantUid !== uid;
}
