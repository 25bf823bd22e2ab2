export * from './alertKinds';
export * from './delivery';
export * from './notification';
export * from './officials';
export * from './subscription';
