import type { Application } from '@arzi/domain';
import type { Server } from '../core/context';
import { createKeyedHash } from '../core/keyedHash';

const CLAIM_CODE_LENGTH = 8;

/** The digits printed on a walk-in's slip, or null for an online application. Derived, so never stored. */
export function deriveClaimCode(
  server: Server,
  application: Pick<Application, 'id' | 'mode'>,
): string | null {
  if (application.mode === 'online') {
    return null;
  }
  return BigInt(`0x${createKeyedHash(server, 'claimCode', application.id)}`)
    .toString()
    .slice(-CLAIM_CODE_LENGTH);
}
