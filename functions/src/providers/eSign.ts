import { randomUUID } from 'node:crypto';
import { languageSchema, sha256Schema } from '@arzi/domain';
import { z } from 'zod';
import { callConnector, type ConnectorSettings } from './connector';

const startOperation = {
  name: 'esign/start',
  request: z.object({
    signerName: z.string(),
    description: z.string(),
    contentHashes: z.array(sha256Schema),
    language: languageSchema,
    returnUrl: z.string(),
  }),
  response: z.object({
    reference: z.string().min(1).max(200),
    pageUrl: z.url({ protocol: /^https$/ }),
  }),
};
export type ESignSessionRequest = z.infer<typeof startOperation.request>;

const statusOperation = {
  name: 'esign/status',
  request: z.object({ reference: z.string() }),
  response: z.object({ status: z.enum(['started', 'signed', 'failed']) }),
};
export type ESignStatus = z.infer<typeof statusOperation.response>['status'];

/** The provider authenticates the signer on its own page. Both methods throw `provider-unavailable`. */
export interface ESignProvider {
  startSession(
    request: ESignSessionRequest,
    idempotencyKey: string,
  ): Promise<z.infer<typeof startOperation.response>>;
  getStatus(reference: string): Promise<ESignStatus>;
}

export function createESignProvider(
  settings: ConnectorSettings | undefined,
): ESignProvider {
  return {
    startSession: (request, idempotencyKey) =>
      callConnector(settings, startOperation, request, idempotencyKey),
    async getStatus(reference) {
      const { status } = await callConnector(
        settings,
        statusOperation,
        { reference },
        randomUUID(),
      );
      return status;
    },
  };
}
