export * from './analytics';
export * from './exports';
export * from './pendency';
export * from './reportSummary';
export * from './scope';
export * from './serviceReport';
