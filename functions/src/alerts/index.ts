import type { Feature } from '../core/feature';
import { alertApplicant, alertWalkIn } from './alertApplicant';
import { alertOfficials } from './alertOfficials';
import { alertSubscribers } from './alertSubscribers';
import { expirePush, sendMessage } from './deliveryHandlers';
import { remindOfficial, remindOfficials } from './remindOfficials';
import { setPushToken } from './setPushToken';

export const alertsFeature: Feature = {
  callables: [setPushToken],
  jobHandlers: [
    alertApplicant,
    alertWalkIn,
    alertOfficials,
    alertSubscribers,
    remindOfficial,
    sendMessage,
    expirePush,
  ],
  scheduledTasks: [remindOfficials],
};
