import { formatCalendarDate, localizeText } from '@arzi/domain';
import { createBody } from './createBody';
import {
  getTitle,
  getValidUntil,
  listSignerNames,
  type DocumentSource,
} from './documentSource';
import type { PdfContent } from './pdf/content';
import { DOCUMENT_TEXTS } from './texts';

export function createPdfContent(
  source: DocumentSource,
  links: Pick<PdfContent, 'url' | 'qrContent'>,
): PdfContent {
  const { kind, tenant, department, office, application, eSignerName } = source;
  const { language } = application;
  const texts = DOCUMENT_TEXTS[language];
  const issuedOn = formatCalendarDate(source.issuedOn, language);
  const validUntil = getValidUntil(source);
  const [signer = '', ...signerDetails] = listSignerNames(source, language);

  const dates = [{ label: texts.issuedOn, value: issuedOn }];
  if (validUntil) {
    const value = formatCalendarDate(validUntil, language);
    dates.push({ label: texts.validUntil, value });
  }
  if (eSignerName) {
    signerDetails.push(`${texts.eSignedBy} ${eSignerName}`);
  }

  return {
    ...links,
    ...createBody(source),
    layout:
      kind === 'certificate' || kind === 'licence' ? 'certificate' : 'letter',
    language,
    authority: localizeText(tenant.authorityName, language),
    department: localizeText(department.name, language),
    office: office && localizeText(office.name, language),
    title: localizeText(getTitle(source), language),
    number: { label: texts.applicationNumber, value: application.number },
    dates,
    signature: {
      heading: texts.digitallySigned,
      signer,
      details: [...signerDetails, issuedOn],
    },
    verificationNote: texts.verificationNote,
    watermark: null,
  };
}
