import type { Agent } from 'node:https';
import { ArziError, getErrorMessage } from '@arzi/domain';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 256 * 1024;

/** Calls a tenant's registered endpoint for a web-service step. */
export interface WebServiceClient {
  post(
    url: string,
    body: Record<string, unknown>,
    idempotencyKey: string,
  ): Promise<unknown>;
}

/** `httpsAgent` decides which addresses and certificates are acceptable. */
export function createWebServiceClient(
  httpsAgent: Agent,
  timeoutMs = TIMEOUT_MS,
): WebServiceClient {
  return {
    async post(url, body, idempotencyKey) {
      if (new URL(url).protocol !== 'https:') {
        throw new ArziError(
          'provider-unavailable',
          `Endpoint url ${url} does not use HTTPS`,
        );
      }
      const { default: axios } = await import('axios');
      try {
        const response = await axios.post<unknown>(url, body, {
          headers: { 'Idempotency-Key': idempotencyKey },
          httpsAgent,
          proxy: false,
          signal: AbortSignal.timeout(timeoutMs),
          maxContentLength: MAX_RESPONSE_BYTES,
          maxRedirects: 0,
        });
        return response.data;
      } catch (error) {
        throw new ArziError(
          'provider-unavailable',
          `Endpoint ${url} failed: ${getErrorMessage(error)}`,
        );
      }
    },
  };
}
