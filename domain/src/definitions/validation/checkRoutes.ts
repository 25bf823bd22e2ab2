import type { Rule, VersionContent, WorkflowStep } from '../schema';
import type { ReportProblem } from './report';

/** The ids of the steps that can follow each step. */
type StepGraph = Map<string, string[]>;

function isAlwaysTrue({ when }: { when: string }): boolean {
  return when.trim() === 'true';
}

function canForward({ actor, actions, decisions = [] }: WorkflowStep): boolean {
  if (actor === 'automatic') {
    return !decisions.some(isAlwaysTrue);
  }
  return actor !== 'official' || !actions || actions.includes('forward');
}

function listNextStepIds(
  step: WorkflowStep,
  laterSteps: WorkflowStep[],
  routes: Rule[],
): string[] {
  const nextStepIds: string[] = [];
  for (const route of routes) {
    const isApplicable = route.fromStepId
      ? route.fromStepId === step.id
      : laterSteps.some(({ id }) => id === route.target);
    if (isApplicable) {
      nextStepIds.push(route.target);
      if (isAlwaysTrue(route)) {
        return nextStepIds;
      }
    }
  }
  return [...nextStepIds, ...laterSteps.slice(0, 1).map(({ id }) => id)];
}

/** Includes `startId`. */
function findReachableIds(graph: StepGraph, startId: string): Set<string> {
  const reachableIds = new Set([startId]);
  // A Set's iterator also visits the ids that the loop adds.
  for (const id of reachableIds) {
    graph.get(id)?.forEach(nextId => reachableIds.add(nextId));
  }
  return reachableIds;
}

/** Finds routes to unknown steps, loops and steps that no application can reach. */
export function checkRoutes(
  { steps, rules }: VersionContent,
  report: ReportProblem,
): void {
  const routes = rules.filter(rule => rule.effect === 'route');
  const orderedSteps = [...steps].sort(
    (first, second) => first.order - second.order,
  );
  const graph: StepGraph = new Map(
    orderedSteps.map((step, index) => [
      step.id,
      canForward(step)
        ? listNextStepIds(step, orderedSteps.slice(index + 1), routes)
        : [],
    ]),
  );

  rules.forEach((rule, index) => {
    if (rule.effect !== 'route') {
      return;
    }
    const { fromStepId, target } = rule;
    if (!graph.has(target)) {
      report(
        'unknown-step',
        ['rules', index, 'target'],
        `Unknown step "${target}"`,
      );
    } else if (fromStepId && !graph.has(fromStepId)) {
      report(
        'unknown-step',
        ['rules', index, 'fromStepId'],
        `Unknown step "${fromStepId}"`,
      );
    } else if (fromStepId && findReachableIds(graph, target).has(fromStepId)) {
      report(
        'route-loop',
        ['rules', index, 'target'],
        `Step "${target}" leads back to step "${fromStepId}"`,
      );
    }
  });

  const reachableIds = findReachableIds(graph, orderedSteps[0]?.id ?? '');
  steps.forEach(({ id }, index) => {
    if (!reachableIds.has(id)) {
      report(
        'unreachable-step',
        ['steps', index],
        `No route or order leads to step "${id}"`,
      );
    }
  });
}
