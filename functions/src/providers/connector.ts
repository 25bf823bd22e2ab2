import { createHmac } from 'node:crypto';
import { ArziError, getErrorMessage } from '@arzi/domain';
import { z } from 'zod';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

export const connectorSettingsSchema = z.object({
  url: z.url({ protocol: /^https$/ }),
  signingKey: z.string().min(32),
});
export type ConnectorSettings = z.infer<typeof connectorSettingsSchema>;

/** One request and its reply. It is posted to `<url>/<name>`. */
interface ConnectorOperation<
  Request extends z.ZodType,
  Response extends z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

/** The value of `X-Arzi-Signature`, for requests in both directions. */
export function signConnectorBody(
  signingKey: string,
  timestamp: string,
  body: string,
): string {
  return createHmac('sha256', signingKey)
    .update(`${timestamp}.${body}`)
    .digest('hex');
}

/**
 * Sends a signed request to a licensed provider. Throws `provider-unavailable` when the provider
 * is not configured, fails, or replies outside its schema. The error never holds the request.
 */
export async function callConnector<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  settings: ConnectorSettings | undefined,
  operation: ConnectorOperation<Request, Response>,
  request: z.input<Request>,
  idempotencyKey: string,
): Promise<z.output<Response>> {
  if (settings === undefined) {
    throw new ArziError(
      'provider-unavailable',
      `No connector is configured for ${operation.name}`,
    );
  }
  const { default: axios } = await import('axios');
  const body = JSON.stringify(operation.request.parse(request));
  const timestamp = new Date().toISOString();
  try {
    const response = await axios.post(operation.name, body, {
      baseURL: settings.url,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
        'X-Arzi-Timestamp': timestamp,
        'X-Arzi-Signature': signConnectorBody(
          settings.signingKey,
          timestamp,
          body,
        ),
      },
      signal: AbortSignal.timeout(TIMEOUT_MS),
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
    });
    return operation.response.parse(response.data);
  } catch (error) {
    throw new ArziError(
      'provider-unavailable',
      `Connector operation ${operation.name} failed: ${getErrorMessage(error)}`,
    );
  }
}
