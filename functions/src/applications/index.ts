import type { Feature } from '../core/feature';
import { addToTotals } from '../totals/totalsJob';
import { fileAppeal, reopenApplication } from './appeals';
import { replyToQuery, withdrawApplication } from './applicantActions';
import { callWebService } from './callWebService';
import { decideApplication } from './decide';
import { decideInBulk } from './decideInBulk';
import { escalateOverdueTasks } from './escalateOverdueTasks';
import { submitApplication } from './submitApplication';

export const applicationsFeature: Feature = {
  callables: [
    submitApplication,
    decideApplication,
    decideInBulk,
    replyToQuery,
    withdrawApplication,
    fileAppeal,
  ],
  jobHandlers: [addToTotals, callWebService, reopenApplication],
  scheduledTasks: [escalateOverdueTasks],
};
