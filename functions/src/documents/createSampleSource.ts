import {
  addCalendarDays,
  formatApplicationNumber,
  listAllFields,
  localizeText,
  type Department,
  type FormField,
  type FormValues,
  type Language,
  type ServiceDefinition,
  type Tenant,
} from '@arzi/domain';
import type { DocumentSource } from './documentSource';
import { DOCUMENT_TEXTS } from './texts';

const SAMPLE_NUMBER = 12_345;

export interface SampleRequest {
  definition: ServiceDefinition;
  tenant: Tenant;
  department: Department;
  language: Language;
  /** Normalised values that replace the generated ones. */
  values?: FormValues;
}

function createSampleValues(
  fields: FormField[],
  language: Language,
  today: string,
): FormValues {
  function createValue(field: FormField): unknown {
    switch (field.type) {
      case 'number':
        return typeof field.max === 'number' ? field.max : SAMPLE_NUMBER;
      case 'date':
        return today;
      case 'select':
        return field.options?.[0];
      case 'checkbox':
        return true;
      case 'repeatingGroup':
        return [createSampleValues(field.fields ?? [], language, today)];
      default:
        return `[${localizeText(field.label, language)}]`;
    }
  }
  return Object.fromEntries(
    fields.map(field => [field.key, createValue(field)]),
  );
}

/** An approved application of the service, with a made-up value in each field. */
export function createSampleSource(
  { definition, tenant, department, language, values }: SampleRequest,
  today: string,
): DocumentSource {
  const { service, content } = definition;
  const texts = DOCUMENT_TEXTS[language];
  return {
    kind: content.output?.kind ?? 'certificate',
    issuedOn: today,
    tenant,
    department,
    office: null,
    content,
    application: {
      number: formatApplicationNumber(
        tenant.code,
        service.slug,
        today.slice(0, 4),
        0,
      ),
      kind: 'service',
      serviceName: service.name,
      language,
      applicantName: `[${texts.applicant}]`,
      beneficiary: { name: `[${texts.beneficiary}]`, dob: null, gender: null },
      annexures: [],
      feePaise: 0,
      feeLines: [],
      paymentStatus: null,
      decision: null,
      appealOf: null,
      submittedOn: today,
      dueDate: addCalendarDays(today, content.slaDays),
    },
    values: {
      ...createSampleValues(listAllFields(content), language, today),
      ...values,
    },
    claimCode: null,
    eSignerName: null,
  };
}
