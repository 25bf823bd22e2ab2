import { addCalendarDays } from '../common/calendar';
import type { QuerySpec } from '../common/query';

/** The daily reminder covers today and this many days after it. */
const REMINDER_LEAD_DAYS = 2;

export function getReminderEndDate(today: string): string {
  return addCalendarDays(today, REMINDER_LEAD_DAYS);
}

export function createAllStaffQuery(): QuerySpec {
  return { collection: 'staff' };
}

export function createQueueOfficialsQuery(queueKey: string): QuerySpec {
  return {
    collection: 'staff',
    filters: [['queueKeys', 'array-contains', queueKey]],
  };
}

export function createTasksDueSoonQuery(
  queueKeys: string[],
  today: string,
): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['queueKey', 'in', queueKeys],
      ['dueDate', '>=', today],
      ['dueDate', '<=', getReminderEndDate(today)],
    ],
  };
}
