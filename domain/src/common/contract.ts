import type { z } from 'zod';

/** The name, request and response of a callable, shared by its caller and its handler. */
export interface Contract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

/** What a caller sends. */
export type RequestOf<C extends Contract> = z.input<C['request']>;
/** What a handler receives. */
export type ParsedRequestOf<C extends Contract> = z.output<C['request']>;
export type ResponseOf<C extends Contract> = z.output<C['response']>;

export function defineContract<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(contract: Contract<Request, Response>): Contract<Request, Response> {
  return contract;
}

/** Mumbai, so that citizens' data is processed in India. */
export const FUNCTIONS_REGION = 'asia-south1';
