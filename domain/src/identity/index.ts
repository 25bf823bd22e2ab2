export * from './attempts';
export * from './contracts';
export * from './verifiedIdentity';
