import type { LocalizedText } from '../common/language';
import type { FormField, VersionContent } from './schema';

export interface FormPage {
  /** Null for the page of fields that belong to no section. */
  id: string | null;
  title: LocalizedText | null;
  fields: FormField[];
}

/** The applicant's fields, then each step's. */
export function listAllFields(content: VersionContent): FormField[] {
  return [...content.fields, ...content.steps.flatMap(step => step.formFields)];
}

/** One page for each section that has fields. Fields outside any section come first. */
export function listFormPages(content: VersionContent): FormPage[] {
  const { fields, sections = [] } = content;
  const sectionIds = new Set<string | undefined>(sections.map(({ id }) => id));
  const untitledPage: FormPage = {
    id: null,
    title: null,
    fields: fields.filter(field => !sectionIds.has(field.sectionId)),
  };
  const sectionPages = sections.map(section => ({
    ...section,
    fields: fields.filter(field => field.sectionId === section.id),
  }));
  const pages = [untitledPage, ...sectionPages].filter(
    page => page.fields.length > 0,
  );
  return pages.length > 0 ? pages : [untitledPage];
}
