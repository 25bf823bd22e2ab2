import type { ParseResult } from '@marcbachmann/cel-js';
import type { Variables } from './variables';

function runProgram(program: ParseResult, variables: Variables): unknown {
  try {
    return program(variables);
  } catch {
    // An empty number, or an answer that a built-in function refuses.
    return undefined;
  }
}

/**
 * Runs `program` again only when a variable that it reads has changed. A keystroke
 * changes one field, and CEL reports each empty number with a costly exception.
 */
export function createEvaluator(
  program: ParseResult,
  variableNames: string[],
): (variables: Variables) => unknown {
  let lastInputs: unknown[] | undefined;
  let lastResult: unknown;
  return variables => {
    const isUnchanged = lastInputs?.every(
      (input, index) => input === variables.get(variableNames[index] ?? ''),
    );
    if (!isUnchanged) {
      lastResult = runProgram(program, variables);
      lastInputs = variableNames.map(name => variables.get(name));
    }
    return lastResult;
  };
}
