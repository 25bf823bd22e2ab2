import {
  addCalendarDays,
  calendarDateSchema,
  formatFieldValue,
  isEntitlement,
  listAllFields,
  localizeText,
  type Application,
  type Department,
  type DocumentKind,
  type FormValues,
  type Language,
  type LocalizedText,
  type Office,
  type Tenant,
  type VersionContent,
} from '@arzi/domain';
import { createLocalizedText, DOCUMENT_TEXTS } from './texts';

/** Everything that one document is made from. */
export interface DocumentSource {
  kind: DocumentKind;
  issuedOn: string;
  tenant: Tenant;
  department: Department;
  office: Office | null;
  content: VersionContent;
  application: Pick<
    Application,
    | 'number'
    | 'kind'
    | 'serviceName'
    | 'language'
    | 'applicantName'
    | 'beneficiary'
    | 'annexures'
    | 'feePaise'
    | 'feeLines'
    | 'paymentStatus'
    | 'decision'
    | 'appealOf'
    | 'submittedOn'
    | 'dueDate'
  >;
  /** The applicant's values and the officials'. */
  values: FormValues;
  claimCode: string | null;
  /** On a receipt: the gateway's reference, which the payer's bank also shows. */
  paymentReference?: string;
  /** The official who e-signed the approval. */
  eSignerName: string | null;
}

export function getTitle(source: DocumentSource): LocalizedText {
  const { kind, content, application } = source;
  if (isEntitlement(kind)) {
    return content.output?.title ?? application.serviceName;
  }
  const isAppealOrder = kind === 'order' && application.kind === 'appeal';
  return createLocalizedText(
    language =>
      DOCUMENT_TEXTS[language][isAppealOrder ? 'appealOrder' : kind].title,
  );
}

function getEndDateValue({ content, values }: DocumentSource): string | null {
  const key = content.output?.validUntilKey;
  return calendarDateSchema.safeParse(key && values[key]).data ?? null;
}

/** A ticket for a visit date is valid on that day alone. */
export function getValidFrom(source: DocumentSource): string | null {
  return source.kind === 'ticket' ? getEndDateValue(source) : null;
}

/** `validityDays` counts the day of issue. */
export function getValidUntil(source: DocumentSource): string | null {
  if (!isEntitlement(source.kind)) {
    return null;
  }
  const validityDays = source.content.output?.validityDays;
  return (
    getEndDateValue(source) ??
    (validityDays ? addCalendarDays(source.issuedOn, validityDays - 1) : null)
  );
}

/** The deciding role and its office, or without one the department and its office. */
export function listSignerNames(
  { kind, tenant, department, office, application }: DocumentSource,
  language: Language,
): string[] {
  const isDecision = kind === 'order' || isEntitlement(kind);
  const role = isDecision ? application.decision?.actorRole : null;
  const roleName =
    role && (localizeText(tenant.roleNames[role], language) || role);
  const departmentName = localizeText(department.name, language);
  const officeName = office && localizeText(office.name, language);
  const names = roleName
    ? [roleName, officeName ?? departmentName]
    : [departmentName, officeName];
  return names.flatMap(name => name ?? []);
}

/** The fields named by `keys` that have a value, in the order of `keys`. */
export function listFilledFields(source: DocumentSource, keys: string[] = []) {
  const fields = listAllFields(source.content);
  return keys
    .flatMap(key => fields.find(field => field.key === key) ?? [])
    .map(field => ({
      label: field.label,
      value: createLocalizedText(language =>
        formatFieldValue(field, source.values[field.key], language),
      ),
    }))
    .filter(field => field.value.en !== '');
}
