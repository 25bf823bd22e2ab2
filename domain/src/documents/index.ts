export * from './contracts';
export * from './document';
export * from './files';
export * from './qrCode';
export * from './verification';
