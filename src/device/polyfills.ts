// Built-ins that Hermes lacks. An entry point imports this before anything else.

// `crypto.getRandomValues`, for `createId` and @noble.
import 'react-native-get-random-values';
// `Intl.PluralRules`, for i18next.
import 'intl-pluralrules';
// React Native's `URL` accepts any text, so `getFunctions` would take the region
// for a custom domain and no callable would be reachable.
import 'react-native-url-polyfill/auto';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// cel-js constructs one when it loads, and @scure/base needs its `fatal` option.
Object.assign(globalThis, { TextDecoder });
