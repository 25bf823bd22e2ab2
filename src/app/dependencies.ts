import type { Clock } from '@arzi/domain';
import type { Device } from '../device/types';
import type { FirebaseClient } from '../services/firebaseClient';
import type { PushGateway } from '../services/pushGateway';

export interface CrashContext {
  /** Where the error was caught, such as `render` or `outbox`. */
  source: string;
  componentStack?: string;
}

export interface CrashReporter {
  /** Never throws. */
  record(error: unknown, context: CrashContext): void;
}

/** Everything that the app needs from outside. An entry point builds it. */
export interface AppDependencies extends FirebaseClient {
  /** The URL of the `web` function, with no trailing slash. */
  webUrl: string;
  device: Device;
  clock: Clock;
  push: PushGateway;
  crashReporter: CrashReporter;
}
