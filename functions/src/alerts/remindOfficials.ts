import {
  DEFAULT_CHANNELS,
  DEFAULT_TIME_ZONE,
  calendarDateSchema,
  createAllStaffQuery,
  createTasksDueSoonQuery,
  formatCalendarDate,
  formatNumber,
  getCalendarDate,
  getReminderEndDate,
  idSchema,
  staffSchema,
} from '@arzi/domain';
import pMap from 'p-map';
import { z } from 'zod';
import type { ScheduledTask } from '../core/feature';
import { countRecords, iteratePages, readRecord } from '../core/records';
import { enqueueJobOnce } from '../jobs/enqueueJobOnce';
import { createJobRequest, defineJobType, handleJob } from '../jobs/jobType';
import { deliverAlert } from './deliverAlert';

const remindOfficialJob = defineJobType(
  'remindOfficial',
  z.object({ uid: idSchema, today: calendarDateSchema }),
);

export const remindOfficials: ScheduledTask = {
  name: 'remindOfficials',
  schedule: 'every day 09:00',
  async run(context) {
    const today = getCalendarDate(context.now, DEFAULT_TIME_ZONE);
    for await (const page of iteratePages(context, createAllStaffQuery())) {
      const officials = page
        .map(snapshot => staffSchema.parse(snapshot.data()))
        .filter(staff => staff.queueKeys.length > 0);
      await pMap(
        officials,
        ({ uid, tenantId }) =>
          enqueueJobOnce(
            context,
            createJobRequest(remindOfficialJob, {
              key: `${uid}_${today}`,
              tenantId,
              payload: { uid, today },
            }),
          ),
        { concurrency: 20 },
      );
    }
  },
};

export const remindOfficial = handleJob(remindOfficialJob, {
  async run(context, { uid, today }) {
    const staff = await readRecord(context, `staff/${uid}`, staffSchema);
    if (!staff?.queueKeys.length) {
      return;
    }
    const taskCount = await countRecords(
      context,
      createTasksDueSoonQuery(staff.queueKeys, today),
    );
    if (taskCount === 0) {
      return;
    }
    await deliverAlert(context, {
      tenantId: staff.tenantId,
      uid,
      eventKey: context.jobId,
      audience: 'workflow',
      kind: 'tasksDue',
      link: { type: 'queue' },
      channels: DEFAULT_CHANNELS,
      getValues: language => ({
        count: formatNumber(taskCount),
        date: formatCalendarDate(getReminderEndDate(today), language),
      }),
    });
  },
});
