import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Server } from './context';

/** HMAC-SHA-256 in hex under the deployment's key. `purpose` keeps each use's hashes apart. */
export function createKeyedHash(
  server: Server,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', server.providers.hashKey)
    .update(`${purpose}\n${value}`)
    .digest('hex');
}

/** A stable, unguessable document id. The same parts always give the same id. */
export function deriveId(
  server: Server,
  purpose: string,
  ...parts: string[]
): string {
  return createKeyedHash(server, purpose, parts.join('\n')).slice(0, 24);
}

/** Compares in constant time. */
export function areSecretsEqual(first: string, second: string): boolean {
  const digest = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(first), digest(second));
}
