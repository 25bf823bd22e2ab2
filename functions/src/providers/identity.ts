import { demographicsSchema } from '@arzi/domain';
import { z } from 'zod';
import { callConnector, type ConnectorSettings } from './connector';

const matchOperation = {
  name: 'identity/match',
  request: demographicsSchema.extend({ identityNumber: z.string() }),
  response: z.object({
    result: z.enum(['matched', 'not_matched']),
    reference: z.string().max(200),
  }),
};
export type IdentityClaim = z.infer<typeof matchOperation.request>;
export type IdentityMatch = z.infer<typeof matchOperation.response>;

/** Demographic authentication against the national identity number. */
export interface IdentityProvider {
  /** Throws `provider-unavailable`. */
  match(claim: IdentityClaim, idempotencyKey: string): Promise<IdentityMatch>;
}

export function createIdentityProvider(
  settings: ConnectorSettings | undefined,
): IdentityProvider {
  return {
    match: (claim, idempotencyKey) =>
      callConnector(settings, matchOperation, claim, idempotencyKey),
  };
}
