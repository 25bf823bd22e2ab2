import useSWR from 'swr';
import { useServices, useWorkspace } from '../app/contexts';

export function useTenantServices() {
  const { catalogue } = useServices();
  const { tenant } = useWorkspace();
  return useSWR('services', () => catalogue.listServices(tenant.id));
}
