// A second entry, for the functions and Studio. Metro does not tree-shake, so
// exporting these from index.ts would put liquidjs in the phone bundles.
export * from './templates/renderOutputTemplate';
