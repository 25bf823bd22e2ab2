import {
  calendarDateSchema,
  documentKindSchema,
  mobileSchema,
  personSchema,
} from '@arzi/domain';
import { z } from 'zod';
import { callConnector, type ConnectorSettings } from './connector';

const pushDocumentOperation = {
  name: 'locker/push',
  request: z.object({
    documentId: z.string(),
    kind: documentKindSchema,
    tenantId: z.string(),
    title: z.string(),
    applicationNumber: z.string(),
    url: z.string(),
    issuedOn: calendarDateSchema,
    validUntil: calendarDateSchema.nullable(),
    beneficiary: personSchema,
    applicantMobile: mobileSchema.nullable(),
    pdfBase64: z.base64(),
  }),
  response: z.object({ accepted: z.literal(true) }),
};

/** The national digital document locker. */
export interface DocumentLocker {
  /** Throws `provider-unavailable`. A retry passes the same `idempotencyKey`. */
  pushDocument(
    document: z.infer<typeof pushDocumentOperation.request>,
    idempotencyKey: string,
  ): Promise<void>;
}

export function createDocumentLocker(
  settings: ConnectorSettings | undefined,
): DocumentLocker {
  return {
    async pushDocument(document, idempotencyKey) {
      await callConnector(
        settings,
        pushDocumentOperation,
        document,
        idempotencyKey,
      );
    },
  };
}
