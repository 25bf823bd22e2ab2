import type { Request, Response } from 'express';
import { limitPublicRequests, requireCaller } from './access';
import type { CallerContext, PublicContext } from './context';

/** Cloud Functions reads the body before the handler runs. `rawBody` is absent when there is none. */
type RouteRequest = Request & { rawBody?: Buffer };

interface RouteAddress {
  method: 'get' | 'post' | 'put';
  /** An Express 5 path under the `web` function. */
  path: string;
}

export interface Route extends RouteAddress {
  invoke: Handler<PublicContext>;
}

type Handler<HandlerContext> = (
  context: HandlerContext,
  request: RouteRequest,
  response: Response,
) => Promise<void>;

/** A route that needs `Authorization: Bearer <ID token>`. */
export function defineRoute(
  address: RouteAddress,
  handle: Handler<CallerContext>,
): Route {
  return {
    ...address,
    invoke: async (context, request, response) =>
      handle(requireCaller(context), request, response),
  };
}

/** A route that needs no sign-in, limited per IP address. */
export function definePublicRoute(
  {
    requestsPerMinute,
    ...address
  }: RouteAddress & { requestsPerMinute: number },
  handle: Handler<PublicContext>,
): Route {
  return {
    ...address,
    async invoke(context, request, response) {
      await limitPublicRequests(context, address.path, requestsPerMinute);
      await handle(context, request, response);
    },
  };
}
