import useSWR from 'swr';
import { useServices, useWorkspace } from '../app/contexts';

/** The drafts of the designer's departments, including colleagues'. */
export function useDrafts() {
  const { drafts } = useServices();
  const { designerDepartmentIds } = useWorkspace().staff;
  return useSWR(['drafts', designerDepartmentIds], () =>
    drafts.listDrafts(designerDepartmentIds),
  );
}
