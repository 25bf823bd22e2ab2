// An entry of its own, like authoring.ts, so that the phone bundles do not carry it.
export { compileRules } from '../forms/compileRules';
export { checkTemplates } from '../templates/checkTemplates';
export { isReservedName } from '../forms/expressions/variables';
export * from './createDefinition';
export * from './definitionDraft';
export * from './renderOutputPreviewContract';
