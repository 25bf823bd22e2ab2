import {
  FORMAT_VERSION,
  isEntitlement,
  localizeText,
  signQrCode,
  type Application,
  type IssuedDocument,
} from '@arzi/domain';
import type { Context } from '../core/context';
import { saveFile } from '../files/fileStore';
import { createPdfContent } from './createPdfContent';
import {
  getTitle,
  getValidFrom,
  getValidUntil,
  listFilledFields,
  listSignerNames,
  type DocumentSource,
} from './documentSource';
import { publishQrKey } from './publishQrKey';
import { createLocalizedText } from './texts';

/** Renders, signs and stores the PDF, and returns the record, which the caller commits. */
export async function createDocument(
  context: Context,
  documentId: string,
  application: Application,
  source: DocumentSource,
): Promise<IssuedDocument> {
  const { kind, tenant, content } = source;
  const engine = context.providers.documentEngine;
  const url = `${tenant.baseUrl}/d/${documentId}`;
  const validFrom = getValidFrom(source);
  const validUntil = getValidUntil(source);
  const publicFields = isEntitlement(kind)
    ? listFilledFields(source, content.output?.qrFieldKeys)
    : [];

  await publishQrKey(context, tenant);
  const qrCode = signQrCode(
    tenant.baseUrl,
    {
      tenantId: tenant.id,
      documentId,
      kind,
      applicationNumber: application.number,
      validFrom,
      validUntil,
      // English takes a third of the bytes of an Indian script.
      fields: publicFields.map(field => [
        localizeText(field.label, 'en'),
        localizeText(field.value, 'en'),
      ]),
    },
    await engine.getQrKey(),
  );

  const pdf = await engine.renderPdf(
    createPdfContent(source, { url, qrContent: qrCode.content }),
  );
  const contentType = 'application/pdf';
  const { id, name, size, sha256 } = await saveFile(
    context,
    {
      id: documentId,
      purpose: 'document',
      ownerUid: application.applicantUid,
      name: `${application.number}-${kind}.pdf`,
      contentType,
      applicationIds: [application.id],
    },
    await engine.signPdf(pdf, context.now),
  );

  return {
    formatVersion: FORMAT_VERSION,
    id: documentId,
    kind,
    applicationId: application.id,
    applicationNumber: application.number,
    tenantId: tenant.id,
    departmentId: application.departmentId,
    officeId: application.officeId,
    timeZone: application.timeZone,
    url,
    qrPayload: qrCode.content,
    signature: qrCode.signature,
    file: { id, name, contentType, size, sha256 },
    lockerPushed: false,
    title: getTitle(source),
    authorityName: tenant.authorityName,
    beneficiaryName: application.beneficiary.name,
    signerName: createLocalizedText(language =>
      listSignerNames(source, language).join(', '),
    ),
    publicFields,
    issuedOn: source.issuedOn,
    validFrom,
    validUntil,
    decidedByRole: application.decision?.actorRole ?? null,
    redeemRole: content.output?.redeemRole ?? null,
    revocation: null,
    redemption: null,
    supersededAt: null,
  };
}
