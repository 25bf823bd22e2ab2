import type { LocalizedText } from '../common/language';
import type { ProblemPath } from './problems';
import type { FormField, ServiceDefinition } from './schema';

export interface DefinitionText {
  /** From the definition's root, such as `['content', 'fields', 0, 'label']`. */
  path: ProblemPath;
  text: LocalizedText;
}

interface MissingTranslation {
  path: ProblemPath;
  language: string;
}

function pickTexts<Key extends string>(
  owner: Partial<Record<Key, LocalizedText>> | undefined,
  keys: Key[],
  ownerPath: ProblemPath,
): DefinitionText[] {
  return keys.flatMap(key => {
    const text = owner?.[key];
    return text ? [{ path: [...ownerPath, key], text }] : [];
  });
}

function listFieldTexts(
  fields: FormField[],
  listPath: ProblemPath,
): DefinitionText[] {
  return fields.flatMap((field, index) => {
    const path = [...listPath, index];
    return [
      ...pickTexts(field, ['label', 'hint'], path),
      ...(field.options ?? []).map(option => ({
        path: [...path, 'optionLabels', option],
        text: field.optionLabels?.[option] ?? { en: option },
      })),
      ...listFieldTexts(field.fields ?? [], [...path, 'fields']),
    ];
  });
}

/** Every translatable label of a definition. Templates are not labels. */
export function listDefinitionTexts({
  service,
  content,
}: ServiceDefinition): DefinitionText[] {
  const { sections = [], eligibility = [], reports = [] } = content;
  return [
    ...pickTexts(service, ['name', 'description'], ['service']),
    ...sections.flatMap((section, index) =>
      pickTexts(section, ['title'], ['content', 'sections', index]),
    ),
    ...listFieldTexts(content.fields, ['content', 'fields']),
    ...content.steps.flatMap((step, index) => {
      const path = ['content', 'steps', index];
      return [
        ...pickTexts(step, ['name', 'instructions'], path),
        ...listFieldTexts(step.formFields, [...path, 'formFields']),
        ...(step.decisions ?? []).flatMap((decision, decisionIndex) =>
          pickTexts(
            decision,
            ['reason'],
            [...path, 'decisions', decisionIndex],
          ),
        ),
      ];
    }),
    ...content.rules.flatMap((rule, index) =>
      pickTexts(rule, ['label', 'message'], ['content', 'rules', index]),
    ),
    ...eligibility.flatMap((item, index) =>
      pickTexts(
        item,
        ['question', 'explanation'],
        ['content', 'eligibility', index],
      ),
    ),
    ...reports.flatMap((report, index) =>
      pickTexts(report, ['name'], ['content', 'reports', index]),
    ),
    ...pickTexts(content.output, ['title'], ['content', 'output']),
  ];
}

/** A missing translation does not stop publishing: the text falls back to English. */
export function listMissingTranslations(
  definition: ServiceDefinition,
  languages: readonly string[],
): MissingTranslation[] {
  const { outputTemplate, output } = definition.content;
  const templates: DefinitionText = {
    path: ['content', 'output', 'templates'],
    text: { en: outputTemplate, ...output?.templates },
  };
  return [...listDefinitionTexts(definition), templates]
    .filter(({ text }) => Object.values(text).some(Boolean))
    .flatMap(({ path, text }) =>
      languages
        .filter(language => !text[language]?.trim())
        .map(language => ({ path, language })),
    );
}
