import {
  SYSTEM_ROLES,
  applicationSchema,
  canReadApplication,
  canReadInternalData,
  type FileManifest,
} from '@arzi/domain';
import type { CallerContext } from '../core/context';
import { readRecord } from '../core/records';
import { readStaff } from '../core/staff';

/** Once an application references a file, only its readers count, so an operator's access ends at handover. */
export async function canReadFile(
  context: CallerContext,
  manifest: FileManifest,
): Promise<boolean> {
  const { uid } = context.caller;
  if (manifest.purpose === 'export') {
    const staff = await readStaff(context);
    return (
      manifest.ownerUid === uid &&
      staff !== null &&
      staff.roles.includes(SYSTEM_ROLES.departmentAdmin)
    );
  }
  if (manifest.applicationIds.length === 0) {
    return manifest.ownerUid === uid;
  }
  const [staff, ...applications] = await Promise.all([
    readStaff(context),
    ...manifest.applicationIds.map(id =>
      readRecord(context, `applications/${id}`, applicationSchema),
    ),
  ]);
  return applications
    .filter(application => application !== null)
    .some(application =>
      manifest.internalApplicationIds.includes(application.id)
        ? canReadInternalData(staff, application)
        : canReadApplication(uid, staff, application),
    );
}
