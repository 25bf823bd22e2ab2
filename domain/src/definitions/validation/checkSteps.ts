import { getExpressionCompiler } from '../../forms/compileRules';
import { isOfficialRole } from '../../model/access';
import type { ProblemPath } from '../problems';
import type { OfficialAction, VersionContent, WorkflowStep } from '../schema';
import { reportDuplicates, type ReportProblem } from './report';

/** The workflow engine names an appeal's own step so. */
const RESERVED_STEP_ID = 'appeal';
const ADVANCING_ACTIONS: OfficialAction[] = ['forward', 'approve'];

function checkRole(
  role: string | undefined,
  path: ProblemPath,
  report: ReportProblem,
): void {
  if (role !== undefined && !isOfficialRole(role)) {
    report(
      'system-role',
      path,
      `"${role}" is a system role and has no task queue`,
    );
  }
}

function checkStep(
  content: VersionContent,
  step: WorkflowStep,
  path: ProblemPath,
  report: ReportProblem,
): void {
  const { id, actor, actions, decisions = [] } = step;
  if (id === RESERVED_STEP_ID) {
    report('reserved-name', [...path, 'id'], `Step id "${id}" is reserved`);
  }
  if (actor !== 'citizen') {
    checkRole(step.role, [...path, 'role'], report);
  }
  if (actor === 'webService' && !step.webService) {
    report(
      'invalid-step',
      [...path, 'webService'],
      `Step "${id}" has no webService settings`,
    );
  }
  if (
    actor === 'official' &&
    actions &&
    !actions.some(action => ADVANCING_ACTIONS.includes(action))
  ) {
    report(
      'invalid-step',
      [...path, 'actions'],
      `Step "${id}" allows neither forward nor approve`,
    );
  }
  decisions.forEach((decision, index) => {
    const decisionPath = [...path, 'decisions', index];
    const { problem } = getExpressionCompiler(content)(
      decision.when,
      'condition',
    );
    if (problem) {
      report(problem.code, [...decisionPath, 'when'], problem.message);
    }
    if (
      decision.action === 'reject' &&
      !Object.values(decision.reason ?? {}).some(Boolean)
    ) {
      report(
        'missing-text',
        [...decisionPath, 'reason'],
        'A rejection needs a reason',
      );
    }
  });
}

export function checkSteps(
  content: VersionContent,
  report: ReportProblem,
): void {
  const { steps, escalation, appeal, output } = content;
  reportDuplicates(
    steps.map((step, index) => [step.order, ['steps', index, 'order']]),
    report,
  );
  steps.forEach((step, index) =>
    checkStep(content, step, ['steps', index], report),
  );
  checkRole(escalation?.role, ['escalation', 'role'], report);
  checkRole(appeal?.role, ['appeal', 'role'], report);
  checkRole(output?.redeemRole, ['output', 'redeemRole'], report);
}
