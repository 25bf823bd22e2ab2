import { ArziError } from '@arzi/domain';
import type { CallerContext, PublicContext } from './context';
import { consumeRateLimit } from './rateLimit';

export function requireCaller(context: PublicContext): CallerContext {
  if (context.caller === null) {
    throw new ArziError('unauthenticated', 'The request has no valid ID token');
  }
  return { ...context, caller: context.caller };
}

/** Limits a public endpoint per IP address. */
export function limitPublicRequests(
  context: PublicContext,
  endpointName: string,
  requestsPerMinute: number,
): Promise<void> {
  return consumeRateLimit(context, {
    key: `${endpointName} ${context.ipAddress}`,
    limit: requestsPerMinute,
    windowMs: 60_000,
  });
}
