import type { AlertKind } from '@arzi/domain';
import type { IconName } from '../../../components';
import type { Tint } from '../../../theme';

interface Appearance {
  icon: IconName;
  tint: Tint;
}

const APPEARANCES: Record<string, Appearance> = {
  submitted: { icon: 'paper-plane-outline', tint: 'blue' },
  paymentDue: { icon: 'wallet-outline', tint: 'amber' },
  paid: { icon: 'wallet-outline', tint: 'green' },
  paymentFailed: { icon: 'wallet-outline', tint: 'red' },
  inProcess: { icon: 'sync-outline', tint: 'blue' },
  queryRaised: { icon: 'chatbubble-ellipses-outline', tint: 'amber' },
  stepWaiting: { icon: 'create-outline', tint: 'amber' },
  replyReceived: { icon: 'chatbubbles-outline', tint: 'blue' },
  approved: { icon: 'checkmark-circle-outline', tint: 'green' },
  rejected: { icon: 'close-circle-outline', tint: 'red' },
  delivered: { icon: 'ribbon-outline', tint: 'green' },
  withdrawn: { icon: 'arrow-undo-outline', tint: 'purple' },
  escalated: { icon: 'arrow-up-circle-outline', tint: 'purple' },
  appealFiled: { icon: 'scale-outline', tint: 'blue' },
  appealAllowed: { icon: 'scale-outline', tint: 'green' },
  appealDismissed: { icon: 'scale-outline', tint: 'red' },
  reopened: { icon: 'refresh-outline', tint: 'blue' },
  serviceUpdated: { icon: 'megaphone-outline', tint: 'purple' },
  feeChanged: { icon: 'pricetag-outline', tint: 'purple' },
  serviceClosed: { icon: 'lock-closed-outline', tint: 'red' },
  serviceReopened: { icon: 'lock-open-outline', tint: 'green' },
  newTask: { icon: 'file-tray-outline', tint: 'blue' },
  bulkTasks: { icon: 'file-tray-stacked-outline', tint: 'blue' },
  escalatedTask: { icon: 'arrow-up-circle-outline', tint: 'red' },
  tasksDue: { icon: 'alarm-outline', tint: 'amber' },
} satisfies Record<AlertKind, Appearance>;

/** A kind from a later release gets the bell. */
export function getAlertAppearance(kind: string): Appearance {
  return APPEARANCES[kind] ?? { icon: 'notifications-outline', tint: 'amber' };
}
