import {
  updateTenantSettingsContract,
  type ParsedRequestOf,
} from '@arzi/domain';
import { useServices, useWorkspace } from '../app/contexts';

type TenantSettings = ParsedRequestOf<typeof updateTenantSettingsContract>;

/** Returns a function that saves some of the tenant's settings and keeps the others. */
export function useTenantSettings() {
  const { call } = useServices();
  const { tenant, reloadWorkspace } = useWorkspace();
  return async (changes: Partial<TenantSettings>) => {
    await call(
      updateTenantSettingsContract,
      updateTenantSettingsContract.request.parse({ ...tenant, ...changes }),
    );
    await reloadWorkspace();
  };
}
