export * from './applicantApplications';
export * from './services';
export * from './stages';
