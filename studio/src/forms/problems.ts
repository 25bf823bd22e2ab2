import type { ProblemPath } from '@arzi/domain';
import { createContext, use } from 'react';

export interface Problem {
  path: ProblemPath;
  message: string;
}

export const ProblemsContext = createContext<Problem[]>([]);
/** The path that a problem's link leads to. Lists open the item that contains it. */
export const FocusPathContext = createContext<ProblemPath>([]);

export function isWithinPath(
  path: ProblemPath,
  ancestorPath: ProblemPath,
): boolean {
  return ancestorPath.every(
    (segment, index) => String(segment) === String(path[index]),
  );
}

/** The problems at or below `path`. */
export function useProblems(path: ProblemPath): Problem[] {
  return use(ProblemsContext).filter(problem =>
    isWithinPath(problem.path, path),
  );
}

/** The value of a control's `data-path` attribute. */
export function formatPath(path: ProblemPath): string {
  return path.join('.');
}

/** Focuses the control for `path`, or else for its nearest ancestor that has one. */
export function focusControl(path: ProblemPath): void {
  const container = document.querySelector(
    `[data-path="${CSS.escape(formatPath(path))}"]`,
  );
  const control = container?.querySelector<HTMLElement>(
    'input, select, textarea, button',
  );
  if (control) {
    control.focus();
    control.scrollIntoView({ block: 'center' });
  } else if (path.length > 1) {
    focusControl(path.slice(0, -1));
  }
}
