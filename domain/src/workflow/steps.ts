import { ArziError } from '../common/errors';
import type { FormValues } from '../common/primitives';
import type {
  OfficialAction,
  ServiceVersion,
  WorkflowStep,
} from '../definitions/schema';
import { evaluateCondition } from '../forms';
import type { Application } from '../model/application';

export function listOrderedSteps(
  serviceVersion: Pick<ServiceVersion, 'steps'>,
): WorkflowStep[] {
  return [...serviceVersion.steps].sort(
    (first, second) => first.order - second.order,
  );
}

export function getStep(
  serviceVersion: ServiceVersion,
  stepId: string | null,
): WorkflowStep {
  const step = serviceVersion.steps.find(candidate => candidate.id === stepId);
  if (step === undefined) {
    throw new ArziError(
      'action-not-allowed',
      `stepId ${stepId} is not a step of ${serviceVersion.serviceId} version ${serviceVersion.version}`,
    );
  }
  return step;
}

/** The target of the first matching `route` rule, else the next step by `order`, else undefined. */
export function findNextStep(
  serviceVersion: ServiceVersion,
  step: WorkflowStep,
  values: FormValues,
  today: string,
): WorkflowStep | undefined {
  const route = serviceVersion.rules.find(
    rule =>
      rule.effect === 'route' &&
      (rule.fromStepId === undefined
        ? getStep(serviceVersion, rule.target).order > step.order
        : rule.fromStepId === step.id) &&
      evaluateCondition(serviceVersion, rule.when, values, today),
  );
  return route
    ? getStep(serviceVersion, route.target)
    : listOrderedSteps(serviceVersion).find(
        candidate => candidate.order > step.order,
      );
}

/** The steps expected after the current one (all of them while unpaid), judged by the applicant's data alone. */
export function listUpcomingSteps(
  serviceVersion: ServiceVersion,
  application: Application,
): WorkflowStep[] {
  if (application.decision !== null) {
    return [];
  }
  const findNext = (step: WorkflowStep) =>
    findNextStep(
      serviceVersion,
      step,
      application.data,
      application.submittedOn,
    );
  const upcomingSteps: WorkflowStep[] = [];
  let step =
    application.currentStepId === null
      ? listOrderedSteps(serviceVersion)[0]
      : findNext(getStep(serviceVersion, application.currentStepId));
  while (step !== undefined && !upcomingSteps.includes(step)) {
    upcomingSteps.push(step);
    step = findNext(step);
  }
  return upcomingSteps;
}

/** The official steps that the application has been through. */
export function listSendBackSteps(
  serviceVersion: ServiceVersion,
  application: Application,
): WorkflowStep[] {
  return application.completedStepIds
    .map(stepId => getStep(serviceVersion, stepId))
    .filter(step => step.actor === 'official');
}

function listDefaultActions(
  serviceVersion: ServiceVersion,
  step: WorkflowStep,
): OfficialAction[] {
  const laterSteps = serviceVersion.steps.filter(
    candidate => candidate.order > step.order,
  );
  if (laterSteps.some(candidate => candidate.actor === 'official')) {
    return ['forward', 'sendBack', 'return'];
  }
  // Approving here would skip the remaining automatic, web-service or citizen steps.
  return [
    laterSteps.length > 0 ? 'forward' : 'approve',
    'sendBack',
    'return',
    'reject',
  ];
}

/** What an official may do with the open task. Empty when no task is open. */
export function listAllowedActions(
  serviceVersion: ServiceVersion,
  application: Application,
): OfficialAction[] {
  if (application.queueKey === null) {
    return [];
  }
  const step = getStep(serviceVersion, application.currentStepId);
  const canSendBack = listSendBackSteps(serviceVersion, application).length > 0;
  return (step.actions ?? listDefaultActions(serviceVersion, step)).filter(
    action => action !== 'sendBack' || canSendBack,
  );
}
