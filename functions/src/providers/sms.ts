import { randomUUID } from 'node:crypto';
import { mobileSchema } from '@arzi/domain';
import { z } from 'zod';
import { callConnector, type ConnectorSettings } from './connector';

export interface SmsGateway {
  /** Throws `provider-unavailable`. A retry passes the same `idempotencyKey`. */
  send(mobile: string, text: string, idempotencyKey?: string): Promise<void>;
}

const sendSmsOperation = {
  name: 'sms/send',
  request: z.object({ mobile: mobileSchema, text: z.string() }),
  response: z.object({ accepted: z.literal(true) }),
};

export function createSmsGateway(
  settings: ConnectorSettings | undefined,
): SmsGateway {
  return {
    async send(mobile, text, idempotencyKey = randomUUID()) {
      await callConnector(
        settings,
        sendSmsOperation,
        { mobile, text },
        idempotencyKey,
      );
    },
  };
}
