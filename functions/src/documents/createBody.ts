import {
  addCalendarDays,
  APPEAL_WINDOW_DAYS,
  formatCalendarDate,
  formatFieldValue,
  formatPaise,
  listAllFields,
  localizeText,
  type DocumentKind,
} from '@arzi/domain';
import { renderOutputTemplate } from '@arzi/domain/src/authoring';
import {
  getValidUntil,
  listFilledFields,
  type DocumentSource,
} from './documentSource';
import type { PdfContent, PdfRow } from './pdf/content';
import { DOCUMENT_TEXTS, type DocumentTexts } from './texts';

type Body = Pick<PdfContent, 'paragraphs' | 'callout' | 'rows'>;
type CreateBody = (source: DocumentSource, texts: DocumentTexts) => Body;

function listApplicationRows(
  { application }: DocumentSource,
  texts: DocumentTexts,
): PdfRow[] {
  const { language, applicantName, beneficiary, appealOf } = application;
  const rows = [
    {
      label: texts.service,
      value: localizeText(application.serviceName, language),
    },
    { label: texts.ack.appeal, value: appealOf?.number ?? '' },
    { label: texts.applicant, value: applicantName },
    {
      label: texts.beneficiary,
      value: beneficiary.name === applicantName ? '' : beneficiary.name,
    },
    {
      label: texts.submittedOn,
      value: formatCalendarDate(application.submittedOn, language),
    },
  ];
  return rows.filter(row => row.value !== '');
}

function describeFee({ application }: DocumentSource, texts: DocumentTexts) {
  const { noFee, feePaid, feeDue } = texts.ack;
  const state = application.paymentStatus === 'success' ? feePaid : feeDue;
  return application.feePaise === 0
    ? noFee
    : `${formatPaise(application.feePaise)} (${state})`;
}

const createAcknowledgementBody: CreateBody = (source, texts) => {
  const { application, claimCode } = source;
  return {
    paragraphs: [texts.ack.body],
    callout: claimCode
      ? {
          label: texts.ack.claimCode,
          value: claimCode,
          isCode: true,
          note: texts.ack.claimNote,
        }
      : null,
    rows: [
      ...listApplicationRows(source, texts),
      {
        label: texts.ack.annexures,
        value: String(application.annexures.length),
      },
      { label: texts.ack.fee, value: describeFee(source, texts) },
      {
        label: texts.ack.dueDate,
        value: formatCalendarDate(application.dueDate, application.language),
      },
    ],
  };
};

const createReceiptBody: CreateBody = (source, texts) => {
  const { feePaise, feeLines, language } = source.application;
  return {
    paragraphs: [],
    callout: {
      label: texts.receipt.amount,
      value: formatPaise(feePaise),
      isCode: true,
      note: source.paymentReference
        ? `${texts.receipt.reference}: ${source.paymentReference}`
        : null,
    },
    rows: [
      ...listApplicationRows(source, texts),
      ...feeLines
        .filter(line => line.amountPaise !== 0)
        .map(({ label, amountPaise }) => ({
          label:
            localizeText(label ?? undefined, language) ||
            texts.receipt.serviceFee,
          value: formatPaise(amountPaise),
        })),
    ],
  };
};

const createOrderBody: CreateBody = (source, texts) => {
  const { kind, decision, language } = source.application;
  const { allowed, dismissed } = texts.appealOrder;
  const appealOutcome = decision?.outcome === 'approved' ? allowed : dismissed;
  const rows = listApplicationRows(source, texts);
  if (kind === 'service' && source.content.appeal) {
    const lastDate = addCalendarDays(source.issuedOn, APPEAL_WINDOW_DAYS);
    rows.push({
      label: texts.order.appealUntil,
      value: formatCalendarDate(lastDate, language),
    });
  }
  return {
    paragraphs: [kind === 'appeal' ? appealOutcome : texts.order.body],
    callout: decision?.comment
      ? {
          label: texts.order.reason,
          value: decision.comment,
          isCode: false,
          note: null,
        }
      : null,
    rows,
  };
};

function renderParagraphs(source: DocumentSource): string[] {
  const { content, application, office, department, values } = source;
  const { language } = application;
  const validUntil = getValidUntil(source);
  const formattedValues = listAllFields(content).map(field => [
    field.key,
    formatFieldValue(field, values[field.key], language),
  ]);
  const text = renderOutputTemplate(content, language, {
    ...Object.fromEntries(formattedValues),
    application: {
      number: application.number,
      submittedOn: formatCalendarDate(application.submittedOn, language),
    },
    beneficiary: { name: application.beneficiary.name },
    applicant: { name: application.applicantName },
    office: { name: localizeText((office ?? department).name, language) },
    issuedOn: formatCalendarDate(source.issuedOn, language),
    validUntil: validUntil ? formatCalendarDate(validUntil, language) : '',
  });
  return text.split('\n\n');
}

const createEntitlementBody: CreateBody = source => {
  const { language } = source.application;
  return {
    paragraphs: renderParagraphs(source),
    callout: null,
    rows: listFilledFields(source, source.content.output?.detailKeys).map(
      field => ({
        label: localizeText(field.label, language),
        value: localizeText(field.value, language),
      }),
    ),
  };
};

const BODY_FACTORIES: Record<DocumentKind, CreateBody> = {
  ack: createAcknowledgementBody,
  receipt: createReceiptBody,
  order: createOrderBody,
  certificate: createEntitlementBody,
  licence: createEntitlementBody,
  ticket: createEntitlementBody,
};

export function createBody(source: DocumentSource): Body {
  const texts = DOCUMENT_TEXTS[source.application.language];
  return BODY_FACTORIES[source.kind](source, texts);
}
