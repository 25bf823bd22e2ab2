export * from './contracts';
export * from './payment';
export * from './settlement';
export * from './wallet';
