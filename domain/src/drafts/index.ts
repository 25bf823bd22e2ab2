export * from './beneficiaries';
export * from './draft';
export * from './prefill';
export * from './refusals';
export * from './sync';
