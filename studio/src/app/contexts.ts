import { createContext, use, type Context } from 'react';
import type { Workspace } from '../services/catalogueService';
import type { Services } from '../services/createServices';

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) {
    throw new Error('The component is outside its context provider');
  }
  return value;
}

export const ServicesContext = createContext<Services | null>(null);
export const useServices = () => useRequiredContext(ServicesContext);

export const WorkspaceContext = createContext<
  (Workspace & { reloadWorkspace(): Promise<unknown> }) | null
>(null);
export const useWorkspace = () => useRequiredContext(WorkspaceContext);
