export { createI18n } from './createI18n';
export { useFormat, type Format } from './useFormat';
