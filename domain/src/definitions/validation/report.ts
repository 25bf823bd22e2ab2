import type { ProblemCode, ProblemPath } from '../problems';

/** Records one problem. `path` is relative to the definition's `content`. */
export type ReportProblem = (
  code: ProblemCode,
  path: ProblemPath,
  message: string,
) => void;

export function reportDuplicates(
  entries: [name: string | number, path: ProblemPath][],
  report: ReportProblem,
): void {
  const seenNames = new Set<string | number>();
  for (const [name, path] of entries) {
    if (seenNames.has(name)) {
      report('duplicate-key', path, `"${name}" is used more than once`);
    }
    seenNames.add(name);
  }
}
