import { listAllFields } from '../definitions/listFields';
import type { VersionContent } from '../definitions/schema';
import { templateEngine } from './templateEngine';

/** Display text: these properties, and each formatted field value under its key. */
interface TemplateContext {
  [fieldKey: string]: unknown;
  application: { number: string; submittedOn: string };
  beneficiary: { name: string };
  applicant: { name: string };
  office: { name: string };
  issuedOn: string;
  validUntil: string;
}

/** The placeholders that every template has, besides its service's field keys. */
export const BUILT_IN_PLACEHOLDERS = [
  'application.number',
  'application.submittedOn',
  'beneficiary.name',
  'applicant.name',
  'office.name',
  'issuedOn',
  'validUntil',
];

/** Returns plain text in which a blank line separates paragraphs. A field missing from `context` is empty. */
export function renderOutputTemplate(
  content: VersionContent,
  language: string,
  context: TemplateContext,
): string {
  const template =
    content.output?.templates?.[language] || content.outputTemplate;
  const emptyAnswers = Object.fromEntries(
    listAllFields(content).map(field => [field.key, '']),
  );
  const text: string = templateEngine.parseAndRenderSync(template, {
    ...emptyAnswers,
    ...context,
  });
  return text
    .split(/\r\n?|\n/)
    .map(line => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
