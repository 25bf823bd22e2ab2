import type { CallerContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';

const GATEWAY_REQUESTS_PER_MINUTE = 120;

/** Bounds the requests that one account can make the server send to gateways. */
export function limitGatewayRequests(context: CallerContext): Promise<void> {
  return consumeRateLimit(context, {
    key: `gatewayRequests ${context.caller.uid}`,
    limit: GATEWAY_REQUESTS_PER_MINUTE,
    windowMs: 60_000,
  });
}
