import type { Department, Service } from '@arzi/domain';
import type { Workspace } from '../services/catalogueService';

export function listOwnDepartments({
  departments,
  staff,
}: Workspace): Department[] {
  return departments.filter(({ id }) =>
    staff.designerDepartmentIds.includes(id),
  );
}

export function findDepartment(
  { departments }: Workspace,
  departmentId: string | null,
): Department | undefined {
  return departments.find(({ id }) => id === departmentId);
}

export function getPublicUrl(
  workspace: Workspace,
  { departmentId, slug }: Pick<Service, 'departmentId' | 'slug'>,
): string {
  const { baseUrl, id } = workspace.tenant;
  return [
    baseUrl,
    id,
    findDepartment(workspace, departmentId)?.slug,
    slug,
  ].join('/');
}
