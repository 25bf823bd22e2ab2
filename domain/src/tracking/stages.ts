import type { ServiceVersion } from '../definitions/schema';
import type { Application } from '../model/application';
import { getDaysLeft, listUpcomingSteps } from '../workflow';

/** A status as the applicant needs it told: what is happening, and whose turn it is. */
export type TrackingStage =
  | 'received'
  | 'inProcess'
  | 'overdue'
  | 'paymentDue'
  | 'paymentPending'
  | 'paymentFailed'
  | 'question'
  | 'citizenStep'
  | 'approved'
  | 'delivered'
  | 'rejected'
  | 'withdrawn'
  | 'appealPending'
  | 'appealAllowed'
  | 'appealDismissed';

function getPaymentStage({ paymentStatus }: Application): TrackingStage {
  if (paymentStatus === null) {
    return 'paymentDue';
  }
  return paymentStatus === 'failed' ? 'paymentFailed' : 'paymentPending';
}

function getOfficeStage(application: Application, now: Date): TrackingStage {
  if (getDaysLeft(application, now) < 0) {
    return 'overdue';
  }
  if (application.kind === 'appeal') {
    return 'appealPending';
  }
  return application.status === 'in_process' ? 'inProcess' : 'received';
}

export function getTrackingStage(
  application: Application,
  now: Date,
): TrackingStage {
  const isAppeal = application.kind === 'appeal';
  switch (application.status) {
    case 'draft':
    case 'submitted':
    case 'in_process':
      return getOfficeStage(application, now);
    case 'awaiting_payment':
      return getPaymentStage(application);
    case 'query_raised':
      return application.query?.kind === 'step' ? 'citizenStep' : 'question';
    case 'approved':
    case 'delivered':
      return isAppeal ? 'appealAllowed' : application.status;
    case 'rejected':
      return isAppeal ? 'appealDismissed' : 'rejected';
    case 'withdrawn':
      return 'withdrawn';
  }
}

/** The finished share of an undecided application's steps, from 0 to 1. Submission counts as one. */
export function getProgress(
  serviceVersion: ServiceVersion,
  application: Application,
): number {
  const finishedCount = 1 + application.completedStepIds.length;
  // The current step, or the payment while there is none.
  const remainingCount =
    1 + listUpcomingSteps(serviceVersion, application).length;
  return finishedCount / (finishedCount + remainingCount);
}
