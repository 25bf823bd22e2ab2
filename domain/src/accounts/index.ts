export * from './contracts';
export * from './profile';
