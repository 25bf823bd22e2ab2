import {
  DEFAULT_TIME_ZONE,
  getCalendarDate,
  idSchema,
  verifyDocumentRecord,
  type IssuedDocument,
  type Verification,
} from '@arzi/domain';
import type { Request, Response } from 'express';
import type { Context } from '../core/context';
import { definePublicRoute } from '../core/route';
import { choosePageLanguage, sendPage } from '../web/sendPage';
import { VerificationPage } from './VerificationPage';
import {
  readDocument,
  readTenant,
  VERIFICATIONS_PER_MINUTE,
  verifyQrOnline,
} from './verifyDocument';

async function sendVerificationPage(
  context: Context,
  request: Request,
  response: Response,
  verification: Verification,
  record: IssuedDocument | null,
) {
  // A code that failed names a tenant too, but must not borrow its heading.
  const tenant = record && (await readTenant(context, record.tenantId));
  response
    .status(verification.status === 'unknown' ? 404 : 200)
    .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
  await sendPage(
    response,
    <VerificationPage
      verification={verification}
      tenant={tenant}
      language={choosePageLanguage(request, tenant)}
      checkedOn={getCalendarDate(
        context.now,
        tenant?.timeZone ?? DEFAULT_TIME_ZONE,
      )}
    />,
  );
}

const address = {
  method: 'get',
  requestsPerMinute: VERIFICATIONS_PER_MINUTE,
} as const;

/** Where a QR code leads. */
export const qrVerificationRoute = definePublicRoute(
  { ...address, path: '/v/:code' },
  async (context, request, response) => {
    const { verification, record } = await verifyQrOnline(
      context,
      `/v/${request.params.code}`,
    );
    // Whatever reaches this route claims to be one of our codes.
    const status =
      verification.status === 'foreign' ? 'altered' : verification.status;
    await sendVerificationPage(
      context,
      request,
      response,
      { ...verification, status },
      record,
    );
  },
);

/** The address printed on a document. */
export const documentVerificationRoute = definePublicRoute(
  { ...address, path: '/d/:id' },
  async (context, request, response) => {
    const documentId = idSchema.safeParse(request.params.id).data;
    const record = documentId ? await readDocument(context, documentId) : null;
    const verification = verifyDocumentRecord(record, context.now);
    await sendVerificationPage(
      context,
      request,
      response,
      verification,
      record,
    );
  },
);
