export { createI18n, LANGUAGE_NAMES } from './createI18n';
export { useFormat, type Format } from './useFormat';
