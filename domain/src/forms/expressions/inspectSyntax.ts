import type { ASTNode } from '@marcbachmann/cel-js';

/** Macros that iterate over a list and bind their first argument. */
const COMPREHENSION_NAMES = ['all', 'exists', 'exists_one', 'filter', 'map'];

export interface SyntaxSummary {
  variableNames: Set<string>;
  /** Names after a dot, such as `age` in `member.age`. */
  memberNames: Set<string>;
  functionNames: Set<string>;
  comprehensionCount: number;
}

function listChildNodes(node: ASTNode): ASTNode[] {
  switch (node.op) {
    case 'value':
    case 'id':
      return [];
    case '.':
    case '.?':
      return [node.args[0]];
    case '!_':
    case '-_':
      return [node.args];
    case 'call':
      return node.args[1];
    case 'rcall':
      return [node.args[1], ...node.args[2]];
    case 'map':
      return node.args.flat();
    default:
      return node.args;
  }
}

/** Collects the names that an expression uses. Loop variables are not reported. */
export function inspectSyntax(root: ASTNode): SyntaxSummary {
  const summary: SyntaxSummary = {
    variableNames: new Set(),
    memberNames: new Set(),
    functionNames: new Set(),
    comprehensionCount: 0,
  };

  function visitNode(node: ASTNode, loopVariables: string[]): void {
    if (node.op === 'id' && !loopVariables.includes(node.args)) {
      summary.variableNames.add(node.args);
    } else if (node.op === '.') {
      summary.memberNames.add(node.args[1]);
    } else if (node.op === 'call' || node.op === 'rcall') {
      summary.functionNames.add(node.args[0]);
    }

    if (node.op === 'rcall' && COMPREHENSION_NAMES.includes(node.args[0])) {
      const [, list, [loopVariable, ...body]] = node.args;
      const bodyVariables = [...loopVariables, String(loopVariable?.args)];
      summary.comprehensionCount += 1;
      visitNode(list, loopVariables);
      body.forEach(child => visitNode(child, bodyVariables));
    } else {
      listChildNodes(node).forEach(child => visitNode(child, loopVariables));
    }
  }

  visitNode(root, []);
  return summary;
}
