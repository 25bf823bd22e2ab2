import {
  ArziError,
  exceedsDepth,
  type Contract,
  type ParsedRequestOf,
  type ResponseOf,
} from '@arzi/domain';
import { z } from 'zod';
import { limitPublicRequests, requireCaller } from './access';
import type { CallerContext, PublicContext } from './context';

/** Below Firestore's 1 MiB document limit, with room for what the server adds. */
export const MAX_REQUEST_BYTES = 512 * 1024;
const MAX_REQUEST_DEPTH = 10;

export interface Callable<C extends Contract = Contract> {
  contract: C;
  /** Checks access, parses `data` with the contract, then runs the handler. */
  invoke(context: PublicContext, data: unknown): Promise<ResponseOf<C>>;
}

type Handler<C extends Contract, HandlerContext> = (
  context: HandlerContext,
  request: ParsedRequestOf<C>,
) => Promise<ResponseOf<C>>;

export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  if (exceedsDepth(data, MAX_REQUEST_DEPTH)) {
    throw new ArziError(
      'limit-exceeded',
      `Request nesting exceeds the limit of ${MAX_REQUEST_DEPTH} levels`,
    );
  }
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  if (byteCount > MAX_REQUEST_BYTES) {
    throw new ArziError(
      'limit-exceeded',
      `Request size ${byteCount} exceeds the limit of ${MAX_REQUEST_BYTES} bytes`,
    );
  }
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new ArziError('invalid-request', z.prettifyError(result.error));
  }
  return result.data;
}

/** A callable for signed-in accounts. The handler checks roles and ownership. */
export function defineCallable<C extends Contract>(
  contract: C,
  handle: Handler<C, CallerContext>,
): Callable<C> {
  return {
    contract,
    invoke: async (context, data) =>
      handle(
        requireCaller(context),
        parseRequest<C['request']>(contract.request, data),
      ),
  };
}

/** A callable that needs no sign-in, limited per IP address. */
export function definePublicCallable<C extends Contract>(
  contract: C,
  { requestsPerMinute }: { requestsPerMinute: number },
  handle: Handler<C, PublicContext>,
): Callable<C> {
  return {
    contract,
    async invoke(context, data) {
      await limitPublicRequests(context, contract.name, requestsPerMinute);
      return handle(
        context,
        parseRequest<C['request']>(contract.request, data),
      );
    },
  };
}
