import type { ApplicationStatus } from '../model/application';

const PROCESSING_TRANSITIONS = [
  'in_process',
  'query_raised',
  'approved',
  'rejected',
  'withdrawn',
] as const;

/** Every change of status that is allowed. */
const STATUS_TRANSITIONS: Record<
  ApplicationStatus,
  readonly ApplicationStatus[]
> = {
  draft: ['submitted'],
  // A no-fee application is in its first queue while still `submitted`.
  submitted: ['awaiting_payment', ...PROCESSING_TRANSITIONS],
  awaiting_payment: ['in_process', 'withdrawn'],
  in_process: PROCESSING_TRANSITIONS,
  query_raised: ['in_process', 'withdrawn'],
  approved: ['delivered'],
  // Only an allowed appeal reopens a rejection.
  rejected: ['in_process'],
  delivered: [],
  withdrawn: [],
};

export const WITH_OFFICE_STATUSES: readonly ApplicationStatus[] = [
  'submitted',
  'in_process',
];
export const WITH_APPLICANT_STATUSES: readonly ApplicationStatus[] = [
  'awaiting_payment',
  'query_raised',
];
export const FINISHED_STATUSES: readonly ApplicationStatus[] = [
  'approved',
  'rejected',
  'delivered',
  'withdrawn',
];

export function canChangeStatus(
  from: ApplicationStatus,
  to: ApplicationStatus,
): boolean {
  return STATUS_TRANSITIONS[from].includes(to);
}
