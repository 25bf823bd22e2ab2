import { configure } from '@testing-library/react-native';
import { installNetwork } from './network';

installNetwork();
// A function's first call starts an emulator process.
configure({ asyncUtilTimeout: 40_000 });

// Firestore listeners update the screens at any time, so no `act` can enclose them.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) {
    logError(message, ...values);
  }
};
