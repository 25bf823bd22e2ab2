// A second entry, for the functions and Studio. Metro does not tree-shake, so
// exporting these from index.ts would put liquidjs in the phone bundles.
export * from './definitions/contracts';
export * from './definitions/listMissingTranslations';
export * from './definitions/parseDefinitionFile';
export { createDefinitionError } from './definitions/problems';
export * from './definitions/validation/validateServiceDefinition';
export type { DefinitionReferences } from './definitions/validation/checkReferences';
export * from './templates/renderOutputTemplate';
