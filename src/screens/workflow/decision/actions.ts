import type { OfficialAction, ServiceVersion } from '@arzi/domain';

/** The action that moves a task on, else the first that is allowed. */
export function findPrimaryAction(actions: OfficialAction[]) {
  return (
    (['approve', 'forward'] as const).find(action =>
      actions.includes(action),
    ) ?? actions[0]
  );
}

export function needsSignature(
  action: OfficialAction,
  serviceVersion: ServiceVersion,
): boolean {
  return (
    action === 'approve' && serviceVersion.output?.needsOfficialESign === true
  );
}
