export * from '../forms';
export * from './listFields';
export * from './parseServiceVersion';
export type { DefinitionProblem, ProblemCode, ProblemPath } from './problems';
export * from './schema';
