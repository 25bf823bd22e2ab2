import {
  addCalendarDays,
  countCalendarDays,
  getCalendarDate,
} from '../common/calendar';
import type { QuerySpec } from '../common/query';
import type { Application } from '../model/application';
import { WITH_OFFICE_STATUSES } from './statuses';

type Deadline = Pick<Application, 'timeZone' | 'submittedOn' | 'dueDate'>;

/** Ages in calendar days, both ends included. */
export const AGE_BANDS = [
  { id: '0-7', minDays: 0, maxDays: 7 },
  { id: '8-15', minDays: 8, maxDays: 15 },
  { id: '16-30', minDays: 16, maxDays: 30 },
  { id: 'over-30', minDays: 31, maxDays: null },
] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export function getAgeDays(
  { submittedOn, timeZone }: Deadline,
  now: Date,
): number {
  return countCalendarDays(submittedOn, getCalendarDate(now, timeZone));
}

/** Zero on the due date, and negative once overdue. */
export function getDaysLeft(
  { dueDate, timeZone }: Deadline,
  now: Date,
): number {
  return countCalendarDays(getCalendarDate(now, timeZone), dueDate);
}

/** Filters on `submittedOn` that match the applications in `band` on `today`. */
export function createAgeBandFilters(
  band: AgeBand,
  today: string,
): NonNullable<QuerySpec['filters']> {
  const newestFilter = [
    'submittedOn',
    '<=',
    addCalendarDays(today, -band.minDays),
  ] as const;
  return band.maxDays === null
    ? [newestFilter]
    : [
        ['submittedOn', '>=', addCalendarDays(today, -band.maxDays)],
        newestFilter,
      ];
}

/** Applications with an office, not yet escalated, that may be overdue in their own time zone. */
export function createEscalationCandidatesQuery(now: Date): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['status', 'in', WITH_OFFICE_STATUSES],
      ['escalatedAt', '==', null],
      ['dueDate', '<=', getCalendarDate(now, 'UTC')],
    ],
    orderBy: [['dueDate', 'asc']],
  };
}
