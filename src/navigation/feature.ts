import type { ComponentType, ReactElement } from 'react';
import type { OutboxHandler } from '../stores/outbox/outboxHandler';

/** What one feature contributes to a variant. */
export interface Feature {
  /** `RootStack.Screen` elements for a signed-in account. */
  screens?: ReactElement;
  /** `RootStack.Screen` elements that also exist before sign-in. */
  publicScreens?: ReactElement;
  /** Mounted beside the navigator while the home screens are available. */
  Background?: ComponentType;
  outboxHandlers?: OutboxHandler[];
}
