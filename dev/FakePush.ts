import type { PushGateway, PushMessage } from '../src/services/pushGateway';

/**
 * The app's half of the fake: `gateway`, plus messages that a test emits.
 * The server's half, functions/fakePush.ts, records sends.
 */
export function createFakePush(gateway: PushGateway) {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    register: gateway.register,
    onMessage(listener: (message: PushMessage) => void) {
      listeners.add(listener);
      const unsubscribe = gateway.onMessage(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    emitMessage(message: PushMessage) {
      listeners.forEach(listener => listener(message));
    },
  };
}
