export * from './contracts';
export * from './handover';
export * from './queries';
