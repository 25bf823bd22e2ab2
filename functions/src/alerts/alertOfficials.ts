import {
  DEFAULT_CHANNELS,
  applicationSchema,
  createQueueOfficialsQuery,
  hasConflictOfInterest,
  staffSchema,
} from '@arzi/domain';
import pMap from 'p-map';
import { listRecords, requireRecord } from '../core/records';
import { handleJob } from '../jobs/jobType';
import { alertOfficialsJob } from './alertJobs';
import { getApplicationValues } from './composeText';
import { deliverAlert } from './deliverAlert';

export const alertOfficials = handleJob(alertOfficialsJob, {
  async run(context, payload) {
    const { applicationId, queueKey, kind, groupKey, actorUid, at } = payload;
    const application = await requireRecord(
      context,
      `applications/${applicationId}`,
      applicationSchema,
    );
    const isStillQueued =
      application.queueKey === queueKey ||
      application.escalationQueueKey === queueKey;
    if (!isStillQueued) {
      return;
    }
    const officials = await listRecords(
      context,
      createQueueOfficialsQuery(queueKey),
      staffSchema,
    );
    const recipients = officials.filter(
      staff =>
        staff.uid !== actorUid && !hasConflictOfInterest(staff, application),
    );
    await pMap(
      recipients,
      ({ uid, tenantId }) =>
        deliverAlert(context, {
          tenantId,
          uid,
          eventKey: `${kind} ${groupKey}`,
          audience: 'workflow',
          kind,
          at,
          link:
            kind === 'bulkTasks'
              ? { type: 'queue' }
              : { type: 'task', id: applicationId },
          channels: DEFAULT_CHANNELS,
          getValues: language => getApplicationValues(application, language),
        }),
      { concurrency: 10, stopOnError: false },
    );
  },
});
