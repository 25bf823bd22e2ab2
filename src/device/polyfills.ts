// Built-ins that Hermes lacks. An entry point imports this before anything else.

// `crypto.getRandomValues`, for `createId` and @noble.
import 'react-native-get-random-values';
// `Intl.PluralRules`, for i18next.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// With the `u` flag, a surrogate pair is one code point outside this range.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

// cel-js constructs one when it loads, and @scure/base needs its `fatal` option.
Object.assign(globalThis, { TextDecoder });

// Metro evaluates @scure/base's check for this method at build time, on Node,
// and drops the library's fallback. core-js is not used because its patch of
// Function.prototype.toString overflows the stack on Hermes 0.12.
// eslint-disable-next-line no-extend-native
Object.defineProperty(String.prototype, 'isWellFormed', {
  configurable: true,
  writable: true,
  value(this: string): boolean {
    return !LONE_SURROGATE_PATTERN.test(this);
  },
});
