import { Environment } from '@marcbachmann/cel-js';
import { countCalendarDays } from '../../common/calendar';

type CelNumber = number | bigint;

const ARITHMETIC: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
};

function countYearsBetween(fromDate: string, toDate: string): number {
  const yearCount = Number(toDate.slice(0, 4)) - Number(fromDate.slice(0, 4));
  const isBeforeAnniversary = toDate.slice(5) < fromDate.slice(5);
  return isBeforeAnniversary ? yearCount - 1 : yearCount;
}

function sumNumbers(numbers: CelNumber[]): number {
  return numbers.reduce<number>((total, value) => total + Number(value), 0);
}

/** Number fields are doubles and CEL keeps `2` an int, so the two must mix. */
function registerMixedArithmetic(environment: Environment): void {
  for (const [operator, apply] of Object.entries(ARITHMETIC)) {
    const handler = (left: CelNumber, right: CelNumber) =>
      apply(Number(left), Number(right));
    environment.registerOperator(`double ${operator} int: double`, handler);
    environment.registerOperator(`int ${operator} double: double`, handler);
  }
  environment.registerOperator(
    'double == int',
    (left: number, right: bigint) => left === Number(right),
  );
}

function createBaseEnvironment(): Environment {
  const environment = new Environment({
    limits: { maxAstNodes: 300, maxDepth: 20, maxListElements: 50 },
  })
    .registerVariable('today', 'string')
    .registerFunction('daysBetween(string, string): double', countCalendarDays)
    .registerFunction('ageInYears(string, string): double', countYearsBetween)
    .registerFunction('sum(list): double', sumNumbers)
    .registerFunction('ceil(double): double', (value: number) =>
      Math.ceil(value),
    )
    .registerFunction('floor(double): double', (value: number) =>
      Math.floor(value),
    );
  registerMixedArithmetic(environment);
  return environment;
}

/** The operators and functions of every expression. Each form clones it to add its fields. */
export const BASE_ENVIRONMENT = createBaseEnvironment();
