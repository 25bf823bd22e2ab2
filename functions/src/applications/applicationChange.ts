import type { Application, WorkflowState } from '@arzi/domain';

/** The state after a request that recorded at least one action. */
export interface ApplicationChange extends WorkflowState {
  /** Null for a new application. */
  before: Application | null;
}

/** Unique to the change, for the keys of its jobs. */
export function getChangeKey({ application }: ApplicationChange): string {
  return `${application.id}_${application.actionCount}`;
}
